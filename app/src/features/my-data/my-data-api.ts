import type { MyDataRoutes } from '@sticker-trade/server/features/my-data/routes';
import { apiClient } from '@/platform/api';

export const myDataApi = apiClient<MyDataRoutes>();
