import type { Entitlement, PlanList } from '@sticker-trade/core/billing/billing';
import type { Caller } from '../../platform/context';

/** Runs a write as the request's one transaction, so that a provider is asked outside it. */
export type Commit = (work: (caller: Caller) => Promise<Entitlement>) => Promise<Entitlement>;

/** A way to sell PRO. Whichever sells it, the entitlement is read from our own tables. */
export interface Billing {
  plans(caller: Caller): Promise<Omit<PlanList, 'instructions'>>;
  purchase(caller: Caller, planId: string, commit: Commit): Promise<Entitlement>;
  restore(caller: Caller, commit: Commit): Promise<Entitlement>;
  entitlement(caller: Caller): Promise<Entitlement>;
}
