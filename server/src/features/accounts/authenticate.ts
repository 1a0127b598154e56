import { and, eq, isNotNull } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import { HOUR } from '@sticker-trade/core/limits/durations';
import type { Context } from '../../platform/context';
import type { Call, Env, Identity } from '../../platform/http/request';
import { hasProfile, isInGoodStanding } from './fragments';
import { signIns, users } from './schema';
import { signInOf } from './tokens';

/** Activity is shown by the day, so it need not be written on every call. */
const SEEN_EVERY_MS = HOUR;

/** A browser's WebSocket cannot set headers, so it offers the subprotocols `bearer` and the token. */
function tokenOf(c: Call): string | undefined {
  const offered = c.req.header('Authorization') ?? c.req.header('Sec-WebSocket-Protocol') ?? '';
  return /^bearer[, ]+(\S+)$/i.exec(offered)?.[1];
}

/** Checks the stored sign-in on every call. Each route then says whether it needs one. */
export const authenticate: MiddlewareHandler<Env> = async (c, next) => {
  const token = tokenOf(c);
  const signIn = token && signInOf(c.var.context, token);
  if (signIn) {
    c.set('identity', await identify(c.var.context, signIn.signInId));
    if (!c.var.identity && (await isSuspended(c.var.context, signIn.userId)))
      c.set('suspended', true);
  }
  await next();
};

async function isSuspended({ db }: Context, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), isNotNull(users.suspendedAt)))) > 0;
}

async function identify({ db, clock }: Context, signInId: string): Promise<Identity | undefined> {
  const [row] = await db
    .select({ userId: users.id, adult: users.adult, hasProfile, lastUsedAt: signIns.lastUsedAt })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.id, signInId), isInGoodStanding));
  if (!row) return undefined;

  const { lastUsedAt, ...identity } = row;
  const now = clock();
  if (now.getTime() - lastUsedAt.getTime() >= SEEN_EVERY_MS) {
    await db
      .update(users)
      .set({ lastSeenAt: now })
      .where(and(eq(users.id, row.userId), isInGoodStanding));
    await db.update(signIns).set({ lastUsedAt: now }).where(eq(signIns.id, signInId));
  }
  return { ...identity, signInId };
}
