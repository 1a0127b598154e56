export { AlbumsScreen as default } from '@/features/inventory/albums-screen';
