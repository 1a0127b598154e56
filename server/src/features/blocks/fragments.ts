import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { blocks } from './schema';

/** Whether either has blocked the other. The list for `userId` is read once, however many others. */
export function isBlocked(userId: SQLWrapper | string, otherId: SQLWrapper | string): SQL<boolean> {
  return sql`(${otherId} in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}))`;
}

/** Whether even the other's traces are kept from this person: their ratings, photos and past trades. */
export function isBlockedOrSuspended(userId: string, otherId: SQLWrapper): SQL<boolean> {
  return sql`(${isBlocked(userId, otherId)} or exists (select from ${users} other
    where other.id = ${otherId} and other.suspended_at is not null and other.deleted_at is null))`;
}
