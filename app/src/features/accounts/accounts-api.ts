import type { AccountRoutes } from '@sticker-trade/server/features/accounts/routes';
import { apiClient } from '@/platform/api';

export const accountsApi = apiClient<AccountRoutes>();
