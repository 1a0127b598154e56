import { beforeEach, expect, test } from 'vitest';
import { LIGA_MX, NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { DAY, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { createWorker } from '../../platform/jobs/worker';
import { addCrowd, startAlbum, stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { makePro } from '../../testing/plans';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';
import { blocks } from '../blocks/schema';
import { announceDuplicates } from './new-duplicates';

const server = useServer();
let town;
beforeEach(() => {
  town = newTown(server);
  server.clock.set(`${server.clock.now().getUTCFullYear() + 1}-03-10T12:00:00Z`);
});

async function collector(km, profile = {}, copies = {}) {
  const person = await signUp(server, { zoneId: await town(km), ...profile });
  return { ...person, album: await startAlbum(person, copies) };
}
async function pass(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}
async function addSpares(person, ...numbers) {
  await person.album.set(Object.fromEntries(numbers.map((number) => [number, 2])));
  await pass(15 * SECOND);
}
const inbox = (person) => person.ok.get('/alerts');
const titles = async (person) => (await inbox(person)).alerts.map(({ title }) => title);
const block = (blocker, blocked) =>
  server.context.db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now() });

test('importing 300 duplicates alerts a PRO once, a free neighbour once a month, and nobody else', async () => {
  const ana = await collector(0, { displayName: 'Ana' });
  const [pro, free] = [await collector(50, { pro: true }), await collector(5)];
  const silent = [
    await collector(1, { pro: true }),
    await collector(1, { pro: true }),
    await collector(5.1),
    await collector(50.1, { pro: true }),
    await collector(11, { pro: true, radiusKm: 10 }),
    await collector(8, { radiusKm: 50 }),
    await collector(1, { alertsEnabled: false }),
    ana,
  ];
  await block(ana, silent[0]);
  await block(silent[1], ana);
  const numbers = NATIONAL_TEAMS.stickers.slice(100, 400).map(({ number }) => number);

  await addSpares(ana, ...numbers);

  expect((await inbox(pro)).alerts).toMatchObject([
    {
      title: `${numbers[0]} and 299 more are nearby`,
      body: 'Ana (≤ 50 km) has 300 new duplicates that you are missing.',
      data: { type: 'nearby', stickerId: stickerId(numbers[0]) },
    },
  ]);
  await server.context.db.delete(blocks);
  for (const person of silent) expect(await titles(person)).toEqual([]);

  await addSpares(ana, 'MEX 1');
  expect(await inbox(pro)).toMatchObject({ unread: 2, capped: false });
  expect(await inbox(free)).toMatchObject({ unread: 1, capped: true });

  await pass(22 * DAY);
  expect((await inbox(free)).capped).toBe(false);
  await addSpares(ana, 'MEX 2');
  expect(await inbox(free)).toMatchObject({ unread: 2, capped: true });
});

test('tapping through the cycle, or adding to a spare, alerts nobody', async () => {
  const ana = await collector(0, {}, { 'MEX 2': 2 });
  await pass(15 * SECOND);
  const beto = await collector(1, { pro: true });
  for (const copies of [1, 2, 0]) {
    await ana.album.set({ 'MEX 1': copies });
    await pass(14 * SECOND);
  }
  await ana.album.set({ 'MEX 2': 3 });
  await pass(MINUTE);
  expect(await titles(beto)).toEqual([]);
});

test("duplicates added without a pause make one alert of what the reader lacks, in the reader's language", async () => {
  const ana = await collector(0);
  const beto = await collector(1, { language: 'es' }, { 'MEX 1': 1 });
  const complete = await collector(1, {}, { 'MEX 1': 1, 'MEX 2': 1, 'MEX 3': 1 });
  for (const number of ['MEX 1', 'MEX 2', 'MEX 3']) {
    await ana.album.set({ [number]: 2 });
    await pass(15 * SECOND - 1);
    expect(await titles(beto)).toEqual([]);
  }
  await pass(1);
  expect(await titles(beto)).toEqual(['MEX 2 y 1 más están cerca']);
  expect(await inbox(complete)).toMatchObject({ alerts: [], capped: false });
});

test('a sticker alerts once a UTC day, and the phone buzzes once in 15 minutes', async () => {
  const [ana, caro, beto] = [
    await collector(0),
    await collector(0),
    await collector(1, { pro: true }),
  ];
  await addSpares(ana, 'MEX 1');
  await addSpares(caro, 'MEX 1', 'MEX 2');
  await pass(14.5 * MINUTE);
  await addSpares(caro, 'MEX 3');
  await addSpares(ana, 'MEX 2');
  await ana.album.set({ 'MEX 1': 1 });
  await pass(DAY / 2);
  await addSpares(ana, 'MEX 1');

  expect((await inbox(beto)).alerts.map(({ title, buzz }) => [title, buzz]).reverse()).toEqual([
    ['MEX 1 is nearby', true],
    ['MEX 2 is nearby', false],
    ['MEX 3 is nearby', true],
    ['MEX 1 is nearby', true],
  ]);
});

test('duplicates that commit out of the order of their times are still announced', async () => {
  const [ana, beto] = [await collector(0), await collector(1)];
  await ana.album.set({ 'MEX 1': 2 });
  server.clock.advance(-5);
  await addSpares(ana, 'MEX 2');
  await pass(5);
  expect(await titles(beto)).toEqual(['MEX 1 and 1 more are nearby']);
});

test('several albums make one alert, and a read-only one neither alerts nor is alerted', async () => {
  const people = [];
  for (let count = 0; count < 3; count += 1) {
    const person = await collector(0, { pro: true });
    people.push({ ...person, liga: await startAlbum(person, {}, LIGA_MX) });
  }
  const [ana, beto, lapsed] = people;
  await makePro(server, lapsed, 1);
  server.clock.advance(DAY - SECOND);
  await lapsed.liga.set({ 9: 2 });
  await ana.liga.set({ 7: 2 });
  await addSpares(ana, 'MEX 1');
  expect(await titles(beto)).toEqual([expect.stringContaining('and 1 more')]);
  expect(await titles(lapsed)).toEqual(['MEX 1 is nearby']);
});

test('an alert is kept for 60 days', async () => {
  const [ana, beto] = [await collector(0), await collector(1)];
  await addSpares(ana, 'MEX 1');
  await pass(60 * DAY);
  expect(await titles(beto)).toHaveLength(1);
  await pass(DAY);
  expect(await titles(beto)).toEqual([]);
});

test('announcements that run together spend a free alert once', async () => {
  const [ana, caro, beto] = [await collector(0), await collector(0), await collector(1)];
  await ana.album.set({ 'MEX 1': 2 });
  await caro.album.set({ 'MEX 2': 2 });
  server.clock.advance(15 * SECOND);
  const otherProcess = await createWorker(server.context, [announceDuplicates]);
  await Promise.all([server.runJobs(), otherProcess.drain()]);
  expect(await titles(beto)).toHaveLength(1);
});

test('someone without the age declaration neither alerts nor is alerted', async () => {
  const [child, beto] = [await collector(0, { adult: false }), await collector(1)];
  await addSpares(child, 'MEX 1');
  await addSpares(beto, 'MEX 2');
  expect((await child.get('/alerts')).status).toBe(403);
  await child.ok.patch('/me', { adult: true });
  expect([await titles(child), await titles(beto)]).toEqual([[], []]);
});

test('the list is paged and marked read, and a block hides earlier alerts', async () => {
  const [ana, beto] = [await collector(0), await collector(1, { pro: true })];
  for (const { number } of NATIONAL_TEAMS.stickers.slice(0, 51)) await addSpares(ana, number);
  const first = await inbox(beto);
  const second = await beto.ok.get(`/alerts?before=${first.next}`);
  expect([first.alerts.length, second.alerts.length, second.next]).toEqual([50, 1, null]);

  await beto.ok.post('/alerts/read', { upTo: first.alerts[1].id });
  expect((await inbox(beto)).unread).toBe(1);
  await block(beto, ana);
  expect(await inbox(beto)).toMatchObject({ alerts: [], unread: 0 });
});

test('the holders of a sticker are those in range with a spare, nearest first', async () => {
  const me = await collector(0, {}, { 'MEX 1': 2 });
  const [far, near, blocked] = [
    await collector(4, {}, { 'MEX 1': 2 }),
    await collector(2, {}, { 'MEX 1': 5 }),
    await collector(1, {}, { 'MEX 1': 2 }),
  ];
  await collector(1, {}, { 'MEX 1': 1, 'MEX 2': 2 });
  await collector(8, {}, { 'MEX 1': 2 });
  await block(blocked, me);
  expect(await me.ok.get(`/stickers/${stickerId('MEX 1')}/holders`)).toMatchObject({
    sticker: { number: 'MEX 1' },
    holders: [
      { userId: near.id, distanceKm: 2 },
      { userId: far.id, distanceKm: 4 },
    ],
    next: null,
  });
  expect((await me.get('/stickers/nothing/holders')).status).toBe(404);
});

test('pages of holders give each once, across zones at the same distance', async () => {
  const me = await collector(0);
  for (const km of [3, 2, 2]) await addCrowd(server, await town(km), 25);
  const path = `/stickers/${stickerId('00')}/holders?offset=`;
  const pages = await Promise.all([0, 30, 60].map((offset) => me.ok.get(path + offset)));
  const holders = pages.flatMap((page) => page.holders);
  expect(pages.map(({ next }) => next)).toEqual([30, 60, null]);
  expect(new Set(holders.map(({ userId }) => userId)).size).toBe(75);
  expect(holders.map(({ distanceKm }) => distanceKm).join('')).toMatch(/^2{50}3{25}$/);
});
