import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { planAllows, type Plan, type PlanLimit } from '@sticker-trade/core/plans/plans';
import type { Caller, Scope } from '../../platform/context';
import { only, queryRows } from '../../platform/db/database';
import { entitlements } from './schema';

/** When the person's PRO ends or ended. */
export function proUntil(scope: Scope, userId: SQLWrapper | string): SQL<Date | null> {
  const counts =
    scope.settings.mode === 'local' ? sql`true` : sql`${entitlements.source} <> 'test'`;
  return sql`(select max(${entitlements.expiresAt}) from ${entitlements}
    where ${entitlements.userId} = ${userId} and ${counts})`.mapWith(entitlements.expiresAt);
}

export function isPro(scope: Scope, userId: SQLWrapper | string): SQL<boolean> {
  return sql`coalesce(${proUntil(scope, userId)} > ${scope.now.toISOString()}, false)`;
}

export async function planOf(scope: Scope, userId: string): Promise<Plan> {
  const rows = await queryRows<{ pro: boolean }>(
    scope.db,
    sql`select ${isPro(scope, userId)} as pro`,
  );
  return only(rows).pro ? 'pro' : 'free';
}

/** Refuses unless the caller's plan has room for one more, with `used` already taken. */
export async function requirePlan(caller: Caller, limit: PlanLimit, used = 0): Promise<void> {
  if (!planAllows(await planOf(caller, caller.userId), limit, used))
    refuse({ code: 'plan-limit', limit });
}
