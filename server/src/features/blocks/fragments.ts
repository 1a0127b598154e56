import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks } from './schema';

/** Whether either has blocked the other. The list for `userId` is read once, however many others. */
export function isBlocked(userId: SQLWrapper | string, otherId: SQLWrapper | string): SQL<boolean> {
  return sql`(${otherId} in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}))`;
}
