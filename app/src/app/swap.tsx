export { SwapScreen as default } from '@/features/lists/swap-screen';
