import { sql, type SQL } from 'drizzle-orm';
import { quotaMonth } from '@sticker-trade/core/plans/plans';
import type { Scope } from '../../platform/context';
import { scanUsage } from './schema';

/** The scans charged to the person this month. */
export function scansUsed({ now }: Scope, userId: string): SQL<number> {
  return sql`coalesce((select ${scanUsage.count} from ${scanUsage}
    where ${scanUsage.userId} = ${userId} and ${scanUsage.month} = ${quotaMonth(now)}), 0)`;
}
