export { ShareScreen as default } from '@/features/lists/share-screen';
