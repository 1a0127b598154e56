import { onDemand } from '@/features/lists/on-demand';

export default onDemand('SharedListScreen');
