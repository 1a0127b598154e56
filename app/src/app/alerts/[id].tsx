export { HoldersScreen as default } from '@/features/alerts/holders-screen';
