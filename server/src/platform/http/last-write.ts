import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { after } from '@sticker-trade/core/limits/durations';
import { DONE, type Done } from '@sticker-trade/core/wire/fields';
import type { Caller, Scope } from '../context';
import { transact } from '../db/transact';
import { idempotencyKeys } from '../schema';
import { digest } from '../secrets';
import { callerOf, type Call, type Env } from './request';
import { KEY_LIFETIME_MS } from './write';

// A person's last write ends the token that a retry would come with, and must leave no answer
// under their name. So its key is kept under a digest of that token alone.

function lastKeyOf(c: Call): string | undefined {
  const key = c.req.header('Idempotency-Key');
  return key && digest(c.var.context, 'last-write', c.req.header('Authorization') ?? '', key);
}

/** As `write`, for the write that deletes its caller. Head its route with `repeatLastWrite`. */
export function writeLast(c: Call, work: (caller: Caller) => Promise<void>): Promise<Done> {
  return transact(callerOf(c), async (caller) => {
    await work(caller);
    const id = lastKeyOf(c);
    if (id) {
      await caller.db
        .insert(idempotencyKeys)
        .values({ id, request: id, expiresAt: after(caller.now, KEY_LIFETIME_MS) })
        .onConflictDoNothing();
    }
    return DONE;
  });
}

/** Turns the 401 that a retry meets into the answer that its first attempt got. */
export const repeatLastWrite: MiddlewareHandler<Env> = async (c, next) => {
  await next();
  const id = c.res.status === 401 && lastKeyOf(c);
  if (id && (await c.var.context.db.$count(idempotencyKeys, eq(idempotencyKeys.id, id))) > 0) {
    c.res = c.json(DONE, 200);
  }
};

/** Stored answers quote profiles, messages and albums. */
export async function forgetAnswersTo({ db }: Scope, userId: string): Promise<void> {
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
}

/** These people's answers that hold the field become a 404, so a retry still has no second effect. */
export async function withdrawAnswers(
  { db }: Scope,
  userIds: SQLWrapper,
  field: Record<string, string>,
): Promise<void> {
  await db
    .update(idempotencyKeys)
    .set({ outcome: JSON.stringify({ failure: { code: 'not-found' } }) })
    .where(
      and(
        sql`${idempotencyKeys.userId} in ${userIds}`,
        sql`strpos(${idempotencyKeys.outcome}, ${JSON.stringify(field).slice(1, -1)}) > 0`,
      ),
    );
}
