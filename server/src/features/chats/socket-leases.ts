import { and, eq, lte, not, sql, type SQL } from 'drizzle-orm';
import { refuse } from '@sticker-trade/core/errors/failures';
import { after, HOUR, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import type { Caller, Context, Scope } from '../../platform/context';
import { arrayOf } from '../../platform/db/database';
import { newId } from '../../platform/ids';
import { every, type Handler } from '../../platform/jobs/outbox';
import { isSocial, lockUsers } from '../accounts/fragments';
import { signIns, users } from '../accounts/schema';
import { isBlocked } from '../blocks/fragments';
import { memberOf } from './fragments';
import { chatMembers, socketLeases } from './schema';

export const LEASE_RENEWAL_MS = MINUTE;
const LEASE_MS = 2.5 * LEASE_RENEWAL_MS;

function among(leaseIds: readonly string[]): SQL {
  return sql`${socketLeases.id} = any(${arrayOf('text', leaseIds)})`;
}

/** Counts one more socket for a member of the chat, or refuses. */
export async function takeLease(caller: Caller, chatId: string): Promise<string> {
  const { db, now, userId, signInId } = caller;
  await lockUsers(caller, [userId]);
  await memberOf(caller, chatId);
  const mine = eq(socketLeases.userId, userId);
  await db.delete(socketLeases).where(and(mine, lte(socketLeases.expiresAt, now)));
  const max = SIZE_LIMITS.socketsPerPerson;
  if ((await db.$count(socketLeases, mine)) >= max) {
    const retryAfterSeconds = LEASE_MS / SECOND;
    refuse({ code: 'too-many-sockets', limit: 'socketsPerPerson', max, retryAfterSeconds });
  }
  const id = newId();
  await db
    .insert(socketLeases)
    .values({ id, userId, chatId, signInId, expiresAt: after(now, LEASE_MS) });
  return id;
}

export async function renewLeases({ db, now }: Scope, leaseIds: readonly string[]): Promise<void> {
  await db
    .update(socketLeases)
    .set({ expiresAt: after(now, LEASE_MS) })
    .where(among(leaseIds));
}

export async function releaseLeases({ db }: Context, leaseIds: readonly string[]): Promise<void> {
  if (leaseIds.length > 0) await db.delete(socketLeases).where(among(leaseIds));
}

/** A process that is killed releases nothing. */
export const sweepDeadLeases: Handler = every('sweep-dead-leases', HOUR, async ({ db, now }) => {
  await db.delete(socketLeases).where(lte(socketLeases.expiresAt, now));
});

/** Those of the leases whose holder is still signed in and allowed in the chat. */
export async function standingLeases(
  { db }: Context,
  leaseIds: readonly string[],
): Promise<Set<string>> {
  const rows = await db
    .select({ id: socketLeases.id })
    .from(socketLeases)
    .innerJoin(signIns, eq(signIns.id, socketLeases.signInId))
    .innerJoin(users, eq(users.id, socketLeases.userId))
    .innerJoin(
      chatMembers,
      and(eq(chatMembers.chatId, socketLeases.chatId), eq(chatMembers.userId, users.id)),
    )
    .where(and(among(leaseIds), isSocial, not(isBlocked(users.id, chatMembers.partnerId))));
  return new Set(rows.map(({ id }) => id));
}
