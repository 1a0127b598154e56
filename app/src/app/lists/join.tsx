export { JoinScreen as default } from '@/features/lists/join-screen';
