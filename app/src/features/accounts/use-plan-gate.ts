import { planAllows, type Plan, type PlanLimit } from '@sticker-trade/core/plans/plans';
import { router } from 'expo-router';
import { useMe } from './use-me';

export function openPaywall(limit?: PlanLimit): void {
  router.navigate({ pathname: '/paywall', params: limit && { limit } });
}

interface PlanGate {
  plan: Plan;
  /** Whether the plan has room for one more, with `used` already taken. */
  allows: (limit: PlanLimit, used?: number) => boolean;
  /** The same, but opens the Paywall when it has not. */
  pass: (limit: PlanLimit, used?: number) => boolean;
}

/** Mirrors the plan's limits to spare a request. The server still decides. */
export function usePlanGate(): PlanGate {
  const { plan } = useMe();
  return {
    plan,
    allows: (limit, used) => planAllows(plan, limit, used),
    pass: (limit, used) => {
      const allowed = planAllows(plan, limit, used);
      if (!allowed) openPaywall(limit);
      return allowed;
    },
  };
}
