export const PLANS = ['free', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

/** Everything that differs between the plans. A feature that is on or off counts as 0 or unlimited. */
export const PLAN_LIMITS = {
  scansPerMonth: { free: 10, pro: Infinity },
  openChats: { free: 2, pro: Infinity },
  activeAlbums: { free: 1, pro: Infinity },
  radiusKm: { free: 5, pro: 50 },
  alertsPerMonth: { free: 1, pro: Infinity },
  plannerPartners: { free: 2, pro: 5 },
  listings: { free: 0, pro: Infinity },
  reservations: { free: 0, pro: Infinity },
  virtualAlbum: { free: 0, pro: Infinity },
  stats: { free: 0, pro: Infinity },
  matchFilters: { free: 0, pro: Infinity },
} as const satisfies Record<string, Record<Plan, number>>;

export type PlanLimit = keyof typeof PLAN_LIMITS;
export const PLAN_LIMIT_NAMES = Object.keys(PLAN_LIMITS) as PlanLimit[];

export const TRADES_FOR_BADGE = 10;

/** Whether the plan has room for one more, with `used` already taken. */
export function planAllows(plan: Plan, limit: PlanLimit, used = 0): boolean {
  return used < PLAN_LIMITS[limit][plan];
}

/** The radius a search really uses. With none asked for, it is the plan's maximum. */
export function clampRadius(plan: Plan, radiusKm?: number | null): number {
  return Math.max(1, Math.min(Math.floor(radiusKm ?? Infinity), PLAN_LIMITS.radiusKm[plan]));
}

export function isVerified(plan: Plan, completedTrades: number): boolean {
  return plan === 'pro' && completedTrades >= TRADES_FOR_BADGE;
}

/** The UTC month, as `YYYY-MM`, to which monthly quotas are charged. */
export function quotaMonth(at: Date): string {
  return at.toISOString().slice(0, 7);
}
