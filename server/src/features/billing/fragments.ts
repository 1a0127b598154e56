import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PRO_SOURCES } from '@sticker-trade/core/billing/billing';
import { refuse } from '@sticker-trade/core/errors/failures';
import { planAllows, type Plan, type PlanLimit } from '@sticker-trade/core/plans/plans';
import type { Caller, Scope } from '../../platform/context';
import { only, queryRows } from '../../platform/db/database';
import { entitlements, NO_END } from './schema';

type UserId = SQLWrapper | string;

/** Test and sandbox purchases cost nothing, so they count only where the settings say so. */
function counts({ settings }: Scope): SQL {
  const worthless = {
    test: settings.mode === 'public',
    sandbox: !settings.REVENUECAT_ALLOW_SANDBOX,
  } as Record<string, boolean>;
  return inArray(
    entitlements.source,
    PRO_SOURCES.filter((source) => !worthless[source]),
  );
}

function periodsOf(scope: Scope, userId: UserId): SQL {
  return sql`${entitlements} where ${counts(scope)}
    and (${entitlements.userId} = ${userId} or ${entitlements.userId} is null)`;
}

/** When the person's PRO ends or, once they are free, when it last ended. Null if it has no end. */
export function proUntil(scope: Scope, userId: UserId): SQL<Date | null> {
  return sql`(select nullif(max(${entitlements.expiresAt}), ${NO_END.toISOString()})
    from ${periodsOf(scope, userId)})`.mapWith(entitlements.expiresAt);
}

/** When the current unbroken stretch of PRO began, whatever its sources. Null for a free person. */
export function proSince(scope: Scope, userId: UserId): SQL<Date | null> {
  const stretches = sql`select range_agg(tstzrange(${entitlements.startedAt}, ${entitlements.expiresAt}))
    from ${periodsOf(scope, userId)}`;
  return sql`(select max(lower(stretch)) from unnest((${stretches})) as stretch
    where upper(stretch) > ${scope.now.toISOString()})`.mapWith(entitlements.startedAt);
}

export function isPro(scope: Scope, userId: UserId): SQL<boolean> {
  if (scope.settings.EVERYONE_PRO) return sql`true`;
  return sql`exists (select from ${entitlements} where ${entitlements.userId} = ${userId}
    and ${entitlements.expiresAt} > ${scope.now.toISOString()} and ${counts(scope)})`;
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
