export { MarketScreen as default } from '@/features/marketplace/market-screen';
