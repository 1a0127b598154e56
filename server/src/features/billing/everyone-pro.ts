import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/db/transact';
import { setProUntil } from './periods';
import { NO_END } from './schema';

/**
 * Records when `EVERYONE_PRO` was turned on or off, as one more period. Only a server that starts
 * does so: a command typed in a shell without the setting must not downgrade anyone.
 */
export function recordEveryonePro(context: Context): Promise<void> {
  return transact(context, async (scope) => {
    await scope.db.execute(sql`select pg_advisory_xact_lock(hashtext('everyone-pro'))`);
    const until = scope.settings.EVERYONE_PRO ? NO_END : scope.now;
    await setProUntil(scope, { userId: null, source: 'everyone', until });
  });
}
