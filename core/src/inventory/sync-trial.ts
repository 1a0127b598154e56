/** A trial of syncing that tests run against the pure rule and against the real server alike. */
import fc from 'fast-check';
import { DAY } from '../limits/durations';
import { changesTo, type Collection } from './copies';
import {
  collectionOf,
  editsFor,
  EMPTY_REPLICA,
  enqueue,
  mergeReply,
  syncRequestOf,
  type Replica,
} from './replica';
import type { SyncReply, SyncRequest } from './wire';

export interface TrialServer {
  /** At least three. */
  stickerIds: readonly string[];
  now: () => number;
  wait: (ms: number) => void;
  sync: (request: Required<SyncRequest>) => Promise<SyncReply>;
  /** Changes a row on the server's side, as a completed trade does. */
  trade: (stickerId: string, copies: number) => Promise<void>;
}

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    'tap',
    'tap',
    'send',
    'send',
    'deliver',
    'deliver',
    'reply',
    'trade',
    'skew',
  ),
  device: fc.nat(1),
  /** Which sticker, or which of the requests or replies in the air. None is ever taken away. */
  pick: fc.nat(20),
  copies: fc.nat(4),
  wait: fc.constantFrom(0, 0, 1, 700),
  skew: fc.constantFrom(0, 5, -5, 400 * DAY, -400 * DAY),
});
export type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;
export const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' });

interface Device {
  replica: Replica;
  skew: number;
  requests: { request: Required<SyncRequest>; sentAt: number }[];
  replies: { reply: SyncReply; sentAt: number }[];
}

function newDevice(): Device {
  return { replica: EMPTY_REPLICA, skew: 0, requests: [], replies: [] };
}

function pickFrom<T>(items: readonly T[], pick: number): T | undefined {
  return items[pick % items.length];
}

/** Plays the steps, lets the network heal, and gives what two devices and a fresh one then show. */
export async function runTrial(
  server: TrialServer,
  steps: readonly Step[],
  newId: () => string,
): Promise<{ shown: Collection[]; unsent: number }> {
  const [first, second, fresh] = [newDevice(), newDevice(), newDevice()];
  const clockOf = (device: Device): number => server.now() + device.skew;
  const receive = (device: Device, reply: SyncReply, sentAt: number): void => {
    const trip = { sentAt, receivedAt: clockOf(device) };
    device.replica = mergeReply(device.replica, reply, trip).replica;
  };

  for (const { kind, pick, copies, ...step } of steps) {
    server.wait(step.wait);
    const device = step.device === 0 ? first : second;
    const stickerId = pickFrom(server.stickerIds.slice(0, 3), pick) ?? '';
    const sent = pickFrom(device.requests, pick);
    const answer = pickFrom(device.replies, pick);
    if (kind === 'tap') {
      const changes = changesTo(collectionOf(device.replica), [[stickerId, copies]]);
      const edits = editsFor(device.replica, changes, clockOf(device), newId);
      device.replica = enqueue(device.replica, edits);
    } else if (kind === 'send') {
      device.requests.push({ request: syncRequestOf(device.replica), sentAt: clockOf(device) });
    } else if (kind === 'deliver' && sent) {
      device.replies.push({ reply: await server.sync(sent.request), sentAt: sent.sentAt });
    } else if (kind === 'reply' && answer) receive(device, answer.reply, answer.sentAt);
    else if (kind === 'trade') await server.trade(stickerId, copies);
    else if (kind === 'skew') device.skew = step.skew;
  }

  for (const device of [first, second, first, fresh]) {
    receive(device, await server.sync(syncRequestOf(device.replica)), clockOf(device));
  }
  return {
    shown: [first, second, fresh].map(({ replica }) => collectionOf(replica)),
    unsent: first.replica.queue.length + second.replica.queue.length,
  };
}
