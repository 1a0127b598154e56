import { expect, test } from 'vitest';
import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { addCrowd, startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { signUpTrader, trade } from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';

const server = useServer();
const statsOf = (person, album) => person.ok.get(`/albums/${album.id}/stats`);

const collector = (zoneId, copies, profile = {}) =>
  signUpTrader(server, { zoneId, copies, ...profile });
const give = (from, to, number) => trade(from, to, { give: [number], receive: [] });

test('statistics are for PRO, and for the album’s owner', async () => {
  const [free, pro] = [await signUp(server), await signUp(server, { pro: true })];
  const path = `/albums/${(await startAlbum(free)).id}/stats`;
  expect(await free.get(path)).toMatchObject({ status: 402, body: { error: { limit: 'stats' } } });
  expect((await pro.get(path)).status).toBe(404);
});

test('only stickers that trades made new save packets, and a blocked partner is not named', async () => {
  const zoneId = await newTown(server)();
  const allButTwo = NATIONAL_TEAMS.stickers.slice(2).map(({ number }) => [number, 1]);
  const me = await collector(zoneId, Object.fromEntries(allButTwo), { pro: true });
  const often = await collector(zoneId, { '00': 2, 'MEX 1': 2 }, { displayName: 'Often' });
  const once = await collector(zoneId, { 'MEX 2': 2 }, { displayName: 'Once' });
  await give(once, me, 'MEX 2');
  await give(often, me, '00');
  await give(often, me, 'MEX 1');

  const stats = await statsOf(me, me.album);
  expect(stats.packets).toEqual({ size: 7, expected: 140, gained: 1, saved: 70 });
  expect(stats.sections[0]).toEqual({ code: 'FWC', owned: 8, total: 9 });
  expect(stats.tradesByMonth.at(-1)).toEqual({ month: '2026-07', trades: 3 });
  expect(stats.topPartners).toMatchObject([
    { collector: { displayName: 'Often' }, trades: 2 },
    { collector: { displayName: 'Once' }, trades: 1 },
  ]);
  await often.ok.post('/blocks', { userId: me.id });
  expect((await statsOf(me, me.album)).topPartners).toMatchObject([{ trades: 1 }]);
});

test('scarcity counts the visible collectors in range, scarcest first', async () => {
  const town = newTown(server);
  const here = await town();
  const me = await collector(here, { 'MEX 1': 2, 'MEX 2': 2 }, { pro: true });
  await collector(here, { 'MEX 1': 2, 'FWC 19': 2 });
  await collector(await town(30), { 'MEX 2': 1, 'FWC 19': 3 });
  await collector(await town(60), { 'MEX 2': 2 });
  const child = await collector(here, { 'MEX 2': 2 }, { adult: false, pro: true });

  const { scarcity } = await statsOf(me, me.album);
  expect(scarcity).toMatchObject({ radiusKm: 50, collectors: 2 });
  expect(scarcity.spares).toEqual([
    { stickerId: stickerId('MEX 2'), holders: 0, seekers: 1 },
    { stickerId: stickerId('MEX 1'), holders: 1, seekers: 1 },
  ]);
  expect(scarcity.missing).toHaveLength(978);
  expect(scarcity.missing.at(-1)).toEqual({
    stickerId: stickerId('FWC 19'),
    holders: 2,
    seekers: 0,
  });
  expect((await statsOf(child, child.album)).scarcity.collectors).toBe(0);
});

test('in a crowd, scarcity counts the nearest thousand and says how far they reach', async () => {
  const town = newTown(server);
  const me = await collector(await town(), {}, { pro: true });
  for (const km of [20, 2, 7]) await addCrowd(server, await town(km), 600);
  const { scarcity } = await statsOf(me, me.album);
  expect(scarcity).toMatchObject({ radiusKm: 7, collectors: 1000 });
  expect(scarcity.missing.at(-1)).toEqual({
    stickerId: stickerId('00'),
    holders: 1000,
    seekers: 0,
  });
});
