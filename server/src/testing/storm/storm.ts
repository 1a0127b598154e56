import { isDeepStrictEqual } from 'node:util';
import pg from 'pg';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import { seeded, type Random } from '../../features/demo/packets';
import { startAlbum } from '../albums';
import { createClient } from '../client';
import type { ServerProcess } from '../process';
import { readAudit, startAudit } from './audit';
import { checkHistories, checkRecounts, checkWrites, type Acknowledged } from './final-checks';
import { Fleet } from './fleet';
import { checkCopies, checkHolds, checkSlots, completions } from './history-checks';
import {
  nextOperation,
  pick,
  STICKERS,
  type Member,
  type Operation,
  type World,
} from './operations';

const MEMBERS = 6;
const AT_ONCE = 8;
const REMEMBERED_OFFERS = 40;
const LAPSE_EVERY = 100;

interface Storm {
  databaseUrl: string;
  operations: number;
  /** A server is killed once in this many operations, and connections are dropped as often. */
  faultEvery: number;
  seed: number;
}

export interface StormReport {
  problems: string[];
  /** Successful operations by kind. */
  succeeded: Record<string, number>;
  trades: number;
  faults: Fleet['faults'];
}

async function join(server: ServerProcess, index: number): Promise<Member> {
  const { token, userId } = await server.signIn(`storm${index}@example.test`);
  const client = createClient(server.url, token);
  await client.ok.patch('/me', {
    displayName: `Storm ${index}`,
    adult: true,
    zoneId: 'centro-guadalajara-jalisco-mexico',
  });
  const { id: albumId } = await startAlbum(client);
  const edits = STICKERS.map((stickerId) => ({ stickerId, copies: 3, stamp: 1 }));
  await client.ok.post(`/albums/${albumId}/inventory`, { edits });
  return { userId, token, albumId, buysPro: index % 2 === 0 };
}

/** One request in five goes to both servers at once, as a retry that overtakes its original does. */
async function perform(
  fleet: Fleet,
  world: World,
  operation: Operation,
  random: Random,
): Promise<Acknowledged | undefined> {
  const servers = random() < 0.2 ? [0, 1] : [Math.floor(2 * random())];
  const [reply, twin = reply] = await Promise.all(
    servers.map((first) => fleet.send(operation, first)),
  );
  // A rate limit is no final answer: the twin may have come after it was lifted.
  const answers = [reply, twin].filter((answer) => answer?.status !== 429);
  if (answers.length === 2 && !isDeepStrictEqual(reply?.body, twin?.body))
    fleet.problems.push(`Two answers to ${operation.path}`);
  if (answers[0]?.status !== 200) return undefined;

  const body = answers[0].body as TradeOffer;
  if (operation.kind === 'chat' && operation.partner)
    world.chats.set(body.id, [operation.member, operation.partner]);
  if ('give' in body) world.offers.set(body.id, body);
  const [oldest = ''] = world.offers.keys();
  if (world.offers.size > REMEMBERED_OFFERS) world.offers.delete(oldest);
  return { ...operation, reply: { id: body.id, status: body.status } };
}

/** Ends someone's PRO, and lifts the rate limits, which would otherwise calm the storm. */
async function lapse(admin: pg.Client, member: Member | undefined): Promise<void> {
  await admin.query(
    'update entitlements set expires_at = greatest(started_at, now()) where user_id = $1 and expires_at > now()',
    [member?.userId],
  );
  await admin.query(
    'delete from rate_windows where id in (select id from rate_windows for update skip locked)',
  );
}

/** Random trading on two server processes, under faults, and then every invariant. */
export async function runStorm({
  databaseUrl,
  operations,
  faultEvery,
  seed,
}: Storm): Promise<StormReport> {
  const fleet = await Fleet.start({ DATABASE_URL: databaseUrl });
  const admin = new pg.Client(databaseUrl);
  try {
    await admin.connect();
    const world: World = { members: [], chats: new Map(), offers: new Map() };
    for (let index = 0; index < MEMBERS; index++)
      world.members.push(await join(fleet.servers[0] as ServerProcess, index));
    await startAudit(admin);

    const random = seeded(seed);
    const done: Acknowledged[] = [];
    let issued = 0;
    async function trade(): Promise<void> {
      while (issued < operations) {
        const operation = nextOperation(world, random, `operation-${issued}`);
        if (!operation) continue;
        const turn = ++issued;
        const performed = perform(fleet, world, operation, random);
        if (turn % LAPSE_EVERY === 0) await lapse(admin, pick(world.members, random));
        if (turn % faultEvery === Math.floor(faultEvery / 3)) await fleet.dropConnections(admin);
        if (turn % faultEvery === Math.floor((2 * faultEvery) / 3)) await fleet.killOne();
        const acknowledged = await performed;
        if (acknowledged) done.push(acknowledged);
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, trade));

    const audit = await readAudit(admin);
    const problems = [checkCopies, checkHolds, checkSlots].flatMap((check) => [
      ...check(audit, world.members),
    ]);
    for (const check of [
      checkRecounts(admin),
      checkWrites(admin, audit, done),
      checkHistories(admin, fleet, world),
    ]) {
      for await (const problem of check) problems.push(problem);
    }
    const succeeded: Record<string, number> = {};
    for (const { kind } of done) succeeded[kind] = (succeeded[kind] ?? 0) + 1;
    return {
      problems: [...problems, ...fleet.problems],
      succeeded,
      trades: completions(audit).length,
      faults: fleet.faults,
    };
  } finally {
    await Promise.all([fleet.stop(), admin.end()]);
  }
}
