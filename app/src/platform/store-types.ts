import type { BillingPeriod } from '@sticker-trade/core/billing/billing';

export interface StorePlan {
  id: string;
  period: BillingPeriod;
  /** As the store prints it, in the buyer's own currency. */
  priceText: string;
}

/** `pending` waits for a parent's approval or a cash payment, and may end days later. */
export type StoreResult = 'paid' | 'pending' | 'cancelled';

/** The phone's own billing. It only takes the payment: the server decides who is PRO. */
export interface Store {
  plans(): Promise<StorePlan[]>;
  purchase(planId: string): Promise<StoreResult>;
  restore(): Promise<void>;
}
