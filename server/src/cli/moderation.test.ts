import { expect, test } from 'vitest';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { signIn, signUp } from '../testing/people';
import { pathOf, publish, upload } from '../testing/photos';
import { joinChat } from '../testing/sockets';
import { openChat, requestChat, signUpTrader, trade } from '../testing/trades';
import { useServer } from '../testing/use-server';

const server = useServer({ env: { MAIL_FROM: 'Stickers <stickers@example.test>' } });

async function run(...args) {
  const { status, out, error } = await server.command(...args);
  expect([status, error]).toEqual([0, '']);
  return out;
}

async function pair(displayName = 'Beto') {
  const ana = await signUpTrader(server);
  const copies = { 'ARG 1': 3 };
  const beto = await signUpTrader(server, { displayName, zoneId: ana.zoneId, pro: true, copies });
  return { ana, beto };
}

test('a report is listed until it is resolved, and then with --all', async () => {
  const { ana, beto } = await pair();
  const { id } = await ana.ok.post('/reports', { kind: 'collector', id: beto.id, reason: 'spam' });
  expect(await run('reports', 'list')).toMatch(
    new RegExp(`^${id} .* open .* spam .* "Beto"$`, 'm'),
  );
  expect(await run('reports', 'list', '--about', ana.email)).toBe('No open reports.\n');

  expect((await server.command('reports', 'resolve', id, 'nothing')).status).toBe(1);
  expect(await run('reports', 'list')).toContain(id);
  await run('reports', 'resolve', id, '--note', 'Warned him');
  expect(await run('reports', 'list')).not.toContain(id);
  expect(await run('reports', 'list', '--all', '--about', beto.email)).toContain(id);
  expect(await run('reports', 'show', id)).toMatch(/resolved .* "Warned him"/);
});

test.each([
  ['reports show x', 'There is no report x.'],
  ['hide message x', 'There is no message x.'],
  ['hide listing x', 'There is no listing x.'],
  ['hide rating x', 'There is no rating x.'],
  ['people suspend x', 'Nobody has signed in as x.'],
  ['words add *?!*', 'A word needs at least one letter or digit.'],
  ['words remove sticker', 'The list does not have "sticker".'],
  ['words remove Mierdas', 'The list does not have "mierdas", which "*mierda*" refuses.'],
])('"%s" fails with one clear line', async (line, message) => {
  expect(await server.command(...line.split(' '))).toEqual({
    status: 1,
    out: '',
    error: `error: ${message}\n`,
  });
});

test('a hidden message leaves a notice, and nothing of it in the chat, its alert or its photo', async () => {
  const { ana, beto } = await pair();
  const chatId = await openChat(beto, ana);
  const photo = await upload(beto, chatId);
  const { id } = await beto.ok.post(`/chats/${chatId}/messages`, {
    body: 'Insult',
    mediaId: photo.id,
  });
  const socket = await joinChat(server.url, chatId, ana.token);

  await run('hide', 'message', id);
  expect(await socket.received(1)).toEqual([{ type: 'chat-updated' }]);
  expect((await ana.ok.get(`/chats/${chatId}`)).removedIds).toEqual([id]);
  expect((await ana.ok.get(`/chats/${chatId}/events`)).events).toMatchObject([
    { seq: 1 },
    { seq: 2, message: { type: 'removed', body: '', mediaId: null } },
  ]);
  expect(JSON.stringify(await ana.ok.get('/alerts'))).not.toContain('Insult');
  expect((await beto.get(pathOf(photo.url))).status).toBe(404);
  await socket.close();
});

test('a hidden listing, comment and name are gone, and the stars and the spares stay', async () => {
  const { ana, beto } = await pair('Insult');
  const offer = await trade(beto, ana, { give: ['ARG 1'] });
  const rating = await beto.ok.post(`/offers/${offer.id}/rating`, { stars: 2, comment: 'Insult' });
  const listing = await publish(beto, 'ARG 1', { priceText: 'Insult' });
  await ana.ok.post('/chats', { userId: beto.id, listingId: listing.id });

  await run('hide', 'listing', listing.id);
  await run('hide', 'rating', rating.id);
  await run('hide', 'name', beto.email);
  const ratings = `/collectors/${ana.id}/ratings`;
  for (const path of [
    '/listings',
    '/chats',
    '/alerts',
    `/chats/${offer.chatId}/messages`,
    ratings,
  ]) {
    expect(JSON.stringify(await ana.ok.get(path)), path).not.toContain('Insult');
  }
  expect((await ana.get(pathOf(listing.photoUrl))).status).toBe(404);
  expect((await ana.ok.get(ratings)).ratings).toMatchObject([
    { stars: 2, raterName: expect.stringMatching(/^Collector /) },
  ]);
  expect(await beto.album.copies()).toEqual({ 'ARG 1': 2 });
});

test('a suspension ends sign-ins and sockets at once, and reinstating brings back all but those', async () => {
  const { ana, beto } = await pair();
  const socket = await joinChat(server.url, await openChat(ana, beto), beto.token);
  await run('people', 'suspend', beto.email.toUpperCase());
  expect(await socket.closed).toBe(1008);
  expect(await beto.get('/me')).toMatchObject({
    status: 401,
    body: { error: { suspended: true } },
  });
  expect(await run('people', 'suspended')).toContain(beto.email);

  const { email } = beto;
  await server.guest.ok.post('/auth/email/start', { email });
  const code = server.mailbox.codeFor(email);
  expect((await server.guest.post('/auth/email/verify', { email, code })).body.error.code).toBe(
    'suspended',
  );

  await run('people', 'reinstate', email);
  expect(await run('people', 'suspended')).toBe('Nobody is suspended.\n');
  expect((await beto.get('/me')).body.error).toEqual({ code: 'unauthenticated' });
  const back = await signIn(server, email);
  expect((await back.ok.get(`/albums/${beto.album.id}/inventory`)).items).toHaveLength(1);
});

test('a listed word is refused in names, prices and comments until it is removed', async () => {
  const { ana, beto } = await pair();
  const offer = await trade(beto, ana, { give: ['ARG 1'] });
  const listing = await publish(beto, 'ARG 1');
  const tries = [
    () => beto.patch('/me', { displayName: 'El RATÓN' }),
    () => beto.patch(`/listings/${listing.id}`, { priceText: '1 raton' }),
    () => beto.post(`/offers/${offer.id}/rating`, { stars: 1, comment: '¡Ratón!' }),
  ];
  expect(await run('words', 'add', 'Ratón,', 'mala copa\r\n\r\nRATON')).toBe(
    'Refused from now on: raton, mala copa.\n',
  );
  expect(await run('words', 'list')).toMatch(/^mala copa$/m);
  for (const attempt of tries) {
    expect(await attempt()).toMatchObject({
      status: 422,
      body: { error: { code: 'refused-word', word: 'raton' } },
    });
  }
  await expect(publish(beto, 'ARG 1', { priceText: 'ratón' })).rejects.toThrow('refused-word');
  await ana.ok.patch('/me', { displayName: 'Maratón' });

  await run('words', 'remove', 'ratón');
  for (const attempt of tries) expect((await attempt()).status).toBe(200);
});

test('a new server refuses its starter words, and the operator can allow one', async () => {
  const person = await signUp(server);
  expect((await person.patch('/me', { displayName: 'Mierda' })).status).toBe(422);
  await run('words', 'remove', '*mierda*');
  expect((await person.patch('/me', { displayName: 'Mierda' })).status).toBe(200);
});

test.each(['\u3164\u3164', '\u200b \u2800\ufe0f'])(
  'the invisible name %j is no name',
  async (displayName) => {
    expect((await (await signUp(server)).patch('/me', { displayName })).status).toBe(400);
  },
);

test("people's text can neither command the operator's terminal nor forge a line in it", async () => {
  const text = '\x1b[2J\x9b31m\x07\x7f\u202e\u2028\r\nStatus';
  const { ana, beto } = await pair(`B${text}`);
  const chatId = await requestChat(beto, ana);
  await beto.ok.post(`/chats/${chatId}/messages`, { body: `¡Ñ⚽!${text}` });
  const { id } = await ana.ok.post('/reports', {
    kind: 'chat',
    id: chatId,
    reason: 'other',
    note: text,
  });

  const shown = await run('reports', 'show', id);
  expect(shown).toContain('"¡Ñ⚽!\\u001b[2J\\u009b31m');
  expect(shown.match(/^Status/gm)).toHaveLength(1);
  const printed = [
    shown,
    await run('reports', 'list'),
    await run('people', 'suspend', beto.id),
    await run('people', 'suspended'),
    await run('hide', 'name', beto.id),
  ];
  expect(printed.join('').replaceAll('\n', '')).not.toMatch(/[\p{Cc}\p{Cf}\p{Zl}]/u);
});

test.each([
  ['<a href=//x.test>&amp;</a>'],
  ['=?utf-8?q?The_operator?='],
  ['B\r\nBcc: x@x.test\r\n\r\nHi', 'B Bcc: x@x.test Hi'],
  ['B\u202eoteb', 'B oteb'],
])('the name %j stays text in every mail', async (name, shown = name) => {
  const { ana, beto } = await pair(name);
  await beto.ok.post(`/chats/${await requestChat(beto, ana)}/messages`, { body: name });
  const { id } = await ana.ok.post('/reports', {
    kind: 'collector',
    id: beto.id,
    reason: 'spam',
    note: name,
  });
  server.clock.advance(15 * MINUTE);
  await server.runJobs();

  const [unread] = server.mailbox.to(ana.email);
  expect(unread.subject).toBe(`${shown} wants to trade`);
  expect(unread.text.split('\n')[0]).toBe(`${shown} wants to trade.`);
  const toOperator = server.mailbox
    .to('stickers@example.test')
    .find(({ text }) => text.includes(id));
  expect(toOperator.subject).toBe(`Report ${id}: collector, spam`);
  for (const mail of [unread, toOperator])
    expect([mail.html, mail.bcc]).toEqual([undefined, undefined]);
});
