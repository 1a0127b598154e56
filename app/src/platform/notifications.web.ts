import { alertPath, alertTag, type Alert } from '@sticker-trade/core/alerts/alert';
import { pushDeviceSchema, type PushDevice } from '@sticker-trade/core/alerts/push-device';
import * as v from 'valibot';
import type { NotificationListener, NotificationPermission } from './notification-types';

const tapSchema = v.object({ type: v.literal('notification-tap'), path: v.string() });

const isSupported = (): boolean => 'Notification' in window && 'serviceWorker' in navigator;

export function notificationPermission(): Promise<NotificationPermission> {
  if (!isSupported()) return Promise.resolve('unsupported');
  const { permission } = Notification;
  return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  if (isSupported()) await Notification.requestPermission();
  return notificationPermission();
}

export const openNotificationSettings = null;

export async function pushDevice(webPushKey: () => Promise<string>): Promise<PushDevice | null> {
  if (!('PushManager' in window)) return null;
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey: await webPushKey() };
  const subscription = await pushManager.subscribe(options).catch(async (error: unknown) => {
    // A subscription made with another server's key stands in the way of a new one.
    if (!(error instanceof DOMException && error.name === 'InvalidStateError')) throw error;
    await (await pushManager.getSubscription())?.unsubscribe();
    return pushManager.subscribe(options);
  });
  const { endpoint, keys } = subscription.toJSON();
  return v.parse(pushDeviceSchema, { channel: 'web', token: endpoint, keys });
}

/** Shown through the service worker, since Chrome on Android has no `new Notification`. */
export async function showNotification({ title, body, data }: Alert): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  await registration.showNotification(title, {
    body,
    tag: alertTag(data),
    data: { path: alertPath(data) },
  });
}

export function listenToNotifications({ onTap }: NotificationListener): () => void {
  if (!isSupported()) return () => undefined;
  const follow = ({ data }: MessageEvent<unknown>): void => {
    if (v.is(tapSchema, data)) onTap(data.path);
  };
  navigator.serviceWorker.addEventListener('message', follow);
  return () => navigator.serviceWorker.removeEventListener('message', follow);
}

export async function stopNotifications(): Promise<void> {
  const registration = isSupported() && (await navigator.serviceWorker.getRegistration());
  if (!registration) return;
  for (const notification of await registration.getNotifications()) notification.close();
  if ('PushManager' in window)
    await (await registration.pushManager.getSubscription())?.unsubscribe();
}
