import { expect, test } from 'vitest';
import { makePro } from '../../testing/plans';
import { agree, step, trade, tradingPair } from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { reputations } from './schema';

const server = useServer();
const SWAP = { give: ['MEX 2'], receive: ['ARG 2'] };

test('each member rates a completed trade once, and is prompted until they do', async () => {
  const { ana, beto } = await tradingPair(server);
  const first = await trade(ana, beto, SWAP);
  const second = await agree(ana, beto, { give: ['MEX 3'] });
  expect((await step(ana, second, 'rating', { stars: 5 })).status).toBe(409);
  for (const person of [ana, beto]) await step(person, second, 'complete');
  for (const body of [
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: 4, comment: 'x'.repeat(201) },
  ]) {
    expect((await step(ana, first, 'rating', body)).status).toBe(400);
  }
  await step(ana, first, 'rating', { stars: 5, comment: 'On time' });
  server.clock.advance(1);
  await step(ana, second, 'rating', { stars: 2 });
  expect((await step(ana, first, 'rating', { stars: 1 })).body.error.code).toBe('already-rated');

  expect(await beto.ok.get('/me')).toMatchObject({
    ratingAvg: 3.5,
    ratingCount: 2,
    completedTrades: 2,
    partnerCount: 1,
  });
  expect((await ana.ok.get(`/chats/${first.chatId}`)).prompt).toBeNull();
  expect(await beto.ok.get(`/chats/${first.chatId}`)).toMatchObject({
    prompt: 'rate',
    offers: [{ ratedBy: [ana.id] }, {}],
  });
  expect((await beto.ok.get(`/collectors/${beto.id}/ratings`)).ratings).toMatchObject([
    { stars: 2 },
    { stars: 5, comment: 'On time', raterName: 'Ana' },
  ]);
});

test('the badge shows exactly while someone is PRO with ten trades', async () => {
  const { ana, beto } = await tradingPair(server, { pro: true });
  await server.context.db
    .insert(reputations)
    .values([ana, beto].map(({ id }) => ({ userId: id, completedTrades: 9 })));
  const badges = async () => [
    (await beto.ok.get(`/collectors/${ana.id}`)).verified,
    (await beto.ok.get('/me')).verified,
  ];
  expect(await badges()).toEqual([false, false]);
  await trade(ana, beto, SWAP);
  expect(await badges()).toEqual([true, false]);
  await makePro(server, ana, 0);
  await makePro(server, beto);
  expect(await badges()).toEqual([false, true]);
});
