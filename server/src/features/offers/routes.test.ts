import { expect, test } from 'vitest';
import { endAllDealings } from '../../flows/close-chat';
import { stickerId } from '../../testing/albums';
import {
  agree,
  offerBody,
  openChat,
  propose,
  signUpTrader,
  statusOf,
  step,
  trade,
  tradingPair,
} from '../../testing/trades';
import { useServer } from '../../testing/use-server';

const server = useServer();
const SWAP = { give: ['MEX 2'], receive: ['ARG 2'] };

const neighbour = ({ zoneId }, copies = {}) => signUpTrader(server, { zoneId, copies });
const completeBoth = async (offer, ...people) => {
  for (const person of people) await person.ok.post(`/offers/${offer.id}/complete`);
};

test('a trade applies once both have marked it, and only once', async () => {
  const { ana, beto } = await tradingPair(server);
  const offer = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'], receive: ['ARG 2'] });
  await completeBoth(offer, ana, ana);
  expect(await statusOf(ana, offer)).toBe('accepted');
  expect(await ana.album.copies()).toEqual({ 'MEX 2': 2, 'MEX 3': 3 });

  expect((await step(beto, offer, 'complete')).body.status).toBe('completed');
  expect((await step(beto, offer, 'complete')).status).toBe(409);
  expect(await ana.album.copies()).toEqual({ 'MEX 2': 1, 'MEX 3': 2, 'ARG 2': 1 });
  expect(await beto.album.copies()).toEqual({ 'MEX 2': 1, 'MEX 3': 1, 'ARG 2': 1, 'ARG 3': 2 });
  expect(await beto.ok.get('/me')).toMatchObject({ completedTrades: 1, partnerCount: 1 });
});

test('completion neither takes an album copy nor invents a spare', async () => {
  const { ana, beto } = await tradingPair(server);
  await beto.album.set({ 'MEX 3': 1 });
  const offer = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  await ana.album.set({ 'MEX 2': 1 });
  await beto.album.set({ 'MEX 2': 1 });
  await completeBoth(offer, ana, beto);
  expect(await ana.album.copies()).toEqual({ 'MEX 2': 1, 'MEX 3': 2 });
  expect(await beto.album.copies()).toMatchObject({ 'MEX 2': 1, 'MEX 3': 2 });
});

test('only the right member takes each step, and a stranger finds nothing', async () => {
  const { ana, beto } = await tradingPair(server);
  const offer = await propose(ana, beto, SWAP);
  for (const action of ['accept', 'decline', 'complete', 'release']) {
    expect((await step(ana, offer, action)).body.error).toEqual({
      code: 'offer-stale',
      status: 'proposed',
    });
  }
  expect((await step(beto, offer, 'cancel')).status).toBe(409);
  expect((await step(await neighbour(ana), offer, 'accept')).status).toBe(404);
  expect((await step(beto, offer, 'decline')).body.status).toBe('declined');
  expect((await step(beto, offer, 'accept')).status).toBe(409);
});

test('the recipient counters by proposing, and the sender must withdraw first', async () => {
  const { ana, beto } = await tradingPair(server);
  const first = await propose(ana, beto, SWAP);
  const counter = await propose(beto, ana, { give: ['ARG 3'], receive: ['MEX 3'] });
  expect(await statusOf(ana, first)).toBe('countered');
  const again = await beto.post(`/chats/${first.chatId}/offers`, offerBody({ give: ['ARG 2'] }));
  expect(again.body.error.code).toBe('offer-pending');
  expect((await step(beto, counter, 'cancel')).body.status).toBe('cancelled');
});

test('an offer needs known stickers, each named once', async () => {
  const { ana, beto } = await tradingPair(server);
  const path = `/chats/${await openChat(ana, beto)}/offers`;
  const id = stickerId('MEX 2');
  const tooMany = Array.from({ length: 2001 }, (_, n) => String(n));
  for (const body of [
    {},
    { give: ['nothing'] },
    { give: [id, id] },
    { give: [id], receive: [id] },
    { give: tooMany },
  ]) {
    expect((await ana.post(path, body)).status).toBe(400);
  }
});

test('a shortage names each sticker and its owner, and the offer stays proposed', async () => {
  const { ana, beto } = await tradingPair(server);
  const offer = await propose(ana, beto, { give: ['MEX 2', 'MEX 3'], receive: ['ARG 2'] });
  await ana.album.set({ 'MEX 2': 1 });
  await beto.album.set({ 'ARG 2': 0 });
  const refused = await step(beto, offer, 'accept');
  expect(refused.status).toBe(409);
  expect(refused.body.error.stickers).toMatchObject([
    { number: 'MEX 2', ownerId: ana.id, ownerName: 'Ana', reason: 'no-spare' },
    { number: 'ARG 2', ownerId: beto.id, ownerName: 'Beto', reason: 'no-spare' },
  ]);
  await expect(propose(beto, ana, { receive: ['MEX 2'] })).rejects.toThrow('stickers-short');
  expect(await statusOf(ana, offer)).toBe('proposed');
});

test('accepting holds nothing, but the composer is told what is promised', async () => {
  const { ana, beto } = await tradingPair(server);
  await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  const caro = await neighbour(ana, { 'MEX 3': 1, 'BRA 2': 2 });
  const chatId = await openChat(ana, caro);
  expect(await ana.ok.get(`/chats/${chatId}/spares`)).toMatchObject({
    mine: [
      { number: 'MEX 2', state: 'promised', wanted: true },
      { number: 'MEX 3', state: 'free', wanted: false },
    ],
    theirs: [{ number: 'BRA 2', state: 'free', wanted: true }],
  });
  expect((await agree(ana, caro, { give: ['MEX 2'] })).status).toBe('accepted');
  expect((await ana.ok.get('/offers')).offers).toHaveLength(2);
});

test('a correction is still countered, and invents no spare, after the old offer was cancelled', async () => {
  const { ana, beto } = await tradingPair(server);
  const old = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  await beto.album.set({ 'MEX 3': 1 });
  await propose(ana, beto, { give: ['MEX 2'], replacesId: old.id });
  await step(ana, old, 'cancel');
  await completeBoth(await agree(beto, ana, { receive: ['MEX 3'], replacesId: old.id }), ana, beto);
  expect((await beto.album.copies())['MEX 3']).toBe(1);
});

test('accepting a correction cancels the old offer, and what was marked meanwhile is no spare', async () => {
  const { ana, beto } = await tradingPair(server);
  const old = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  await beto.album.set({ 'MEX 3': 1 });
  await propose(ana, beto, { give: ['MEX 2'], replacesId: old.id });
  expect(await statusOf(ana, old)).toBe('accepted');
  const counter = await agree(beto, ana, { receive: ['MEX 3'] });
  expect(await statusOf(ana, old)).toBe('cancelled');
  await completeBoth(counter, ana, beto);
  expect((await beto.album.copies())['MEX 3']).toBe(1);
});

test('completing an offer withdraws the correction that waited to replace it', async () => {
  const { ana, beto } = await tradingPair(server);
  const old = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  const correction = await propose(ana, beto, { give: ['MEX 3'], replacesId: old.id });
  await completeBoth(old, ana, beto);
  expect(await statusOf(ana, correction)).toBe('cancelled');
});

test('closing cancels the proposed offer, and the accepted one is still completed and rated', async () => {
  const { ana, beto } = await tradingPair(server);
  const accepted = await agree(ana, beto, SWAP);
  const proposed = await propose(ana, beto, { give: ['MEX 3'] });
  await beto.ok.post(`/chats/${accepted.chatId}/close`);
  expect(await statusOf(ana, proposed)).toBe('cancelled');
  await completeBoth(accepted, ana, beto);
  expect((await step(ana, accepted, 'rating', { stars: 5 })).status).toBe(200);
});

test('a trade with someone who withdrew the age declaration is unseen, and promises nothing', async () => {
  const { ana, beto } = await tradingPair(server);
  const spares = `/chats/${await openChat(ana, await neighbour(ana))}/spares`;
  await agree(ana, beto, SWAP);
  const seen = async () => [
    (await ana.ok.get('/offers')).offers.length,
    (await ana.ok.get(spares)).mine[0].state,
  ];
  await beto.ok.patch('/me', { adult: false });
  expect(await seen()).toEqual([0, 'free']);
  await beto.ok.patch('/me', { adult: true });
  expect(await seen()).toEqual([1, 'promised']);
});

test('a block hides both people, closes their chat and cancels live offers, until it is lifted', async () => {
  const { ana, beto } = await tradingPair(server);
  const accepted = await agree(ana, beto, SWAP);
  const proposed = await propose(ana, beto, { give: ['MEX 3'] });
  await beto.ok.post('/blocks', { userId: ana.id });
  expect([await statusOf(ana, accepted), await statusOf(ana, proposed)]).toEqual([
    'cancelled',
    'cancelled',
  ]);
  for (const [one, other] of [
    [ana, beto],
    [beto, ana],
  ]) {
    expect((await one.ok.get('/chats')).chats).toEqual([]);
    expect((await one.post('/chats', { userId: other.id })).status).toBe(404);
    expect((await one.get(`/chats/${accepted.chatId}/messages`)).status).toBe(404);
    expect((await one.get(`/collectors/${other.id}/ratings`)).status).toBe(404);
  }
  await ana.ok.delete(`/blocks/${beto.id}`);
  expect((await ana.ok.get('/blocks')).blocks).toEqual([]);
  expect((await beto.ok.get('/blocks')).blocks).toMatchObject([
    { userId: ana.id, displayName: 'Ana' },
  ]);
  await beto.ok.delete(`/blocks/${ana.id}`);
  expect((await ana.ok.get('/chats')).chats).toMatchObject([{ status: 'closed' }]);
});

test("ending someone's dealings cancels live offers and keeps finished trades", async () => {
  const { ana, beto } = await tradingPair(server);
  const done = await trade(ana, beto, SWAP);
  const live = await agree(ana, beto, { give: ['MEX 3'] });
  await server.transact((scope) => endAllDealings(scope, ana.id));
  expect([await statusOf(beto, done), await statusOf(beto, live)]).toEqual([
    'completed',
    'cancelled',
  ]);
  expect((await beto.ok.get('/inbox')).slotsUsed).toBe(0);
});
