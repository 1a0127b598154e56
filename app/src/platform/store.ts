import type { BillingPeriod, StoreKeys } from '@sticker-trade/core/billing/billing';
import { Platform } from 'react-native';
import Purchases, { type PurchasesError, type PurchasesPackage } from 'react-native-purchases';
import type { Store, StoreResult } from './store-types';

async function currentPackages(): Promise<{ period: BillingPeriod; item: PurchasesPackage }[]> {
  const { current } = await Purchases.getOfferings();
  return [
    ...(current?.monthly ? [{ period: 'month' as const, item: current.monthly }] : []),
    ...(current?.annual ? [{ period: 'year' as const, item: current.annual }] : []),
  ];
}

async function purchase(planId: string): Promise<StoreResult> {
  const plan = (await currentPackages()).find(({ item }) => item.identifier === planId);
  if (!plan) throw new Error(`The store no longer offers ${planId}`);
  try {
    await Purchases.purchasePackage(plan.item);
    return 'paid';
  } catch (error) {
    const { code } = error as PurchasesError;
    if (code === Purchases.PURCHASES_ERROR_CODE.PURCHASE_CANCELLED_ERROR) return 'cancelled';
    if (code === Purchases.PURCHASES_ERROR_CODE.PAYMENT_PENDING_ERROR) return 'pending';
    throw error;
  }
}

/** The store of this phone, for this account, or null when the server has no key for it. */
export async function openStore(keys: StoreKeys, userId: string): Promise<Store | null> {
  const apiKey = Platform.OS === 'ios' ? keys.ios : keys.android;
  if (!apiKey) return null;
  // RevenueCat's customer id is our user id, which is how the server finds the purchase.
  if (await Purchases.isConfigured()) await Purchases.logIn(userId);
  else Purchases.configure({ apiKey, appUserID: userId });
  return {
    plans: async () =>
      (await currentPackages()).map(({ period, item }) => ({
        id: item.identifier,
        period,
        priceText: item.product.priceString,
      })),
    purchase,
    restore: async () => void (await Purchases.restorePurchases()),
  };
}
