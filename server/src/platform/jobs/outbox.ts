import { sql } from 'drizzle-orm';
import type { Scope } from '../context';
import { publish, type Topic } from '../db/bus';
import { outbox } from '../schema';

/** A kind of background work. Its payload is stored as JSON, so it holds ids, not people's text. */
export interface Job<Payload> {
  kind: string;
  /** Never set: it only carries the payload's type. */
  payload?: Payload;
}

/** A handler runs at least once for each job, outside any transaction: it must be safe to repeat. */
export interface Handler {
  kind: string;
  run: (scope: Scope, payload: unknown) => Promise<void>;
  /** How often a job that throws is tried again before it is dropped. */
  retries: number;
  /** Whether a process leaves other jobs of this kind waiting while it runs one. */
  oneAtATime?: boolean;
  /** Set for work that recurs. */
  everyMs?: number;
}

export const JOB_DUE: Topic<null> = { name: 'job-due' };

export function defineJob<Payload extends object>(kind: string): Job<Payload> {
  return { kind };
}

export function handle<Payload>(
  { kind }: Job<Payload>,
  run: (scope: Scope, payload: Payload) => Promise<void>,
  { retries = 10, oneAtATime = false } = {},
): Handler {
  return { kind, retries, oneAtATime, run: (scope, payload) => run(scope, payload as Payload) };
}

/** Work that one of the processes runs at each interval. */
export function every(
  kind: string,
  everyMs: number,
  run: (scope: Scope) => Promise<void>,
): Handler {
  return { kind, everyMs, retries: 0, run };
}

interface Timing {
  runAt?: Date;
  /** At most one job of a kind waits under a key. */
  key?: string;
  /** What happens when one already does: by default this one replaces it, time and payload. */
  ifWaiting?: 'replace' | 'keep';
}

/** Adds a job in the caller's transaction: it exists exactly when that commits. */
export async function enqueue<Payload>(
  scope: Scope,
  { kind }: Job<Payload>,
  payload: NoInfer<Payload>,
  { runAt = scope.now, key, ifWaiting = 'replace' }: Timing = {},
): Promise<void> {
  const insert = scope.db.insert(outbox).values({ kind, key, payload, runAt });
  await (ifWaiting === 'keep'
    ? insert.onConflictDoNothing()
    : insert.onConflictDoUpdate({
        target: [outbox.kind, outbox.key],
        set: { payload, runAt, attempts: 0 },
      }));
  if (runAt <= scope.now) await publish(scope, JOB_DUE, null);
}

/** Drops the jobs that wait for a person, who is the `userId` of their payload. */
export async function cancelJobsOf({ db }: Scope, userId: string): Promise<void> {
  await db.delete(outbox).where(sql`${outbox.payload} ->> 'userId' = ${userId}`);
}
