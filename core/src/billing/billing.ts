import * as v from 'valibot';
import { PLANS } from '../plans/plans';
import { idSchema, instantSchema } from '../wire/fields';

export const BILLING_PERIODS = ['month', 'year'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** Where a period of PRO came from. */
export const PRO_SOURCES = ['test', 'store', 'sandbox', 'operator', 'everyone'] as const;
export type ProSource = (typeof PRO_SOURCES)[number];

const billingPlanSchema = v.object({
  id: v.string(),
  period: v.picklist(BILLING_PERIODS),
  /** In the currency's main unit, such as 49 for MX$49. */
  price: v.number(),
  currency: v.string(),
});

/** The public keys with which the phone app opens RevenueCat's SDK, which then prices the plans. */
export const storeKeysSchema = v.object({
  ios: v.nullable(v.string()),
  android: v.nullable(v.string()),
});
export type StoreKeys = v.InferOutput<typeof storeKeysSchema>;

/** How PRO is sold on this server. */
export const planListSchema = v.object({
  seller: v.picklist(['test', 'store', 'operator']),
  plans: v.array(billingPlanSchema),
  storeKeys: v.nullable(storeKeysSchema),
  /** The operator's own words on how to get PRO. */
  instructions: v.nullable(v.string()),
});
export type PlanList = v.InferOutput<typeof planListSchema>;

export const purchaseSchema = v.object({ planId: idSchema });

export const entitlementSchema = v.object({
  plan: v.picklist(PLANS),
  /** When PRO ends, or ended. Null when it has no end or was never had. */
  proUntil: v.nullable(instantSchema),
  /** Whether a store will charge for another period. */
  renews: v.boolean(),
  /** The store's page for cancelling or changing the subscription. */
  managementUrl: v.nullable(v.string()),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
