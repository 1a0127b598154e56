import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { after, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { startExpoService } from '../../testing/push-services';
import { agree, openChat, propose, requestChat, signUpTrader } from '../../testing/trades';
import { useServer } from '../../testing/use-server';

let expo;
beforeAll(async () => void (expo = await startExpoService()));
afterAll(() => expo.close());
const server = useServer(() => ({ env: { EXPO_PUSH_URL: expo.url } }));

async function pair(profile = {}) {
  const ana = await signUpTrader(server, { displayName: 'Ana', copies: { 'MEX 1': 2 } });
  const beto = await signUpTrader(server, {
    displayName: 'Beto',
    zoneId: ana.zoneId,
    copies: { 'MEX 1': 1 },
    ...profile,
  });
  return { ana, beto, chatId: await requestChat(ana, beto) };
}
const say = (person, chatId, body) => person.ok.post(`/chats/${chatId}/messages`, { body });
const read = (person, chatId) => person.ok.post(`/chats/${chatId}/read`, { seq: 1000 });
const withPhone = (person) =>
  person.ok.put('/push/device', { channel: 'expo', token: `ExponentPushToken[${person.id}]` });
const mails = (person) => server.mailbox.to(person.email);
async function pass(ms) {
  server.clock.advance(ms);
  await server.runJobs();
}

test('requests, messages and offers notify a free person without touching the cap', async () => {
  const { ana, beto, chatId } = await pair({ alertsEnabled: false });
  const inbox = (person = beto) => person.ok.get('/alerts');
  await say(ana, chatId, '¡Hola!\n¿Cambias?');
  expect((await inbox()).alerts).toMatchObject([
    { title: 'Ana wants to trade', body: '¡Hola! ¿Cambias?', data: { chatId } },
  ]);

  await say(beto, chatId, '⚽'.repeat(2000));
  expect((await inbox()).unread).toBe(0);
  expect((await inbox(ana)).alerts).toMatchObject([
    { title: 'Beto', body: `${'⚽'.repeat(140)}…` },
  ]);

  const offer = await propose(ana, beto, { give: ['MEX 1'] });
  expect(await inbox()).toMatchObject({
    alerts: [{ title: 'Ana sent you an offer' }],
    unread: 1,
    capped: false,
  });
  await beto.ok.post(`/offers/${offer.id}/accept`);
  expect((await inbox(ana)).alerts).toMatchObject([{ title: 'Beto accepted your offer' }]);
});

test('the partner hears of each step that changes what they should do', async () => {
  const { ana, beto } = await pair({ pro: true });
  const gift = { give: ['MEX 1'] };
  async function heard(listener, actor, { id }, step, body?) {
    await actor.ok.post(`/offers/${id}/${step}`, body);
    return (await listener.ok.get('/alerts')).alerts.filter(({ read }) => !read)[0].title;
  }
  const proposed = await propose(ana, beto, gift);
  await say(beto, proposed.chatId, 'Not today');
  expect(await heard(ana, beto, proposed, 'decline')).toBe('Beto declined your offer');

  const dropped = await agree(ana, beto, gift);
  const meetAt = after(server.clock.now(), MINUTE);
  expect(await heard(ana, beto, dropped, 'reserve', { meetAt })).toBe('Beto reserved your trade');
  expect(await heard(beto, ana, dropped, 'cancel')).toBe('Ana cancelled your trade');

  const done = await agree(ana, beto, gift);
  expect(await heard(beto, ana, done, 'complete')).toBe('Ana marked your trade complete');
  expect(await heard(ana, beto, done, 'complete')).toBe('Your trade with Beto is complete');
});

test('a message is pushed unless it is read at once, and someone with push is not mailed', async () => {
  const { ana, beto, chatId } = await pair();
  await withPhone(beto);
  await say(ana, chatId, 'Seen in the open chat');
  await pass(SECOND);
  await read(beto, chatId);
  await pass(5 * SECOND);
  await say(ana, chatId, 'Missed');
  await pass(15 * MINUTE);
  expect(expo.taken.map(({ body }) => body)).toEqual(['Missed']);
  expect(mails(beto)).toEqual([]);
});

test('what stays unread for 15 minutes brings one mail, in the reader’s language, until it is read', async () => {
  const { ana, beto, chatId } = await pair({ language: 'es' });
  await say(ana, chatId, 'Hola');
  await say(ana, chatId, '¿Estás?');
  await pass(15 * MINUTE - 1);
  expect(mails(beto)).toEqual([]);
  await pass(1);
  const first = await propose(ana, beto, { give: ['MEX 1'] });
  await pass(15 * MINUTE);
  expect(mails(beto)).toMatchObject([
    { subject: 'Ana quiere intercambiar', text: expect.stringContaining(`/chats/${chatId}`) },
  ]);

  await say(beto, chatId, 'Sí');
  await beto.ok.post(`/offers/${first.id}/decline`);
  await propose(ana, beto, { give: ['MEX 1'] });
  await pass(15 * MINUTE);
  expect(mails(beto).map(({ subject }) => subject)).toEqual([
    'Ana quiere intercambiar',
    'Ana te mandó una oferta',
  ]);
  expect(mails(ana)).toEqual([]);
});

test.each([
  ['read', ({ beto, chatId }) => read(beto, chatId)],
  ['closed', ({ ana, chatId }) => ana.ok.post(`/chats/${chatId}/close`)],
  ['blocked', ({ ana, beto }) => beto.ok.post('/blocks', { userId: ana.id })],
])('a request that was %s meanwhile brings no mail', async (_, act) => {
  const people = await pair();
  await say(people.ana, people.chatId, 'Hello');
  await act(people);
  await pass(15 * MINUTE);
  expect(mails(people.beto)).toEqual([]);
});

test('a mail that the mail server refuses is sent later, and its link turns these mails off', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const { ana, beto, chatId } = await pair();
  await say(ana, chatId, 'Hello');
  server.mailbox.refusing = true;
  await pass(15 * MINUTE);
  server.mailbox.refusing = false;
  await pass(MINUTE);
  logged.mockRestore();

  const [{ text, headers }] = mails(beto);
  const [path] = /\/mail\/stop\/\S+/.exec(text);
  expect(headers.find(({ key }) => key === 'list-unsubscribe').value).toContain(path);
  expect(await (await fetch(server.url + path)).text()).toContain('Stop these emails');
  expect((await fetch(server.url + path.replace(beto.id, ana.id), { method: 'POST' })).status).toBe(
    404,
  );
  expect((await beto.ok.get('/me')).mailEnabled).toBe(true);

  await fetch(server.url + path, { method: 'POST', body: 'List-Unsubscribe=One-Click' });
  await openChat(ana, beto);
  await propose(ana, beto, { give: ['MEX 1'] });
  await pass(15 * MINUTE);
  expect(mails(beto)).toHaveLength(1);
});
