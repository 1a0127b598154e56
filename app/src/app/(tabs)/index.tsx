export { AlbumScreen as default } from '@/features/inventory/album-screen';
