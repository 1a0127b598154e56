import type { Entitlement, PlanList } from '@sticker-trade/core/billing/billing';
import type { Caller, Commit } from '../../platform/context';

/** A way to sell PRO. Whichever sells it, the entitlement is read from our own tables. */
export interface Billing {
  plans(caller: Caller): Promise<Omit<PlanList, 'instructions'>>;
  purchase(caller: Caller, planId: string, commit: Commit<Entitlement>): Promise<Entitlement>;
  restore(caller: Caller, commit: Commit<Entitlement>): Promise<Entitlement>;
  entitlement(caller: Caller): Promise<Entitlement>;
}
