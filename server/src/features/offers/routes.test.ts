import { expect, test } from 'vitest';
import { after, DAY, HOUR } from '@sticker-trade/core/limits/durations';
import { endAllDealings } from '../../flows/close-chat';
import { stickerId } from '../../testing/albums';
import { agree, offerBody, openChat, propose, signUpTrader, trade } from '../../testing/trades';
import { useServer } from '../../testing/use-server';

const server = useServer();
const SWAP = { give: ['MEX 2'], receive: ['ARG 2'] };

async function pair({ pro = false } = {}) {
  const ana = await signUpTrader(server, {
    displayName: 'Ana',
    pro,
    copies: { 'MEX 2': 2, 'MEX 3': 3 },
  });
  const beto = await neighbour(ana, { 'ARG 2': 2, 'ARG 3': 2 });
  return { ana, beto };
}
const neighbour = ({ zoneId }, copies = {}) =>
  signUpTrader(server, { displayName: 'Beto', zoneId, copies });
const step = (person, offer, action, body?) => person.post(`/offers/${offer.id}/${action}`, body);
const statusOf = async (person, offer) => (await person.ok.get(`/offers/${offer.id}`)).status;
const inAnHour = () => ({ meetAt: after(server.clock.now(), HOUR).toISOString() });
const completeBoth = async (offer, ...people) => {
  for (const person of people) await person.ok.post(`/offers/${offer.id}/complete`);
};

test('a trade applies once both have marked it, and only once', async () => {
  const { ana, beto } = await pair();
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
  const { ana, beto } = await pair();
  await beto.album.set({ 'MEX 3': 1 });
  const offer = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  await ana.album.set({ 'MEX 2': 1 });
  await beto.album.set({ 'MEX 2': 1 });
  await completeBoth(offer, ana, beto);
  expect(await ana.album.copies()).toEqual({ 'MEX 2': 1, 'MEX 3': 2 });
  expect(await beto.album.copies()).toMatchObject({ 'MEX 2': 1, 'MEX 3': 2 });
});

test('only the right member takes each step, and a stranger finds nothing', async () => {
  const { ana, beto } = await pair();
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
  const { ana, beto } = await pair();
  const first = await propose(ana, beto, SWAP);
  const counter = await propose(beto, ana, { give: ['ARG 3'], receive: ['MEX 3'] });
  expect(await statusOf(ana, first)).toBe('countered');
  const again = await beto.post(`/chats/${first.chatId}/offers`, offerBody({ give: ['ARG 2'] }));
  expect(again.body.error.code).toBe('offer-pending');
  expect((await step(beto, counter, 'cancel')).body.status).toBe('cancelled');
});

test('an offer needs known stickers, each named once', async () => {
  const { ana, beto } = await pair();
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
  const { ana, beto } = await pair();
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
  const { ana, beto } = await pair();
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

test("a reservation holds both people's stickers, whatever their count, for 24 hours", async () => {
  const { ana, beto } = await pair({ pro: true });
  const caro = await neighbour(ana);
  const offer = await agree(ana, beto, { give: ['MEX 3'], receive: ['ARG 2'] });
  const rival = await agree(ana, caro, { give: ['MEX 3'] });
  const waiting = await propose(ana, caro, { give: ['MEX 3'] });
  const reserved = await step(ana, offer, 'reserve', inAnHour());
  expect(reserved.body.reservedUntil).toBe(after(server.clock.now(), DAY).toISOString());

  server.clock.advance(DAY - 1);
  expect((await step(caro, waiting, 'accept')).body.error.stickers[0].reason).toBe('reserved');
  expect((await step(ana, rival, 'reserve', inAnHour())).body.error.code).toBe('stickers-short');
  await expect(propose(caro, beto, { receive: ['ARG 2'] })).rejects.toThrow('reserved');

  server.clock.advance(1);
  expect(await ana.ok.get(`/offers/${offer.id}`)).toMatchObject({
    status: 'accepted',
    reservedUntil: null,
  });
  expect((await step(beto, offer, 'release')).status).toBe(409);
  expect((await step(caro, waiting, 'accept')).status).toBe(200);
});

test('reserving takes PRO and a time within 24 hours, and either member releases', async () => {
  const { ana, beto } = await pair({ pro: true });
  const offer = await agree(ana, beto, SWAP);
  expect((await step(beto, offer, 'reserve', inAnHour())).body.error).toEqual({
    code: 'plan-limit',
    limit: 'reservations',
  });
  const at = (ms) => ({ meetAt: after(server.clock.now(), ms).toISOString() });
  for (const body of [at(-1), at(DAY + 1), { meetAt: 'soon' }]) {
    expect((await step(ana, offer, 'reserve', body)).status).toBe(400);
  }
  expect((await step(ana, offer, 'reserve', at(DAY))).body.status).toBe('reserved');
  expect((await step(beto, offer, 'release')).body).toMatchObject({
    status: 'accepted',
    meetAt: null,
  });
});

test('accepting a correction cancels the old offer, and what was marked meanwhile is no spare', async () => {
  const { ana, beto } = await pair();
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
  const { ana, beto } = await pair();
  const old = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'] });
  const correction = await propose(ana, beto, { give: ['MEX 3'], replacesId: old.id });
  await completeBoth(old, ana, beto);
  expect(await statusOf(ana, correction)).toBe('cancelled');
});

test('closing cancels the proposed offer, and the accepted one is still completed and rated', async () => {
  const { ana, beto } = await pair();
  const accepted = await agree(ana, beto, SWAP);
  const proposed = await propose(ana, beto, { give: ['MEX 3'] });
  await beto.ok.post(`/chats/${accepted.chatId}/close`);
  expect(await statusOf(ana, proposed)).toBe('cancelled');
  await completeBoth(accepted, ana, beto);
  expect((await step(ana, accepted, 'rating', { stars: 5 })).status).toBe(200);
});

test('each member rates a completed trade once, and is prompted until they do', async () => {
  const { ana, beto } = await pair();
  const first = await trade(ana, beto, SWAP);
  const second = await agree(ana, beto, { give: ['MEX 3'] });
  expect((await step(ana, second, 'rating', { stars: 5 })).status).toBe(409);
  await completeBoth(second, ana, beto);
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

test('a block hides both people, closes their chat and cancels live offers, until it is lifted', async () => {
  const { ana, beto } = await pair();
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
  const { ana, beto } = await pair();
  const done = await trade(ana, beto, SWAP);
  const live = await agree(ana, beto, { give: ['MEX 3'] });
  await server.transact((scope) => endAllDealings(scope, ana.id));
  expect([await statusOf(beto, done), await statusOf(beto, live)]).toEqual([
    'completed',
    'cancelled',
  ]);
  expect((await beto.ok.get('/inbox')).slotsUsed).toBe(0);
});
