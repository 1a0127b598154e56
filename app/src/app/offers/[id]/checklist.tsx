export { ChecklistScreen as default } from '@/features/offers/checklist-screen';
