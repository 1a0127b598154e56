import { expect, test } from 'vitest';
import { CHAMPIONS_LEAGUE, LIGA_MX } from '@sticker-trade/core/catalogs/starters';
import { after, DAY, HOUR, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { startAlbum, stickerId } from '../../testing/albums';
import { publish, upload } from '../../testing/photos';
import { makePro } from '../../testing/plans';
import { agree, requestChat, signUpTrader } from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';

const server = useServer();

async function collector(pro) {
  const town = newTown(server);
  const me = await signUpTrader(server, {
    zoneId: await town(),
    pro,
    copies: { 'MEX 1': 2, 'MEX 2': 2 },
  });
  const neighbour = async (km = 1, copies: Record<string, number> = { 'ARG 1': 2 }) =>
    signUpTrader(server, { zoneId: await town(km), copies });
  return { ...me, neighbour };
}

/** Each limit, with how many uses the free plan has left and the request that makes the next use. */
const GATES = [
  ['scansPerMonth', 10, (me) => me.post('/scan', { albumId: me.album.id })],
  ['openChats', 2, async (me) => me.post('/chats', { userId: (await me.neighbour()).id })],
  ['activeAlbums', 0, (me) => me.post('/albums', { catalogId: LIGA_MX.id })],
  ['radiusKm', 0, async (me) => me.post('/chats', { userId: (await me.neighbour(5.1)).id })],
  ['plannerPartners', 0, (me) => me.get(`/planner?albumId=${me.album.id}&partners=3`)],
  ['stats', 0, (me) => me.get(`/albums/${me.album.id}/stats`)],
  ['virtualAlbum', 0, (me) => me.get(`/albums/${me.album.id}/photos`)],
  ['matchFilters', 0, (me) => me.get('/matches?minRating=4')],
  ['matchFilters', 0, (me) => me.get('/matches?verifiedOnly=true')],
  ['matchFilters', 0, (me) => me.get('/matches?sellersOnly=true')],
  [
    'listings',
    0,
    async (me) =>
      me.post('/listings', {
        stickerId: stickerId('MEX 1'),
        mediaId: (await upload(me)).id,
        priceText: '25',
        currency: 'MXN',
      }),
  ],
  [
    'reservations',
    0,
    async (me) => {
      const { id } = await agree(me, await me.neighbour(), { give: ['MEX 1'] });
      return me.post(`/offers/${id}/reserve`, { meetAt: after(server.clock.now(), HOUR) });
    },
  ],
] as const;

test.each(GATES)(
  '%s allows %i more when free, refuses the next, and gives way to PRO',
  async (limit, left, use) => {
    const me = await collector(false);
    for (let used = 0; used < left; used += 1) expect((await use(me)).status).toBe(200);
    expect(await use(me)).toMatchObject({
      status: 402,
      body: { error: { code: 'plan-limit', limit } },
    });

    await me.ok.post('/billing/purchase', { planId: 'pro-monthly' });
    expect((await use(me)).status).toBe(200);
  },
);

test.each([
  ['free', 5],
  ['pro', 50],
])('the %s radius reaches %i km and no farther, whatever is asked', async (plan, km) => {
  const me = await collector(plan === 'pro');
  const inside = await me.neighbour(km);
  await me.neighbour(km + 0.1);
  const { matches } = await me.ok.get('/matches?radiusKm=500');
  expect(matches).toMatchObject([{ userId: inside.id, distanceKm: km }]);
});

test.each([
  ['free', 1],
  ['pro', 2],
])('of two nearby alerts in a month, the %s plan gets %i', async (plan, count) => {
  const me = await collector(plan === 'pro');
  for (const number of ['ARG 1', 'ARG 2']) {
    await me.neighbour(1, { [number]: 2 });
    server.clock.advance(15 * SECOND);
    await server.runJobs();
  }
  expect((await me.ok.get('/alerts')).alerts).toHaveLength(count);
});

test('when PRO lapses, chats, albums and listings follow with no job, and a new PRO finds the albums whole', async () => {
  const me = await collector(true);
  const buyer = await me.neighbour();
  const [liga, champions] = [LIGA_MX, CHAMPIONS_LEAGUE].map(({ stickers }) => stickers[0]);
  const extra = [
    await startAlbum(me, { [liga.number]: 3 }, LIGA_MX),
    await startAlbum(me, { [champions.number]: 2 }, CHAMPIONS_LEAGUE),
  ];
  const ligaFan = await me.neighbour(1, { 'MEX 1': 1, 'MEX 2': 1 });
  await makePro(server, ligaFan, 90);
  await startAlbum(ligaFan, {}, LIGA_MX);
  const chats = [];
  for (let count = 0; count < 5; count += 1)
    chats.push(await requestChat(me, await me.neighbour()));
  await publish(me, 'MEX 1');
  await publish(me, 'MEX 2');

  const say = async (id) => (await me.post(`/chats/${id}/messages`, { body: 'Hello' })).status;
  const onSale = async () => (await buyer.ok.get('/listings')).listings.length;
  const matchesLiga = async () =>
    (await ligaFan.ok.get('/matches')).matches.some(({ userId }) => userId === me.id);
  const edit = (copies, stamp) =>
    me.post(`/albums/${extra[0].id}/inventory`, { edits: [{ stickerId: liga.id, copies, stamp }] });

  server.clock.advance(30 * DAY - 1);
  expect([await onSale(), await matchesLiga(), await say(chats[4])]).toEqual([2, true, 200]);
  server.clock.advance(1);
  const lapse = server.clock.now().getTime();
  expect([await onSale(), await matchesLiga()]).toEqual([0, false]);

  expect(await Promise.all(chats.map(say))).toEqual([200, 200, 402, 402, 402]);
  expect((await me.ok.get(`/chats/${chats[4]}/messages`)).messages).toHaveLength(1);
  await me.ok.post(`/chats/${chats[0]}/close`);
  expect(await Promise.all(chats.slice(1).map(say))).toEqual([200, 200, 402, 402]);

  server.clock.advance(HOUR);
  await me.album.set({ 'MEX 3': 1 });
  await edit(4, lapse - MINUTE);
  await edit(0, lapse + MINUTE);
  expect(await extra[0].copies()).toEqual({ [liga.number]: 4 });
  await me.ok.post(`/albums/${extra[0].id}/keep`);
  expect(await matchesLiga()).toBe(true);

  await me.ok.post('/billing/purchase', { planId: 'pro-monthly' });
  expect(await Promise.all([me.album, ...extra].map((album) => album.copies()))).toEqual([
    { 'MEX 1': 2, 'MEX 2': 2, 'MEX 3': 1 },
    { [liga.number]: 4 },
    { [champions.number]: 2 },
  ]);
  expect([await say(chats[4]), await onSale()]).toEqual([200, 0]);
  await publish(me, 'MEX 1');
  expect(await onSale()).toBe(1);
});
