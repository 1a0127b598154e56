import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY, HOUR } from '@sticker-trade/core/limits/durations';
import { signUp } from '../../testing/people';
import { pathOf, plainPhoto, publish, upload } from '../../testing/photos';
import { temporaryFolder } from '../../testing/process';
import { openChat, signUpTrader, trade } from '../../testing/trades';
import { useServer } from '../../testing/use-server';
import { reports } from './schema';

const OPERATOR_EMAIL = 'operator@example.test';
const server = useServer({ env: { OPERATOR_EMAIL } });

const report = (person, kind, id, more = {}, headers) =>
  person.post('/reports', { kind, id, reason: 'scam', ...more }, headers);
const say = (person, chatId, message) => person.ok.post(`/chats/${chatId}/messages`, message);
const mailsAbout = (id) =>
  server.mailbox.to(OPERATOR_EMAIL).filter(({ subject }) => subject.includes(id));

async function stored({ body }) {
  const [row] = await server.context.db.select().from(reports).where(eq(reports.id, body.id));
  return row;
}

/** One of each thing of Beto's that Ana can report. */
async function scene() {
  const ana = await signUpTrader(server, { displayName: 'Ana' });
  const beto = await signUpTrader(server, {
    displayName: 'Beto',
    zoneId: ana.zoneId,
    pro: true,
    copies: { 'ARG 1': 3 },
  });
  const chatId = await openChat(beto, ana);
  const photo = await upload(beto, chatId);
  const message = await say(beto, chatId, { body: 'Pay first', mediaId: photo.id });
  const offer = await trade(beto, ana, { give: ['ARG 1'] });
  const rating = await beto.ok.post(`/offers/${offer.id}/rating`, { stars: 1, comment: 'Liar' });
  const listing = await publish(beto, 'ARG 1', { priceText: '900' });
  const subjects = {
    collector: beto.id,
    chat: chatId,
    message: message.id,
    listing: listing.id,
    rating: rating.id,
  };
  return { ana, beto, photo, listing, subjects };
}

async function kindsOpenTo(person, subjects) {
  const open = [];
  for (const [kind, id] of Object.entries(subjects)) {
    const { status } = await report(person, kind, id);
    expect([200, 404]).toContain(status);
    if (status === 200) open.push(kind);
  }
  return open;
}

test('each kind of report names its author and copies what they did', async () => {
  const { ana, beto, subjects } = await scene();
  const upToMessage = ['reporter: Hello', 'reported: [photo] Pay first'];
  const expected = {
    collector: [...upToMessage, 'reported: [offer]'],
    chat: [...upToMessage, 'reported: [offer]'],
    message: upToMessage,
    listing: ['reported: ARG 1: 900 MXN'],
    rating: ['reported: 1/5 Liar'],
  };
  for (const [kind, id] of Object.entries(subjects)) {
    const row = await stored(await report(ana, kind, id, { note: ' Took my money ' }));
    expect(row).toMatchObject({ reporterId: ana.id, reportedId: beto.id, note: 'Took my money' });
    expect(row.evidence.exhibits.map(({ by, text }) => `${by}: ${text}`)).toEqual(expected[kind]);
  }
});

test('people report only what they may see, and a block is no escape from a partner', async () => {
  const { ana, beto, subjects } = await scene();
  const stranger = await signUp(server);
  expect(await kindsOpenTo(stranger, subjects)).toEqual(['collector', 'listing', 'rating']);
  expect((await stored(await report(stranger, 'collector', beto.id))).evidence.exhibits).toEqual(
    [],
  );
  expect(await kindsOpenTo(await signUp(server, { adult: false }), subjects)).toEqual([]);
  // His report of the chat is about Ana.
  expect(await kindsOpenTo(beto, subjects)).toEqual(['chat']);

  for (const { id } of [ana, stranger]) await beto.ok.post('/blocks', { userId: id });
  expect(await kindsOpenTo(ana, subjects)).toEqual(['collector', 'chat', 'message']);
  expect(await kindsOpenTo(stranger, subjects)).toEqual([]);
});

test('a report blocks its subject only when asked to, and a partner who has left can be reported', async () => {
  const { ana, beto, subjects } = await scene();
  const blocked = async () => (await ana.ok.get('/blocks')).blocks;
  await report(ana, 'listing', subjects.listing);
  expect(await blocked()).toEqual([]);
  const row = await stored(await report(ana, 'listing', subjects.listing, { block: true }));
  expect(row.evidence.exhibits).toHaveLength(1);
  expect(await blocked()).toMatchObject([{ userId: beto.id }]);

  await beto.ok.delete('/me');
  const late = await stored(await report(ana, 'message', subjects.message, { block: true }));
  expect(late.evidence.exhibits.at(-1).text).toContain('Pay first');
});

test('evidence outlives edits and removal, until 180 days after it is resolved', async () => {
  const { ana, beto, photo, listing, subjects } = await scene();
  const original = await ana.ok.get(pathOf(photo.url));
  const filed = [
    await report(ana, 'message', subjects.message),
    await report(ana, 'listing', listing.id),
  ];
  const ids = filed.map(({ body }) => body.id);
  const paths = (await Promise.all(filed.map(stored))).map(
    ({ evidence }) => evidence.exhibits.at(-1).photo,
  );

  const other = await beto.ok.post('/media?purpose=listing', await plainPhoto('red'));
  await beto.ok.patch(`/listings/${listing.id}`, { priceText: '5', mediaId: other.id });
  await beto.ok.patch('/me', { displayName: 'Someone else' });
  await server.command('hide', 'message', subjects.message);
  server.clock.advance(400 * DAY);
  await server.command('reports', 'resolve', ...ids);
  server.clock.advance(179 * DAY);
  await server.runJobs();

  const folder = temporaryFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  let printed = '';
  for (const id of ids)
    printed += (await server.command('reports', 'show', id, '--photos', folder)).out;
  for (const text of ['"Beto"', 'Pay first', '900 MXN']) expect(printed).toContain(text);
  const saved = await Promise.all(
    (await readdir(folder)).map((file) => readFile(join(folder, file))),
  );
  expect(saved).toEqual([original, original]);

  server.clock.advance(DAY);
  await server.runJobs();
  for (const reply of filed) expect(await stored(reply)).toBeUndefined();
  for (const path of paths) expect(await server.context.files.get(path)).toBeUndefined();
});

test('the operator gets one mail for a report, through a retried request and two days without mail', async () => {
  const [ana, beto] = [await signUp(server), await signUp(server)];
  const send = () =>
    report(ana, 'collector', beto.id, { note: 'A secret' }, { 'Idempotency-Key': 'k' });
  const { id } = (await send()).body;
  expect((await send()).body).toEqual({ id });

  const quiet = vi.spyOn(console, 'error').mockReturnValue();
  server.mailbox.refusing = true;
  for (let hour = 0; hour < 48; hour += 3) {
    await server.runJobs();
    server.clock.advance(3 * HOUR);
  }
  server.mailbox.refusing = false;
  quiet.mockRestore();
  expect(mailsAbout(id)).toEqual([]);
  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect(mailsAbout(id)).toMatchObject([{ text: expect.stringContaining(`reports show ${id}`) }]);
  expect(mailsAbout(id)[0].text + server.logs.join()).not.toContain('A secret');
});

test('the 21st report in a day is refused, and so is a note of 1,001 characters', async () => {
  const [ana, beto] = [await signUp(server), await signUp(server)];
  expect((await report(ana, 'collector', beto.id, { note: 'x'.repeat(1001) })).status).toBe(400);
  const replies = await Promise.all(
    Array.from({ length: 21 }, () => report(ana, 'collector', beto.id)),
  );
  expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, body: { error: { limit: 'reports' } } },
  ]);
  server.clock.advance(DAY);
  expect((await report(ana, 'collector', beto.id)).status).toBe(200);
});
