import type { Entitlement, PlanList } from '@sticker-trade/core/billing/billing';
import type { BillingRoutes } from '@sticker-trade/server/features/billing/routes';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { meQuery, useMe } from '@/features/accounts/use-me';
import { formatMoney } from '@/i18n/format';
import { apiClient, json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { openStore } from '@/platform/store';
import type { Store, StorePlan } from '@/platform/store-types';

const api = apiClient<BillingRoutes>();

/** What can be bought on this device. */
export interface Shop extends Pick<PlanList, 'seller' | 'instructions'> {
  plans: StorePlan[];
  store: Store | null;
}

export function useShop(): UseQueryResult<Shop> {
  const { id } = useMe();
  return useQuery({
    queryKey: ['billing', 'shop', id],
    queryFn: async () => {
      const { seller, instructions, plans, storeKeys } = await json(api.billing.plans.$get());
      const store = storeKeys && (await openStore(storeKeys, id));
      const own = plans.map((plan) => ({
        ...plan,
        priceText: formatMoney(plan.price, plan.currency),
      }));
      return { seller, instructions, store, plans: store ? await store.plans() : own };
    },
  });
}

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({
    queryKey: ['billing', 'entitlement'],
    queryFn: () => json(api.billing.entitlement.$get()),
    meta: { keepOffline: true },
  });
}

export type Outcome = 'pro' | 'none' | 'pending' | 'unconfirmed' | 'storeFailed' | 'cancelled';

async function purchase(store: Store | null, planId: string): Promise<Outcome> {
  const confirm = (): Promise<Entitlement> =>
    json(api.billing.purchase.$post({ json: { planId } }));
  if (!store) return (await confirm()).plan === 'pro' ? 'pro' : 'none';
  const result = await store.purchase(planId).catch(() => 'storeFailed' as const);
  if (result !== 'paid') return result;
  // The money is taken, so no failure from here on may read as "try to pay again".
  const entitlement = await confirm().catch(() => null);
  return entitlement?.plan === 'pro' ? 'pro' : 'unconfirmed';
}

async function restore(store: Store | null): Promise<Outcome> {
  try {
    await store?.restore();
  } catch {
    return 'storeFailed';
  }
  return (await json(api.billing.restore.$post())).plan === 'pro' ? 'pro' : 'none';
}

/** Buys the plan or, given null, restores earlier purchases. */
export function useCheckout(store: Store | null): UseMutationResult<Outcome, Error, string | null> {
  return useMutation({
    mutationFn: (planId) => (planId === null ? restore(store) : purchase(store, planId)),
    onSuccess: (outcome) => {
      if (outcome !== 'pro') return;
      queryClient.setQueryData(meQuery.queryKey, (me) => me && { ...me, plan: 'pro' as const });
      void queryClient.invalidateQueries();
    },
  });
}
