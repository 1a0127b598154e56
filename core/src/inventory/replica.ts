/**
 * The device's half of syncing. Whatever requests and replies are lost, repeated or reordered, and
 * whatever its clock says, a device shows exactly the server's counts after one sync that empties
 * its queue, and an edit leaves the queue only when it is answered or a later one replaces it.
 */
import { SECOND } from '../limits/durations';
import { SIZE_LIMITS } from '../limits/limits';
import type { Collection, CopiesChange } from './copies';
import type { Row } from './settle-edits';
import type { Edit, EditOutcome, SyncReply, SyncRequest } from './wire';

export type QueuedEdit = Required<Edit>;

export interface Replica {
  /** The server's rows, complete up to `version`. */
  rows: ReadonlyMap<string, Row>;
  version: number;
  /** The server's clock minus the device's, when last measured. */
  offset: number;
  /** Unanswered edits, oldest first. */
  queue: readonly QueuedEdit[];
}

export const EMPTY_REPLICA: Replica = { rows: new Map(), version: 0, offset: 0, queue: [] };

/** A slower reply, such as one read after the phone slept, says little about the server's clock. */
const SLOWEST_CLOCK_READING_MS = 10 * SECOND;

/** What the person sees: the server's rows under their own unsent edits. */
export function collectionOf({ rows, queue }: Replica): Collection {
  const collection = new Map<string, number>();
  for (const [stickerId, { copies }] of rows) collection.set(stickerId, copies);
  for (const { stickerId, copies } of queue) collection.set(stickerId, copies);
  return collection;
}

/**
 * The corrected time, and above every stamp held. An answered edit counts by the stamp that the
 * server gave its row, so a clock that once ran ahead does not go on winning after it is put right.
 */
export function nextStamp({ rows, queue, offset }: Replica, deviceNow: number): number {
  let stamp = Math.max(1, deviceNow + offset);
  for (const held of [...rows.values(), ...queue]) stamp = Math.max(stamp, held.stamp + 1);
  return stamp;
}

export function editsFor(
  replica: Replica,
  changes: readonly CopiesChange[],
  deviceNow: number,
  newId: () => string,
): QueuedEdit[] {
  const stamp = nextStamp(replica, deviceNow);
  return changes.map(({ stickerId, after }) => ({ id: newId(), stickerId, copies: after, stamp }));
}

/** Only each sticker's latest edit is kept, so a month offline queues no more than one album. */
export function enqueue(replica: Replica, edits: readonly QueuedEdit[]): Replica {
  const inOrder = [...replica.queue, ...edits].sort((a, b) => a.stamp - b.stamp);
  const latest = new Map(inOrder.map((edit) => [edit.stickerId, edit]));
  return { ...replica, queue: inOrder.filter((edit) => latest.get(edit.stickerId) === edit) };
}

export function syncRequestOf({ queue, version }: Replica): Required<SyncRequest> {
  return { edits: queue.slice(0, SIZE_LIMITS.syncEdits), since: version };
}

/** An edit that did not take, and whose count differs from the one that stands. */
export interface Setback {
  stickerId: string;
  outcome: Exclude<EditOutcome, 'applied'>;
}

/** By the device's clock. */
export interface RoundTrip {
  sentAt: number;
  receivedAt: number;
}

export function mergeReply(
  replica: Replica,
  reply: SyncReply,
  { sentAt, receivedAt }: RoundTrip,
): { replica: Replica; setbacks: Setback[] } {
  const rows = new Map(reply.reset ? [] : replica.rows);
  for (const { stickerId, copies, stamp } of reply.items) {
    if (stamp > (rows.get(stickerId)?.stamp ?? 0)) rows.set(stickerId, { copies, stamp });
  }

  const outcomes = new Map(reply.results.map(({ id, outcome }) => [id, outcome]));
  const setbacks = replica.queue.flatMap(({ id, stickerId, copies }): Setback[] => {
    const outcome = outcomes.get(id);
    const stands = copies === (rows.get(stickerId)?.copies ?? 0);
    return !outcome || outcome === 'applied' || stands ? [] : [{ stickerId, outcome }];
  });

  // Measured against the moment of receipt, the corrected time is never ahead of the server's.
  const prompt = receivedAt >= sentAt && receivedAt - sentAt <= SLOWEST_CLOCK_READING_MS;
  return {
    replica: {
      rows,
      version: reply.reset ? reply.version : Math.max(replica.version, reply.version),
      offset: prompt ? reply.serverTime - receivedAt : replica.offset,
      queue: replica.queue.filter(({ id }) => !outcomes.has(id)),
    },
    setbacks,
  };
}
