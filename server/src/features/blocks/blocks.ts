import { and, eq } from 'drizzle-orm';
import type { BlockPage } from '@sticker-trade/core/blocks/block';
import type { Caller } from '../../platform/context';
import { newestFirst, pageOf } from '../../platform/db/newest-first';
import { lockUsers } from '../accounts/fragments';
import { users } from '../accounts/schema';
import { blocks } from './schema';

export async function insertBlock({ db, userId, now }: Caller, blockedId: string): Promise<void> {
  await db
    .insert(blocks)
    .values({ blockerId: userId, blockedId, createdAt: now })
    .onConflictDoNothing();
}

/** Their chat stays closed, and a block by the other person stays in force. */
export async function unblock(caller: Caller, blockedId: string): Promise<void> {
  await lockUsers(caller, [caller.userId, blockedId]);
  await caller.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, caller.userId), eq(blocks.blockedId, blockedId)));
}

export async function listBlocks(caller: Caller, cursor?: string): Promise<BlockPage> {
  const paging = newestFirst(blocks.createdAt, blocks.blockedId, cursor);
  const fetched = await caller.db
    .select({ userId: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, caller.userId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { rows, next } = pageOf(fetched, ({ createdAt, userId }) => [createdAt, userId]);
  return { blocks: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })), next };
}
