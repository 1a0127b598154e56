export { VirtualAlbumScreen as default } from '@/features/virtual-album/virtual-album-screen';
