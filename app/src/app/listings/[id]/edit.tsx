export { EditListingScreen as default } from '@/features/marketplace/edit-listing-screen';
