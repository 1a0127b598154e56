import { expect, test } from 'vitest';
import { after, HOUR } from '@sticker-trade/core/limits/durations';
import { signUp } from '../../testing/people';
import { agree, offerBody, openChat, propose, signUpTrader } from '../../testing/trades';
import { useServer } from '../../testing/use-server';

const server = useServer();
const times = (count, run) => Promise.all(Array.from({ length: count }, (_, n) => run(n)));
const successes = (replies) => replies.filter(({ status }) => status === 200);

async function crowd(others, { pro = false } = {}) {
  const ana = await signUpTrader(server, { pro, copies: { 'MEX 2': 9 } });
  return [ana, ...(await times(others, () => signUpTrader(server, { zoneId: ana.zoneId })))];
}

test('completions and ratings that arrive together apply once', async () => {
  const [ana, beto] = await crowd(1);
  const { id } = await agree(ana, beto, { give: ['MEX 2'] });
  await times(8, (n) => (n % 2 ? ana : beto).post(`/offers/${id}/complete`));
  await times(4, () => ana.post(`/offers/${id}/rating`, { stars: 4 }));
  expect(await ana.album.copies()).toEqual({ 'MEX 2': 8 });
  expect(await beto.ok.get('/me')).toMatchObject({ completedTrades: 1, ratingCount: 1 });
});

test('chats started together never pass the slots, and a pair gets one chat', async () => {
  const [ana] = await crowd(0);
  const others = await times(6, () => signUp(server, { zoneId: ana.zoneId }));
  const started = await times(6, (n) => ana.post('/chats', { userId: others[n].id }));
  expect(successes(started)).toHaveLength(2);
  const mutual = await times(6, (n) =>
    others[n % 2].ok.post('/chats', { userId: others[1 - (n % 2)].id }),
  );
  expect(new Set(mutual.map(({ id }) => id)).size).toBe(1);
});

test('of reservations made together for one sticker, one holds', async () => {
  const [ana, ...others] = await crowd(4, { pro: true });
  const agreed = await times(4, (n) => agree(ana, others[n], { give: ['MEX 2'] }));
  const meetAt = after(server.clock.now(), HOUR).toISOString();
  const replies = await times(4, (n) => ana.post(`/offers/${agreed[n].id}/reserve`, { meetAt }));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('an offer accepted, declined and blocked at once ends up not live', async () => {
  const [ana, beto] = await crowd(1);
  const { id } = await propose(ana, beto, { give: ['MEX 2'] });
  const [accepted, declined] = await Promise.all([
    beto.post(`/offers/${id}/accept`),
    beto.post(`/offers/${id}/decline`),
    ana.ok.post('/blocks', { userId: beto.id }),
  ]);
  expect(successes([accepted, declined]).length).toBeLessThan(2);
  expect((await ana.ok.get(`/offers/${id}`)).status).toBe(
    declined.status === 200 ? 'declined' : 'cancelled',
  );
});

test('messages and offers sent together leave no gap, and one proposed offer', async () => {
  const [ana, beto] = await crowd(1);
  const chatId = await openChat(ana, beto);
  await Promise.all([
    times(12, (n) => (n % 2 ? ana : beto).ok.post(`/chats/${chatId}/messages`, { body: `${n}` })),
    times(3, () => ana.post(`/chats/${chatId}/offers`, offerBody({ give: ['MEX 2'] }))),
    times(3, () => beto.post(`/chats/${chatId}/offers`, offerBody({ receive: ['MEX 2'] }))),
  ]);
  const { events } = await ana.ok.get(`/chats/${chatId}/events`);
  const chat = await ana.ok.get(`/chats/${chatId}`);
  expect(events.map(({ seq }) => seq)).toEqual(Array.from({ length: chat.seq }, (_, n) => n + 1));
  expect(chat.offers).toMatchObject([{ status: 'proposed' }]);
});
