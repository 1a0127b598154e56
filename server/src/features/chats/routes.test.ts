import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@sticker-trade/core/limits/durations';
import { spendRate } from '../../platform/rates';
import { signUp } from '../../testing/people';
import { publish, upload } from '../../testing/photos';
import {
  agree,
  offerBody,
  openChat,
  propose,
  requestChat,
  signUpTrader,
} from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';
import { users } from '../accounts/schema';
import { chatMembers, chats, messages } from './schema';

const server = useServer();

async function neighbours(count, { pro = false } = {}) {
  const first = await signUpTrader(server, { pro, copies: { 'MEX 2': 5 } });
  const rest = Array.from({ length: count - 1 }, () => signUp(server, { zoneId: first.zoneId }));
  return [first, ...(await Promise.all(rest))];
}
const say = (person, chatId, body = 'Hi') => person.post(`/chats/${chatId}/messages`, { body });
const slotsUsed = async (person) => (await person.ok.get('/inbox')).slotsUsed;
const CHAT_LIMIT = { code: 'plan-limit', limit: 'openChats' };

test('a pair has one chat, which strangers cannot find', async () => {
  const [ana, beto, caro] = await neighbours(3);
  const chatId = await requestChat(ana, beto);
  expect(await requestChat(beto, ana)).toBe(chatId);
  expect((await ana.post('/chats', { userId: ana.id })).status).toBe(400);
  for (const path of ['', '/messages', '/events', '/spares']) {
    expect((await caro.get(`/chats/${chatId}${path}`)).status).toBe(404);
  }
  expect((await say(caro, chatId)).status).toBe(404);
});

test('a free person starts two chats, and closing one frees both slots', async () => {
  const [ana, beto, caro, dani] = await neighbours(4);
  const first = await openChat(ana, beto);
  await requestChat(ana, caro);
  expect((await ana.post('/chats', { userId: dani.id })).body.error).toEqual(CHAT_LIMIT);
  await beto.ok.post(`/chats/${first}/close`);
  expect([await slotsUsed(ana), await slotsUsed(beto)]).toEqual([1, 0]);
  expect((await say(ana, first)).body.error.code).toBe('chat-closed');
  await requestChat(ana, dani);
  expect((await ana.post('/chats', { userId: beto.id })).body.error).toEqual(CHAT_LIMIT);
});

test('a request spends a slot only when it is answered', async () => {
  const [ana, beto, caro, dani] = await neighbours(4);
  const offer = await propose(ana, dani, { give: ['MEX 2'] });
  const requests = [await requestChat(beto, dani), await requestChat(caro, dani)];
  expect(await slotsUsed(dani)).toBe(0);
  for (const chatId of requests) expect((await say(dani, chatId)).status).toBe(200);

  expect(await dani.ok.get(`/chats/${offer.chatId}`)).toMatchObject({
    stage: 'request-received',
    readOnly: true,
  });
  expect((await say(dani, offer.chatId)).body.error).toEqual(CHAT_LIMIT);
  expect((await dani.post(`/offers/${offer.id}/accept`)).body.error).toEqual(CHAT_LIMIT);
  const counter = await dani.post(
    `/chats/${offer.chatId}/offers`,
    offerBody({ receive: ['MEX 2'] }),
  );
  expect(counter.body.error).toEqual(CHAT_LIMIT);
  expect((await dani.post(`/offers/${offer.id}/decline`)).status).toBe(200);
});

test('an unanswered request holds three messages and one offer, also after reopening', async () => {
  const [ana, beto] = await neighbours(2);
  const { id, chatId } = await propose(ana, beto, { give: ['MEX 2'] });
  for (const body of 'abc') expect((await say(ana, chatId, body)).status).toBe(200);
  await ana.ok.post(`/offers/${id}/cancel`);
  await beto.ok.post(`/chats/${chatId}/close`);
  await requestChat(ana, beto);
  expect((await say(ana, chatId)).body.error).toEqual({
    code: 'request-full',
    holds: 'messages',
    max: 3,
  });
  const second = await ana.post(`/chats/${chatId}/offers`, offerBody({ give: ['MEX 2'] }));
  expect(second.body.error).toEqual({ code: 'request-full', holds: 'offers', max: 1 });

  await say(beto, chatId);
  expect((await say(ana, chatId)).status).toBe(200);
  expect((await ana.ok.get(`/chats/${chatId}/messages`)).messages).toHaveLength(6);
});

test("a new chat needs the plan's radius or a share link, and reopening needs neither", async () => {
  const town = newTown(server);
  const ana = await signUpTrader(server, { zoneId: await town(0) });
  const beto = await signUp(server, { zoneId: await town(8), pro: true });
  const caro = await signUp(server, { zoneId: await town(70) });
  expect((await ana.post('/chats', { userId: beto.id })).body.error).toEqual({
    code: 'plan-limit',
    limit: 'radiusKm',
  });
  await beto.ok.post(`/chats/${await requestChat(beto, ana)}/close`);
  expect((await ana.post('/chats', { userId: beto.id })).status).toBe(200);

  expect((await caro.post('/chats', { userId: ana.id, shareToken: 'guess' })).status).toBe(404);
  const { token } = await ana.ok.post(`/albums/${ana.album.id}/share-link`);
  expect((await caro.post('/chats', { userId: beto.id, shareToken: token })).status).toBe(404);
  expect((await caro.post('/chats', { userId: ana.id, shareToken: token })).status).toBe(200);
});

test('without the age declaration a person neither sees chats nor is seen in them', async () => {
  const [ana, beto] = await neighbours(2);
  const chatId = await openChat(ana, beto);
  await beto.ok.patch('/me', { adult: false });
  expect((await beto.get('/chats')).body.error.code).toBe('adult-required');
  expect((await say(ana, chatId)).status).toBe(404);
  expect(await slotsUsed(ana)).toBe(0);
});

test('after a downgrade the two oldest slots stay writable, and closing one passes it on', async () => {
  const [ana, ...others] = await neighbours(5, { pro: true });
  const chatIds = [];
  for (const other of others) chatIds.push(await openChat(ana, other));
  server.clock.advance(31 * DAY);
  const statuses = () => Promise.all(chatIds.map(async (id) => (await say(ana, id)).status));
  expect(await statuses()).toEqual([200, 200, 402, 402]);
  expect((await ana.get(`/chats/${chatIds[3]}/messages`)).status).toBe(200);
  await ana.ok.post(`/chats/${chatIds[0]}/close`);
  expect(await statuses()).toEqual([409, 200, 200, 402]);
});

test('messages and offer changes share one gapless sequence, and count as unread', async () => {
  const [ana, beto] = await neighbours(2);
  const { chatId } = await agree(ana, beto, { give: ['MEX 2'] });
  expect((await say(beto, chatId, ' ')).status).toBe(400);
  await say(beto, chatId, 'See you');
  const { events } = await ana.ok.get(`/chats/${chatId}/events`);
  expect(events.map(({ seq, type }) => `${seq} ${type}`)).toEqual([
    '1 offer-updated',
    '2 message',
    '3 offer-updated',
    '4 message',
  ]);
  expect((await ana.ok.get('/chats')).chats).toMatchObject([
    { unread: 2, prompt: 'agreed', lastMessage: { body: 'See you' } },
  ]);
  expect((await beto.ok.get('/inbox')).unread).toBe(0);

  await ana.ok.post(`/chats/${chatId}/read`, { seq: 3 });
  expect((await ana.ok.get('/inbox')).unread).toBe(1);
  await ana.ok.post(`/chats/${chatId}/read`, { seq: 2 ** 40 });
  await propose(beto, ana, { receive: ['MEX 2'] });
  expect((await ana.ok.get('/inbox')).unread).toBe(1);
});

test('a message sent again under its client id arrives once', async () => {
  const [ana, beto] = await neighbours(2);
  const path = `/chats/${await requestChat(ana, beto)}/messages`;
  const first = await ana.ok.post(path, { body: 'Hi', clientId: 'one' });
  expect(await ana.ok.post(path, { body: 'Hi', clientId: 'one' })).toEqual(first);
});

test('history and events are paged, in both directions, with nothing left out', async () => {
  const [ana, beto] = await neighbours(2);
  const chatId = await requestChat(ana, beto);
  const all = Array.from({ length: 150 }, (_, n) => n + 1);
  const base = { chatId, senderId: ana.id, type: 'text', sentAt: server.clock.now() };
  await server.context.db
    .insert(messages)
    .values(all.map((seq) => ({ ...base, id: `${chatId}${seq}`, seq })));
  await server.context.db.update(chats).set({ seq: 150 }).where(eq(chats.id, chatId));
  const read = async (path) => {
    const page = await beto.ok.get(`/chats/${chatId}/${path}`);
    return [(page.messages ?? page.events).map(({ seq }) => seq), page.more];
  };
  expect(await read('messages')).toEqual([all.slice(50), true]);
  expect(await read('messages?before=51')).toEqual([all.slice(0, 50), false]);
  expect(await read('messages?after=0')).toEqual([all.slice(0, 100), true]);
  expect(await read('events?after=20')).toEqual([all.slice(20, 120), true]);
  expect(await read('events?after=120')).toEqual([all.slice(120), false]);
});

test('the list of chats is paged, even when they share an instant', async () => {
  const [ana] = await neighbours(1);
  const { db } = server.context;
  const now = server.clock.now();
  const ids = Array.from({ length: 55 }, (_, n) => `zzzzzzzz${n + 10}`);
  await db
    .insert(users)
    .values(ids.map((id) => ({ id, adult: true, createdAt: now, lastSeenAt: now })));
  await db
    .insert(chats)
    .values(
      ids.map((id) => ({ id, firstId: ana.id, secondId: id, createdAt: now, lastMessageAt: now })),
    );
  await db.insert(chatMembers).values(
    ids.flatMap((id) => [
      { chatId: id, userId: ana.id, partnerId: id },
      { chatId: id, userId: id, partnerId: ana.id },
    ]),
  );
  const first = await ana.ok.get('/chats');
  const second = await ana.ok.get(`/chats?cursor=${first.next}`);
  expect([...first.chats, ...second.chats].map(({ id }) => id)).toEqual(ids.toReversed());
  expect(second.next).toBeNull();
});

test('a person sends 60 messages a minute, of 2,000 characters, and opens 30 chats a day', async () => {
  const [ana, beto] = await neighbours(2);
  const chatId = await openChat(ana, beto);
  expect((await say(ana, chatId, 'x'.repeat(2001))).status).toBe(400);
  await server.transact(async (scope) => {
    for (let n = 0; n < 59; n++) await spendRate(scope, 'messages', ana.id);
    for (let n = 0; n < 28; n++) await spendRate(scope, 'newChats', ana.id);
  });
  expect((await say(ana, chatId, '⚽'.repeat(2000))).status).toBe(200);
  expect((await say(ana, chatId)).headers.get('Retry-After')).toBe('60');
  server.clock.advance(MINUTE);
  expect((await say(ana, chatId)).status).toBe(200);
  for (const status of [200, 429]) {
    await ana.ok.post(`/chats/${chatId}/close`);
    expect((await ana.post('/chats', { userId: beto.id })).status).toBe(status);
  }
});

test("Contact shows the seller's listing once, and leaves the buyer three messages", async () => {
  const [ana, beto, caro] = await neighbours(3, { pro: true });
  const { id: listingId } = await publish(ana, 'MEX 2');
  expect((await beto.post('/chats', { userId: caro.id, listingId })).status).toBe(404);
  await beto.ok.post('/chats', { userId: ana.id, listingId });
  const { id } = await beto.ok.post('/chats', { userId: ana.id, listingId });
  expect(await beto.ok.get(`/chats/${id}`)).toMatchObject({
    listingId,
    seq: 1,
    unanswered: { messages: 0 },
    lastMessage: { type: 'listing', listing: { number: 'MEX 2' } },
  });
});

test('listing cards cannot outgrow an unanswered request by closing and reopening it', async () => {
  const [ana, beto] = await neighbours(2, { pro: true });
  await ana.album.set({ 'MEX 3': 2 });
  const listings = [await publish(ana, 'MEX 2'), await publish(ana, 'MEX 3')];
  const contact = (n) => beto.post('/chats', { userId: ana.id, listingId: listings[n % 2].id });
  for (const n of [0, 1, 2, 3]) await beto.ok.post(`/chats/${(await contact(n)).body.id}/close`);
  expect((await contact(4)).body.error.code).toBe('request-full');
});

test('a retried Start trade gets its first answer and reopens nothing', async () => {
  const [ana, beto] = await neighbours(2);
  const start = () => ana.ok.post('/chats', { userId: beto.id }, { 'Idempotency-Key': 'start' });
  const first = await start();
  await beto.ok.post(`/chats/${first.id}/close`);
  expect([await start(), await slotsUsed(ana)]).toEqual([first, 0]);
});

test("a photo message takes only the sender's own upload for that chat", async () => {
  const [ana, beto] = await neighbours(2);
  const chatId = await openChat(ana, beto);
  const { id: mediaId } = await upload(ana, chatId);
  const path = `/chats/${chatId}/messages`;
  expect((await beto.post(path, { mediaId })).status).toBe(404);
  expect(await ana.ok.post(path, { mediaId })).toMatchObject({ type: 'photo', mediaId });
});
