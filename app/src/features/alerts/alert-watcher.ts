import { alertPath, type Alert } from '@sticker-trade/core/alerts/alert';
import { HOUR } from '@sticker-trade/core/limits/durations';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useMe } from '@/features/accounts/use-me';
import { json } from '@/platform/api';
import { listenToNotifications, pushDevice, showNotification } from '@/platform/notifications';
import { accountStorage } from '@/platform/storage';
import { api, useLatestAlerts } from './use-alerts';
import { usePermission } from './use-permission';

const HANDLED = 'alerts/handled';

/** Tells the server whether this device takes push. One that cannot is left to polling and mail. */
async function registerForPush(allowed: boolean): Promise<boolean> {
  const webPushKey = async (): Promise<string> => (await json(api.push.key.$get())).publicKey;
  const device = allowed ? await pushDevice(webPushKey) : null;
  await json(device ? api.push.device.$put({ json: device }) : api.push.device.$delete());
  return device !== null;
}

/** The alerts that this device has not dealt with yet, oldest first. Each is given once. */
async function takeFresh(userId: string, alerts: Alert[]): Promise<Alert[]> {
  const storage = accountStorage(userId);
  const handled = Number(await storage.getItem(HANDLED));
  const fresh = alerts.filter(({ id }) => id > handled);
  if (fresh[0]) await storage.setItem(HANDLED, String(fresh[0].id));
  return fresh.reverse();
}

/** Registers for push, shows polled alerts where there is none, and follows taps on either. */
export function AlertWatcher(): null {
  const { id: userId } = useMe();
  const permission = usePermission();
  const alerts = useLatestAlerts().data?.alerts;
  const pathname = usePathname();
  const openPath = useRef(pathname);
  const push = useQuery({
    queryKey: ['push-registration', userId, permission],
    queryFn: () => registerForPush(permission === 'granted'),
    enabled: permission !== undefined,
    staleTime: HOUR,
  });
  const settled = push.isFetched;
  const showsItself = permission === 'granted' && push.data !== true;

  useEffect(() => {
    openPath.current = pathname;
  }, [pathname]);

  useEffect(
    () =>
      listenToNotifications({
        isOpen: (path) => path === openPath.current,
        onTap: (path) => router.navigate(path),
      }),
    [],
  );

  useEffect(() => {
    if (!alerts || !settled) return;
    const isNews = ({ buzz, read, data }: Alert): boolean =>
      buzz && !read && alertPath(data) !== openPath.current;
    takeFresh(userId, alerts)
      .then((fresh) => Promise.all(showsItself ? fresh.filter(isNews).map(showNotification) : []))
      // The in-app list has them all the same.
      .catch(() => undefined);
  }, [alerts, settled, showsItself, userId]);

  return null;
}
