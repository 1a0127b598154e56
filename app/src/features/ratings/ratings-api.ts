import type { RatingRoutes } from '@sticker-trade/server/features/ratings/routes';
import { apiClient } from '@/platform/api';

export const ratingsApi = apiClient<RatingRoutes>();
