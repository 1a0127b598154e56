import { eq } from 'drizzle-orm';
import type { Entitlement } from '@sticker-trade/core/billing/billing';
import { refuse } from '@sticker-trade/core/errors/failures';
import { after, MINUTE } from '@sticker-trade/core/limits/durations';
import type { Caller, Commit, Scope } from '../../platform/context';
import { transact } from '../../platform/db/transact';
import { defineJob, enqueue, handle, type Handler } from '../../platform/jobs/outbox';
import { spendRate } from '../../platform/rates';
import type { Settings } from '../../platform/settings';
import { lockUsers } from '../accounts/fragments';
import type { Billing } from './billing';
import { entitlementOf, setProUntil } from './periods';
import {
  readCustomer,
  RENEWAL_LEEWAY_MS,
  type RevenueCatAccount,
  type StoreReading,
} from './revenuecat-client';
import { NO_END, storeCustomers } from './schema';

// Access always comes from asking RevenueCat how things stand, never from a webhook or the app. So
// events may repeat, come out of order or be lost, and every kind of event is handled alike.

const RECHECK_AFTER_EXPIRY_MS = 10 * MINUTE;

export const CONFIRM_CUSTOMER = defineJob<{ userId: string }>('confirm-store-customer');

export function revenueCatAccount(settings: Settings): RevenueCatAccount | undefined {
  const { REVENUECAT_URL: url, REVENUECAT_SECRET_KEY: secretKey } = settings;
  return secretKey ? { url, secretKey, entitlement: settings.REVENUECAT_ENTITLEMENT } : undefined;
}

async function record(scope: Scope, userId: string, reading: StoreReading): Promise<void> {
  const { db, now } = scope;
  const [user] = await lockUsers(scope, [userId]);
  const [known] = await db.select().from(storeCustomers).where(eq(storeCustomers.userId, userId));
  if (!user || user.deletedAt || (known && known.readAt > reading.readAt)) return;

  const { access, readAt, managementUrl } = reading;
  const paidUntil = access ? (access.endsAt ?? NO_END) : now;
  const until = access?.renews && access.endsAt ? after(paidUntil, RENEWAL_LEEWAY_MS) : paidUntil;
  const renewed = access && known?.purchasedAt && access.purchasedAt > known.purchasedAt;
  const unbrokenFrom = renewed ? access.purchasedAt : undefined;
  // A sandbox purchase can hide a real one from the reply, so it leaves the real period alone.
  await setProUntil(scope, { userId, source: 'sandbox', until: access?.sandbox ? until : now });
  if (!access?.sandbox) await setProUntil(scope, { userId, source: 'store', until, unbrokenFrom });

  const customer = {
    readAt,
    purchasedAt: access?.purchasedAt ?? null,
    renews: access?.renews ?? false,
    managementUrl,
  };
  await db
    .insert(storeCustomers)
    .values({ userId, ...customer })
    .onConflictDoUpdate({ target: storeCustomers.userId, set: customer });

  if (access?.endsAt && until > now) {
    const runAt = after(paidUntil > now ? paidUntil : now, RECHECK_AFTER_EXPIRY_MS);
    await enqueue(scope, CONFIRM_CUSTOMER, { userId }, { runAt, key: `expiry:${userId}` });
  }
}

export const confirmStoreCustomers: Handler = handle(
  CONFIRM_CUSTOMER,
  async (scope, { userId }) => {
    const account = revenueCatAccount(scope.settings);
    if (!account) return;
    const reading = await readCustomer(account, userId);
    await transact(scope, (inside) => record(inside, userId, reading));
  },
);

/** The phone has paid or restored through its store, and the server now asks what came of it. */
export function revenueCatBilling(account: RevenueCatAccount): Billing {
  async function confirm(caller: Caller, commit: Commit<Entitlement>): Promise<Entitlement> {
    const { userId } = caller;
    await spendRate(caller, 'storeChecks', userId);
    const reading = await readCustomer(account, userId).catch(async (error: unknown) => {
      caller.log.warn({ reason: String(error) }, 'RevenueCat could not be asked');
      await enqueue(
        caller,
        CONFIRM_CUSTOMER,
        { userId },
        { runAt: after(caller.now, MINUTE), key: userId },
      );
      return refuse({ code: 'unavailable' });
    });
    return commit(async (inside) => {
      await record(inside, userId, reading);
      return entitlementOf(inside, userId);
    });
  }
  return {
    plans: ({ settings }) =>
      Promise.resolve({
        seller: 'store',
        plans: [],
        storeKeys: {
          ios: settings.REVENUECAT_IOS_KEY ?? null,
          android: settings.REVENUECAT_ANDROID_KEY ?? null,
        },
      }),
    purchase: (caller, _planId, commit) => confirm(caller, commit),
    restore: confirm,
    entitlement: (caller) => entitlementOf(caller, caller.userId),
  };
}
