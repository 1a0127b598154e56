import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { Refusal, refuse, type Failure } from '@sticker-trade/core/errors/failures';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import type { Caller, Commit, Context, Scope } from '../context';
import { transact } from '../db/transact';
import { idempotencyKeys } from '../schema';
import { digest } from '../secrets';
import { callerOf, type Call } from './request';

// A write and the record of its answer commit together, so a request repeated with the same
// Idempotency-Key has one effect and one answer, whichever process gets it and whenever one dies.

export const KEY_LIFETIME_MS = 7 * DAY;

/** These say "try again later" or "sign in again", so they are never a key's final answer. */
const PASSING: Failure['code'][] = [
  'rate-limit',
  'unavailable',
  'busy',
  'mail-failed',
  'unauthenticated',
];

type Outcome<Result> = { result: Result } | { failure: Failure };

interface Key {
  id: string;
  userId: string | undefined;
  request: string;
}

/** Runs a signed-in person's write in one transaction. Its result must survive JSON. */
export function write<Result>(c: Call, work: (caller: Caller) => Promise<Result>): Promise<Result> {
  return writeOnce(c, callerOf(c), work);
}

/** As `write`, for a route that needs no sign-in. */
export function writePublic<Result>(
  c: Call,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return writeOnce(c, c.var.context, work);
}

/** The answer this request already got. It lets a retry skip slow work that precedes its `write`. */
export async function earlierResult<Result>(c: Call): Promise<Result | undefined> {
  const key = await keyOf(c);
  const outcome = key && (await storedOutcome<Result>(c.var.context, key));
  return outcome && unwrap(outcome);
}

/**
 * A write that follows slow work, such as encoding a photo, which must not hold a transaction.
 * A retry skips the work. A refusal that comes before the commit is the key's answer too.
 */
export async function writeAfter<Result>(
  c: Call,
  slowWork: (caller: Caller, commit: Commit<Result>) => Promise<Result>,
): Promise<Result> {
  const commit: Commit<Result> = (work) => write(c, work);
  return (
    (await earlierResult<Result>(c)) ??
    slowWork(callerOf(c), commit).catch((error: unknown) => {
      const { failure } = finalRefusal(error);
      return commit(() => refuse(failure));
    })
  );
}

/** Lets a retry run again, when a step that follows the `write` failed. */
export async function forgetAnswer(c: Call): Promise<void> {
  const key = await keyOf(c);
  if (key) await c.var.context.db.delete(idempotencyKeys).where(eq(idempotencyKeys.id, key.id));
}

async function writeOnce<C extends Context, Result>(
  c: Call,
  context: C,
  work: (scope: C & Scope) => Promise<Result>,
): Promise<Result> {
  const key = await keyOf(c);
  if (key === undefined) return transact(context, work);

  const outcome = await transact(context, async (scope) => {
    // The insert waits for a request that is still running with this key.
    const claimed = await scope.db
      .insert(idempotencyKeys)
      .values({ ...key, expiresAt: after(scope.now, KEY_LIFETIME_MS) })
      .onConflictDoNothing()
      .returning({ id: idempotencyKeys.id });
    if (claimed.length === 0) {
      return (await storedOutcome<Result>(scope, key)) ?? refuse({ code: 'unavailable' });
    }
    const fresh = await transact(scope, work).then((result) => ({ result }), finalRefusal);
    await scope.db
      .update(idempotencyKeys)
      .set({ outcome: JSON.stringify(fresh) })
      .where(eq(idempotencyKeys.id, key.id));
    return fresh;
  });
  return unwrap(outcome);
}

function finalRefusal(error: unknown): { failure: Failure } {
  if (error instanceof Refusal && !PASSING.includes(error.failure.code)) {
    return { failure: error.failure };
  }
  throw error;
}

function unwrap<Result>(outcome: Outcome<Result>): Result {
  return 'failure' in outcome ? refuse(outcome.failure) : outcome.result;
}

async function keyOf(c: Call): Promise<Key | undefined> {
  const key = c.req.header('Idempotency-Key');
  if (!key) return undefined;
  const { context, identity } = c.var;
  const { pathname, search } = new URL(c.req.url);
  const content = createHash('sha256')
    .update(new Uint8Array(await c.req.arrayBuffer()))
    .digest('hex');
  const request = digest(context, 'request', key, c.req.method, pathname + search, content);
  // Strangers share no name, so without a sign-in a key counts only with its very request.
  const id = digest(context, 'idempotency', identity?.userId ?? request, key);
  return { id, userId: identity?.userId, request };
}

async function storedOutcome<Result>(
  { db }: Context,
  key: Key,
): Promise<Outcome<Result> | undefined> {
  const [row] = await db.select().from(idempotencyKeys).where(eq(idempotencyKeys.id, key.id));
  if (!row?.outcome) return undefined;
  if (row.request !== key.request) refuse({ code: 'idempotency-key-reused' });
  return JSON.parse(row.outcome) as Outcome<Result>;
}
