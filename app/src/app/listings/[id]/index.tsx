export { ListingScreen as default } from '@/features/marketplace/listing-screen';
