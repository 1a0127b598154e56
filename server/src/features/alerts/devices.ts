import { ECDH } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import webPush from 'web-push';
import type { PushDevice } from '@sticker-trade/core/alerts/push-device';
import { refuse } from '@sticker-trade/core/errors/failures';
import { DONE, type Done } from '@sticker-trade/core/wire/fields';
import type { Caller, Context } from '../../platform/context';
import { newId } from '../../platform/ids';
import { storedSecret } from '../../platform/secrets';
import type { Settings } from '../../platform/settings';
import { lockUsers } from '../accounts/fragments';
import { isExpoToken } from './expo-push';
import { pushDevices } from './schema';
import { BROWSER_PUSH_ORIGINS, isKnownPushService, type WebPushAccount } from './web-push';

function pushOrigins({ WEB_PUSH_ORIGINS }: Settings): string[] {
  return WEB_PUSH_ORIGINS?.trim().split(/\s*,\s*/) ?? BROWSER_PUSH_ORIGINS;
}

/** The VAPID keys are made once: every browser's subscription is bound to them. */
export async function webPushAccount({ db, settings }: Context): Promise<WebPushAccount> {
  const stored = await storedSecret(db, 'vapid', () => JSON.stringify(webPush.generateVAPIDKeys()));
  const subject = settings.PUBLIC_URL?.startsWith('https:')
    ? settings.PUBLIC_URL
    : 'mailto:operator@example.com';
  return {
    origins: pushOrigins(settings),
    vapid: { subject, ...(JSON.parse(stored) as webPush.VapidKeys) },
  };
}

function isReachable(settings: Settings, device: PushDevice): boolean {
  if (device.channel === 'expo') return isExpoToken(device.token);
  try {
    ECDH.convertKey(device.keys.p256dh, 'prime256v1', 'base64url');
  } catch {
    return false;
  }
  return isKnownPushService(device.token, pushOrigins(settings));
}

/** A device that another account used before is taken over, and gets nothing more for that one. */
export async function registerDevice(caller: Caller, device: PushDevice): Promise<Done> {
  const { db, signInId } = caller;
  if (!isReachable(caller.settings, device)) refuse({ code: 'push-refused' });
  await lockUsers(caller, [caller.userId]);
  await db
    .delete(pushDevices)
    .where(and(eq(pushDevices.signInId, signInId), ne(pushDevices.token, device.token)));
  await db
    .insert(pushDevices)
    .values({ id: newId(), signInId, ...device })
    .onConflictDoUpdate({ target: pushDevices.token, set: { signInId, ...device } });
  return DONE;
}

export async function forgetDevice(caller: Caller): Promise<Done> {
  await lockUsers(caller, [caller.userId]);
  await caller.db.delete(pushDevices).where(eq(pushDevices.signInId, caller.signInId));
  return DONE;
}
