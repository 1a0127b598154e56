export { ImportScreen as default } from '@/features/lists/import-screen';
