import ky from 'ky';
import * as v from 'valibot';
import { after, DAY, HOUR, SECOND } from '@sticker-trade/core/limits/durations';
import { textSchema } from '@sticker-trade/core/wire/fields';

/** Stores report a renewal up to minutes after the period ends, and a payer must not lapse meanwhile. */
export const RENEWAL_LEEWAY_MS = HOUR;
/** RevenueCat grants this long at most for a purchase that a store could not validate yet. */
const UNVALIDATED_GRANT_MS = DAY;

const dateSchema = v.pipe(v.string(), v.toDate());
const optionalDateSchema = v.nullish(dateSchema, null);

const customerSchema = v.object({
  request_date_ms: v.number(),
  subscriber: v.object({
    management_url: v.nullish(v.string(), null),
    entitlements: v.record(
      v.string(),
      v.object({
        product_identifier: v.nullish(v.string(), ''),
        purchase_date: dateSchema,
        /** Null means for life, so a reply without the field is refused rather than defaulted. */
        expires_date: v.nullable(dateSchema),
        grace_period_expires_date: optionalDateSchema,
      }),
    ),
    subscriptions: v.record(
      v.string(),
      v.object({
        is_sandbox: v.boolean(),
        store: v.string(),
        period_type: v.nullish(v.string()),
        refunded_at: optionalDateSchema,
        unsubscribe_detected_at: optionalDateSchema,
        billing_issues_detected_at: optionalDateSchema,
        auto_resume_date: optionalDateSchema,
      }),
    ),
    non_subscriptions: v.record(v.string(), v.array(v.object({ is_sandbox: v.boolean() }))),
  }),
});
type Customer = v.InferOutput<typeof customerSchema>;

export interface StoreAccess {
  sandbox: boolean;
  /** The last purchase or renewal. */
  purchasedAt: Date;
  /** Null for a lifetime purchase. It may be in the past. */
  endsAt: Date | null;
  renews: boolean;
}

/** What RevenueCat said of one person at one instant of its own clock. */
export interface StoreReading {
  readAt: Date;
  access: StoreAccess | null;
  managementUrl: string | null;
}

export interface RevenueCatAccount {
  url: string;
  secretKey: string;
  entitlement: string;
}

/** Asks version 1 of the REST API about a customer. It throws on any failure, and does not retry. */
export async function readCustomer(
  account: RevenueCatAccount,
  userId: string,
): Promise<StoreReading> {
  const reply = await ky
    .get(`v1/subscribers/${encodeURIComponent(userId)}`, {
      prefixUrl: account.url,
      headers: { authorization: `Bearer ${account.secretKey}` },
      signal: AbortSignal.timeout(10 * SECOND),
      retry: 0,
    })
    .json();
  const customer = v.parse(customerSchema, reply);
  return {
    readAt: new Date(customer.request_date_ms),
    access: accessOf(customer, account.entitlement),
    managementUrl: customer.subscriber.management_url,
  };
}

function accessOf({ subscriber, request_date_ms }: Customer, name: string): StoreAccess | null {
  const entitlement = subscriber.entitlements[name];
  if (!entitlement) return null;
  const { purchase_date: purchasedAt, expires_date: expires } = entitlement;
  const grace = entitlement.grace_period_expires_date;
  const endsAt = expires && grace && grace > expires ? grace : expires;

  const subscription = subscriber.subscriptions[entitlement.product_identifier];
  if (subscription) {
    if (subscription.refunded_at && subscription.refunded_at >= purchasedAt) return null;
    const renews =
      subscription.store !== 'promotional' &&
      subscription.period_type !== 'prepaid' &&
      !subscription.unsubscribe_detected_at &&
      !subscription.billing_issues_detected_at &&
      !subscription.auto_resume_date;
    return { sandbox: subscription.is_sandbox, purchasedAt, endsAt, renews };
  }

  const purchases = subscriber.non_subscriptions[entitlement.product_identifier];
  if (purchases) {
    const sandbox = purchases.every((purchase) => purchase.is_sandbox);
    return { sandbox, purchasedAt, endsAt, renews: false };
  }

  const limit = after(new Date(request_date_ms), UNVALIDATED_GRANT_MS);
  return endsAt && endsAt <= limit ? { sandbox: false, purchasedAt, endsAt, renews: false } : null;
}

const idsSchema = v.nullish(v.array(textSchema), []);

export const webhookSchema = v.object({
  event: v.object({
    type: v.string(),
    app_user_id: v.nullish(textSchema),
    original_app_user_id: v.nullish(textSchema),
    aliases: idsSchema,
    transferred_from: idsSchema,
    transferred_to: idsSchema,
    redeemed_by: idsSchema,
  }),
});
export type Webhook = v.InferOutput<typeof webhookSchema>;

/** Everyone whose access an event may have changed. Nothing else in an event is believed. */
export function customersOf({ event }: Webhook): string[] {
  if (event.type === 'TEST') return [];
  return [
    event.app_user_id,
    event.original_app_user_id,
    ...event.aliases,
    ...event.transferred_from,
    ...event.transferred_to,
    ...event.redeemed_by,
  ].filter((id) => typeof id === 'string');
}
