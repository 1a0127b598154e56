export { PacketsScreen as default } from '@/features/packets/packets-screen';
