import { expect, test } from 'vitest';
import { startAlbum, stickerId } from '../../testing/albums';
import { makePro } from '../../testing/plans';
import { signUp } from '../../testing/people';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';

const server = useServer();
const ids = (...numbers) => numbers.map((number) => stickerId(number));

async function neighbours(...albums) {
  const zoneId = await newTown(server)();
  const people = [];
  for (const copies of albums) {
    const person = await signUp(server, { zoneId });
    const { id } = await startAlbum(person, copies);
    people.push({ ...person, planner: `/planner?albumId=${id}` });
  }
  return people;
}

async function agree(from, to, give, receive) {
  const chat = await from.ok.post('/chats', { userId: to.id });
  const offer = await from.ok.post(`/chats/${chat.id}/offers`, { give, receive });
  return to.ok.post(`/offers/${offer.id}/accept`);
}

test('a free plan has two partners, and PRO has more', async () => {
  const [me, ana] = await neighbours(
    { 'MEX 1': 4, 'MEX 2': 2 },
    { 'ARG 1': 2, 'ARG 2': 2 },
    { 'ARG 1': 2, 'BRA 1': 2, 'MEX 2': 1 },
    { 'COL 1': 2 },
  );
  const { swaps } = await me.ok.get(me.planner);
  expect(swaps).toHaveLength(2);
  expect(swaps[0]).toMatchObject({
    userId: ana.id,
    distanceKm: 1,
    give: ids('MEX 1', 'MEX 2'),
    receive: ids('ARG 1', 'ARG 2'),
  });
  expect(await me.get(`${me.planner}&partners=3`)).toMatchObject({
    status: 402,
    body: { error: { limit: 'plannerPartners' } },
  });

  await makePro(server, me);
  const received = (await me.ok.get(`${me.planner}&partners=5`)).swaps.flatMap(
    ({ receive }) => receive,
  );
  expect(received.sort()).toEqual(ids('ARG 1', 'ARG 2', 'BRA 1', 'COL 1').sort());
  expect((await me.get(`${me.planner}&partners=6`)).status).toBe(400);
  expect((await ana.get(me.planner)).status).toBe(404);
});

test('a plan leaves out what either side has promised or reserved, and blocked people', async () => {
  const [me, ana, beto] = await neighbours(
    { 'MEX 2': 2, 'MEX 3': 2, 'MEX 4': 2 },
    { 'ARG 2': 2, 'ARG 3': 3 },
    {},
  );
  await agree(me, beto, ids('MEX 2'), []);
  const offer = await agree(ana, beto, ids('ARG 2', 'ARG 3'), []);
  expect((await me.ok.get(me.planner)).swaps).toMatchObject([
    { give: ids('MEX 3'), receive: ids('ARG 3') },
  ]);

  await makePro(server, ana);
  await ana.ok.post(`/offers/${offer.id}/reserve`, {
    meetAt: new Date(server.clock.now().getTime() + 3_600_000).toISOString(),
  });
  expect((await me.ok.get(me.planner)).swaps).toEqual([]);

  await ana.ok.post(`/offers/${offer.id}/cancel`);
  expect((await me.ok.get(me.planner)).swaps).toHaveLength(1);
  await ana.ok.post('/blocks', { userId: me.id });
  expect((await me.ok.get(me.planner)).swaps).toEqual([]);
});
