export { ComposeScreen as default } from '@/features/offers/compose-screen';
