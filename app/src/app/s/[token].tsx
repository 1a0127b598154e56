export { SharedListScreen as default } from '@/features/lists/shared-list-screen';
