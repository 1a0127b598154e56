export { ReserveScreen as default } from '@/features/offers/reserve-screen';
