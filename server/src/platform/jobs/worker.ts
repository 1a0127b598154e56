import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { after, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { scopeOf, type Context } from '../context';
import { logFault } from '../log';
import { outbox } from '../schema';
import { enqueue, JOB_DUE, type Handler } from './outbox';

/** A job whose process died is taken again after this long. */
const LEASE_MS = 5 * MINUTE;
const AT_ONCE = 8;
const POLL_MS = SECOND;

type Claim = typeof outbox.$inferSelect;

export interface Worker {
  /** Runs jobs until none is due. */
  drain: () => Promise<void>;
  /** Keeps running jobs as they come due, until the returned function is called. */
  start: () => () => Promise<void>;
}

export async function createWorker(context: Context, handlers: Handler[]): Promise<Worker> {
  for (const { kind, everyMs } of handlers) {
    if (everyMs === undefined) continue;
    await enqueue(scopeOf(context), { kind }, {}, { key: kind, ifWaiting: 'keep' });
  }
  let stopping = false;
  const busy = new Set<Handler>();
  let lastClaim: Promise<unknown> = Promise.resolve();

  async function claimNext(): Promise<[Handler, Claim] | undefined> {
    const free = handlers.filter((handler) => !busy.has(handler));
    const claim = await claimJob(context, free);
    const handler = free.find(({ kind }) => kind === claim?.kind);
    if (handler?.oneAtATime) busy.add(handler);
    return claim && handler && [handler, claim];
  }

  /** Runs one due job, and tells whether there was one. Lanes claim in turn, to see what is busy. */
  async function runNext(): Promise<boolean> {
    const claiming = lastClaim.then(claimNext, claimNext);
    lastClaim = claiming;
    const next = await claiming;
    if (next) await runJob(context, ...next).finally(() => busy.delete(next[0]));
    return next !== undefined;
  }

  async function drain(): Promise<void> {
    while (!stopping && (await runNext()));
  }

  function start(): () => Promise<void> {
    // Each wake-up may add a lane, so one slow job does not hold back the others.
    const lanes = new Set<Promise<void>>();
    function wake(): void {
      if (stopping || lanes.size >= AT_ONCE) return;
      const lane = drain()
        .catch((error: unknown) => logFault(context.log, error, 'outbox'))
        .finally(() => lanes.delete(lane));
      lanes.add(lane);
    }
    const timer = setInterval(wake, POLL_MS);
    const unsubscribe = context.bus.subscribe(JOB_DUE, wake);
    return async () => {
      stopping = true;
      clearInterval(timer);
      unsubscribe();
      await Promise.all(lanes);
    };
  }

  return { drain, start };
}

async function claimJob({ db, clock }: Context, handlers: Handler[]): Promise<Claim | undefined> {
  const now = clock();
  const kinds = handlers.map(({ kind }) => kind);
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(lte(outbox.runAt, now), inArray(outbox.kind, kinds)))
    .orderBy(outbox.runAt, outbox.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [claim] = await db
    .update(outbox)
    .set({ runAt: after(now, LEASE_MS), attempts: sql`${outbox.attempts} + 1` })
    .where(eq(outbox.id, due))
    .returning();
  return claim;
}

async function runJob(context: Context, handler: Handler, claim: Claim): Promise<void> {
  let againInMs = handler.everyMs;
  try {
    await handler.run(scopeOf(context), claim.payload);
  } catch (error) {
    logFault(context.log, error, `job ${claim.kind}, attempt ${claim.attempts}`);
    if (claim.attempts <= handler.retries) againInMs = 5 * SECOND * 2 ** claim.attempts;
  }
  // A job that was replaced under its key meanwhile no longer has this lease, and must stay.
  const stillMine = and(
    eq(outbox.id, claim.id),
    eq(outbox.attempts, claim.attempts),
    eq(outbox.runAt, claim.runAt),
  );
  await (againInMs === undefined
    ? context.db.delete(outbox).where(stillMine)
    : context.db
        .update(outbox)
        .set({ runAt: after(context.clock(), againInMs) })
        .where(stillMine));
}
