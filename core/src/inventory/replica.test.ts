import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../limits/durations';
import { changesTo, sparesOf, statusOf } from './copies';
import {
  collectionOf,
  editsFor,
  EMPTY_REPLICA,
  enqueue,
  mergeReply,
  syncRequestOf,
} from './replica';
import { NO_ROW, settleEdits, stampCap } from './settle-edits';
import { runTrial, stepsArbitrary } from './sync-trial';

let ids = 0;
const newId = () => `edit-${++ids}`;

function memoryServer() {
  const stickerIds = ['a', 'b', 'c'];
  const rows = new Map(stickerIds.map((id) => [id, { ...NO_ROW, version: 0 }]));
  const answered = new Map();
  let now = Date.UTC(2026, 5, 11);
  let version = 0;
  const server = {
    stickerIds,
    rows,
    writableUntil: Infinity,
    now: () => now,
    wait: (ms) => void (now += ms),
    async trade(id, copies) {
      rows.set(id, { copies, stamp: stampCap(rows.get(id), now), version: ++version });
    },
    async sync({ edits, since }) {
      const { writableUntil } = server;
      const settled = settleEdits({ rows, answered, now, writableUntil }, edits);
      for (const [id, row] of settled.written) rows.set(id, { ...row, version: ++version });
      for (const [id, answer] of settled.answers) answered.set(id, answer);
      const items = [...rows]
        .filter(([, row]) => row.version > since)
        .map(([stickerId, { copies, stamp }]) => ({
          ...{ stickerId, copies, stamp, updatedAt: '' },
          ...{ status: statusOf(copies), dupCount: sparesOf(copies) },
        }));
      return { results: settled.results, items, version, reset: false, serverTime: now };
    },
  };
  return server;
}

async function phoneOn(server, skew = 0) {
  const phone = {
    skew,
    replica: EMPTY_REPLICA,
    clock: () => server.now() + phone.skew,
    shows: (id) => collectionOf(phone.replica).get(id) ?? 0,
    tap(id, copies) {
      const changes = changesTo(collectionOf(phone.replica), [[id, copies]]);
      const edits = editsFor(phone.replica, changes, phone.clock(), newId);
      phone.replica = enqueue(phone.replica, edits);
    },
    async sync(replyDelay = 0) {
      const sentAt = phone.clock();
      const reply = await server.sync(syncRequestOf(phone.replica));
      server.wait(replyDelay);
      const merged = mergeReply(phone.replica, reply, { sentAt, receivedAt: phone.clock() });
      phone.replica = merged.replica;
      return merged.setbacks;
    },
  };
  await phone.sync();
  return phone;
}

describe('a clock that misbehaves', () => {
  it('running a year slow does not make a later tap lose', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server, -365 * DAY);
    await server.trade('a', 3);
    server.wait(MINUTE);
    phone.tap('a', 1);
    expect(await phone.sync()).toEqual([]);
    expect(server.rows.get('a').copies).toBe(1);
  });

  it('running a year fast does not let an earlier tap undo a trade', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server, 365 * DAY);
    phone.tap('a', 2);
    server.wait(MINUTE);
    await server.trade('a', 1);
    server.wait(MINUTE);
    expect(await phone.sync()).toEqual([{ stickerId: 'a', outcome: 'lost' }]);
    expect(phone.shows('a')).toBe(1);
  });

  it('jumping back between two taps keeps their order', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server);
    phone.tap('a', 1);
    await phone.sync();
    phone.skew = -HOUR;
    phone.tap('a', 2);
    expect(await phone.sync()).toEqual([]);
    expect(server.rows.get('a').copies).toBe(2);
  });

  it('standing still keeps the order of taps', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server);
    for (const copies of [1, 2, 0, 1]) {
      phone.tap('a', copies);
      await phone.sync();
      expect(server.rows.get('a').copies).toBe(copies);
    }
  });

  it('jumping ahead while offline cannot lock a sticker against other devices', async () => {
    const server = memoryServer();
    const [wild, sane] = [await phoneOn(server), await phoneOn(server)];
    wild.skew = 365 * DAY;
    wild.tap('a', 2);
    await wild.sync();
    expect(server.rows.get('a').stamp).toBe(server.now());
    server.wait(1);
    sane.tap('a', 1);
    expect(await sane.sync()).toEqual([]);
    expect(server.rows.get('a').copies).toBe(1);
  });

  it('having once jumped ahead does not go on beating later trades', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server);
    phone.skew = 365 * DAY;
    phone.tap('a', 2);
    await phone.sync();
    phone.tap('b', 2);
    server.wait(MINUTE);
    await server.trade('b', 1);
    expect(await phone.sync()).toEqual([{ stickerId: 'b', outcome: 'lost' }]);
  });

  it('reset to 1970 still changes a sticker whose row the device has seen', async () => {
    const server = memoryServer();
    await server.trade('a', 3);
    const phone = await phoneOn(server);
    phone.skew = -server.now();
    phone.tap('a', 0);
    expect(await phone.sync()).toEqual([]);
    expect(server.rows.get('a').copies).toBe(0);
  });

  it('stepping back on the server does not stop trades or taps', async () => {
    const server = memoryServer();
    await server.trade('a', 1);
    server.wait(-HOUR);
    await server.trade('a', 2);
    const phone = await phoneOn(server);
    expect(phone.shows('a')).toBe(2);
    phone.tap('a', 0);
    expect(await phone.sync()).toEqual([]);
    expect(server.rows.get('a').copies).toBe(0);
  });

  it('is not measured by a reply that was read after the phone slept', async () => {
    const phone = await phoneOn(memoryServer(), MINUTE);
    await phone.sync(HOUR);
    expect(phone.replica.offset).toBe(-MINUTE);
  });
});

describe('the queue', () => {
  it('keeps one edit per sticker, however often it is tapped', async () => {
    const phone = await phoneOn(memoryServer());
    for (const copies of [1, 2, 0, 1]) phone.tap('a', copies);
    expect(phone.replica.queue.map(({ copies }) => copies)).toEqual([1]);
  });

  it('keeps a tap made while an earlier one was on its way', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server);
    phone.tap('a', 1);
    const syncing = phone.sync();
    phone.tap('a', 2);
    await syncing;
    expect([phone.shows('a'), phone.replica.queue.length]).toEqual([2, 1]);
  });

  it('drops refused edits, says why, and lets the rest through', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server);
    phone.tap('gone', 1);
    phone.tap('a', 1);
    server.writableUntil = server.now() + MINUTE;
    server.wait(HOUR);
    phone.tap('b', 1);
    expect(await phone.sync()).toEqual([
      { stickerId: 'gone', outcome: 'unknown-sticker' },
      { stickerId: 'b', outcome: 'read-only' },
    ]);
    expect(collectionOf(phone.replica)).toEqual(new Map([['a', 1]]));
  });

  it('says nothing when an edit lost to the same count', async () => {
    const server = memoryServer();
    const phone = await phoneOn(server);
    phone.tap('a', 1);
    server.wait(MINUTE);
    await server.trade('a', 1);
    expect(await phone.sync()).toEqual([]);
  });
});

it('two devices converge under any loss, repeat or order of syncs', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const server = memoryServer();
      const { shown, unsent } = await runTrial(server, steps, newId);
      const stored = [...server.rows].filter(([, row]) => row.version > 0);
      const truth = new Map(stored.map(([id, row]) => [id, row.copies]));
      expect({ shown, unsent }).toEqual({ shown: [truth, truth, truth], unsent: 0 });
    }),
    { seed: 2026, numRuns: 500 },
  );
});
