export { CollectorScreen as default } from '@/features/matches/collector-screen';
