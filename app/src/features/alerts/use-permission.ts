import { useQuery } from '@tanstack/react-query';
import { i18n } from '@/i18n/i18n';
import type { NotificationPermission } from '@/platform/notification-types';
import { askNotificationPermission, notificationPermission } from '@/platform/notifications';
import { queryClient } from '@/platform/query-client';

const KEY = ['notification-permission'];

/** Read again on each return to the app, since it is changed outside it. */
export function usePermission(): NotificationPermission | undefined {
  return useQuery({
    queryKey: KEY,
    queryFn: () => notificationPermission(i18n.t('alerts:title')),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export async function askPermission(): Promise<void> {
  queryClient.setQueryData(KEY, await askNotificationPermission());
}
