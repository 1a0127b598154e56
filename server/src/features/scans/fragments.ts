import { sql, type SQL } from 'drizzle-orm';
import { quotaMonth } from '@sticker-trade/core/plans/plans';
import type { Scope } from '../../platform/context';
import { scans } from './schema';

/** Whether a row of `scans` holds its quota. It is decided from the clock, so no job refunds. */
export function isCharged({ now }: Scope): SQL<boolean> {
  return sql`(${scans.status} in ('read', 'confirmed')
    or (${scans.status} = 'waiting' and ${scans.expiresAt} > ${now.toISOString()}))`;
}

/** The scans charged to the person this month. */
export function scansUsed(scope: Scope, userId: string): SQL<number> {
  return sql`(select count(*)::int from ${scans} where ${scans.userId} = ${userId}
    and ${scans.month} = ${quotaMonth(scope.now)} and ${isCharged(scope)})`;
}
