import {
  ALERT_CHANNEL,
  alertDataSchema,
  alertPath,
  alertTag,
  type Alert,
} from '@sticker-trade/core/alerts/alert';
import type { PushDevice } from '@sticker-trade/core/alerts/push-device';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';
import type { NotificationListener, NotificationPermission } from './notification-types';

const easSchema = v.object({ eas: v.object({ projectId: v.string() }) });

function permissionOf(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** It makes the channel too: Android 13 asks only once there is one, and older ones never ask. */
export async function notificationPermission(channelName: string): Promise<NotificationPermission> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Opens the place where a denial is undone. Null where an app cannot do that. */
export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** This phone's push address. A build made without an Expo project has none, and polls instead. */
export async function pushDevice(_webPushKey: () => Promise<string>): Promise<PushDevice | null> {
  const extra = Constants.expoConfig?.extra;
  if (!v.is(easSchema, extra)) return null;
  const { data } = await Notifications.getExpoPushTokenAsync({ projectId: extra.eas.projectId });
  return { channel: 'expo', token: data };
}

export async function showNotification({ title, body, data }: Alert): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: alertTag(data),
    content: { title, body, data },
    trigger: Platform.OS === 'android' ? { channelId: ALERT_CHANNEL } : null,
  });
}

/** Handles notifications while the app runs, and the tap that started it. Returns how to stop. */
export function listenToNotifications({ isOpen, onTap }: NotificationListener): () => void {
  const pathOf = ({ request }: Notifications.Notification): string | null =>
    v.is(alertDataSchema, request.content.data) ? alertPath(request.content.data) : null;
  const follow = (response: Notifications.NotificationResponse | null): void => {
    const path = response && pathOf(response.notification);
    if (!path) return;
    Notifications.clearLastNotificationResponse();
    onTap(path);
  };

  Notifications.setNotificationHandler({
    handleNotification: (notification) => {
      const show = !isOpen(pathOf(notification) ?? '');
      return Promise.resolve({
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      });
    },
  });
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

/** Takes down what is on show, and gives up the push address until it is next asked for. */
export async function stopNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  if (v.is(easSchema, Constants.expoConfig?.extra)) {
    await Notifications.unregisterForNotificationsAsync();
  }
}
