export { NewListingScreen as default } from '@/features/marketplace/new-listing-screen';
