import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { LIGA_MX } from '@sticker-trade/core/catalogs/starters';
import { after, DAY } from '@sticker-trade/core/limits/durations';
import { startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { publish } from '../../testing/photos';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';
import { users } from '../accounts/schema';
import { blocks } from '../blocks/schema';
import { entitlements } from '../billing/schema';
import { reputations } from '../ratings/schema';

const server = useServer();
const spares = (...numbers: number[]) => Object.fromEntries(numbers.map((n) => [`MEX ${n}`, 2]));

function town() {
  const zone = newTown(server);
  return async (copies = spares(1), { km = 0, ...profile } = {}) => {
    const person = await signUp(server, { zoneId: await zone(km), ...profile });
    await startAlbum(person, copies);
    return person;
  };
}
const idsFor = async (person, query = '') =>
  (await person.ok.get(`/matches?${query}`)).matches.map(({ userId }) => userId);

test('a match counts both directions, hides a score of 0, and shows no email or position', async () => {
  const collector = town();
  const me = await collector({ ...spares(1, 2), 'MEX 3': 1 });
  const ana = await collector({ ...spares(3, 4), 'MEX 9': 1 }, { km: 2.2, displayName: 'Ana' });
  await collector({ 'MEX 1': 1, 'MEX 2': 1, 'MEX 3': 5 });

  const { matches } = await me.ok.get('/matches?radiusKm=&sort=');
  expect(matches).toMatchObject([
    { userId: ana.id, displayName: 'Ana', distanceKm: 3, theyHave: 1, theyNeed: 2, score: 3 },
  ]);
  const detail = await me.ok.get(`/collectors/${ana.id}`);
  expect(detail.albums).toEqual([
    {
      catalogId: 'national-teams',
      theyHave: [stickerId('MEX 4')],
      theyNeed: [stickerId('MEX 1'), stickerId('MEX 2')],
    },
  ]);
  expect(JSON.stringify([matches, detail])).not.toMatch(/@|lat"|lng"/i);
});

test('Best swap puts an even swap above a bigger one-sided one, and people who are away come last', async () => {
  const collector = town();
  const me = await collector(spares(1, 2, 3, 4));
  const beginner = await collector({});
  const even = await collector({ ...spares(5), 'MEX 1': 1, 'MEX 2': 1, 'MEX 3': 1 });
  const away = await collector(spares(5, 6, 7, 8));
  const lastSeenAt = after(server.clock.now(), -30 * DAY);
  await server.context.db.update(users).set({ lastSeenAt }).where(eq(users.id, away.id));

  expect(await idsFor(me)).toEqual([even.id, beginner.id, away.id]);
  expect(await idsFor(me, 'sort=score')).toEqual([beginner.id, even.id, away.id]);
});

test("only the searcher's radius counts, clamped to their plan", async () => {
  const collector = town();
  const free = await collector(spares(1));
  const edge = await collector(spares(2), { km: 4.999 });
  const pro = await collector(spares(3), { km: 8, pro: true });
  await collector(spares(4), { km: 58.1 });

  expect(await free.ok.get('/matches?radiusKm=50')).toMatchObject({
    radiusKm: 5,
    matches: [{ userId: edge.id, distanceKm: 5 }],
  });
  expect(await idsFor(pro, 'radiusKm=999')).toEqual([edge.id, free.id]);
  await pro.ok.patch('/me', { radiusKm: 4 });
  expect(await idsFor(pro)).toEqual([edge.id]);
});

test('someone who changes zone is matched in the new one only', async () => {
  const [here, there] = [town(), town()];
  const [stays, moves, waits] = [
    await here(spares(1)),
    await here(spares(2)),
    await there(spares(3)),
  ];
  await moves.ok.patch('/me', { zoneId: waits.zoneId });
  expect([await idsFor(stays), await idsFor(waits)]).toEqual([[], [moves.id]]);
});

test('blocked, suspended and undeclared people neither appear nor can be opened', async () => {
  const collector = town();
  const me = await collector(spares(1));
  const [blocked, blocker, suspended] = [
    await collector({}),
    await collector({}),
    await collector({}),
  ];
  const minor = await collector({}, { adult: false });
  const { db } = server.context;
  const createdAt = server.clock.now();
  await db.insert(blocks).values([
    { blockerId: me.id, blockedId: blocked.id, createdAt },
    { blockerId: blocker.id, blockedId: me.id, createdAt },
  ]);
  await db.update(users).set({ suspendedAt: createdAt }).where(eq(users.id, suspended.id));

  expect(await idsFor(me)).toEqual([]);
  for (const { id } of [blocked, blocker, suspended, minor, me]) {
    expect((await me.get(`/collectors/${id}`)).status).toBe(404);
  }
  expect((await minor.get('/matches')).body.error.code).toBe('adult-required');
});

test('the score sums the catalogs active for both, until one becomes read-only', async () => {
  const collector = town();
  const [me, ana] = [await collector({}, { pro: true }), await collector(spares(1), { pro: true })];
  await startAlbum(me, { '7': 3 }, LIGA_MX);
  await startAlbum(ana, { '8': 2, '9': 2 }, LIGA_MX);
  expect((await me.ok.get('/matches')).matches).toMatchObject([{ theyHave: 3, theyNeed: 1 }]);

  await server.context.db.delete(entitlements).where(eq(entitlements.userId, ana.id));
  expect((await me.ok.get('/matches')).matches).toMatchObject([{ theyHave: 1, theyNeed: 0 }]);
  expect((await ana.ok.get('/matches')).matches).toMatchObject([{ theyHave: 0, theyNeed: 1 }]);
});

test('the filters need PRO, and keep well-rated or verified people', async () => {
  const collector = town();
  const me = await collector(spares(1), { pro: true });
  const [rated, verified] = [await collector({}), await collector({}, { pro: true })];
  const unrated = await collector({});
  await server.context.db.insert(reputations).values([
    { userId: rated.id, starsTotal: 9, ratingCount: 2, completedTrades: 10 },
    { userId: verified.id, starsTotal: 4, ratingCount: 1, completedTrades: 10 },
  ]);

  expect(await idsFor(me, 'minRating=4.5')).toEqual([rated.id]);
  expect(await idsFor(me, 'verifiedOnly=true')).toEqual([verified.id]);
  expect(await idsFor(unrated, 'verifiedOnly=false&minRating=0')).toEqual([me.id]);
  for (const filter of ['minRating=4', 'verifiedOnly=true', 'sellersOnly=true']) {
    expect(await unrated.get(`/matches?${filter}`)).toMatchObject({
      status: 402,
      body: { error: { code: 'plan-limit', limit: 'matchFilters' } },
    });
  }
});

test('sellers only keeps those with something on sale', async () => {
  const collector = town();
  const me = await collector({}, { pro: true });
  const seller = await collector(spares(2), { pro: true });
  await collector(spares(3), { pro: true });
  await publish(seller, 'MEX 2');
  expect(await idsFor(me, 'sellersOnly=true')).toEqual([seller.id]);
});

test('a malformed query is refused', async () => {
  const me = await signUp(server);
  for (const query of ['radiusKm=-1', 'radiusKm=x', 'sort=near', 'cursor=1', 'limit=201']) {
    expect((await me.get(`/matches?${query}`)).status).toBe(400);
  }
});
