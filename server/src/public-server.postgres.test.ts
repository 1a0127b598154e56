import { once } from 'node:events';
import { request } from 'node:http';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { newId } from './platform/ids';
import { rateWindows } from './platform/schema';
import { digest } from './platform/secrets';
import { createClient } from './testing/client';
import { signUp } from './testing/people';
import { plainPhoto } from './testing/photos';
import { spawnServer } from './testing/process';
import { sendRaw, UPGRADE } from './testing/raw-request';
import { joinChat } from './testing/sockets';
import { openChat, signUpTrader } from './testing/trades';
import { useServer } from './testing/use-server';
import { newTown } from './testing/zones';

// Two processes on one database, set up as for the internet. Requests come as from a proxy.
const PUBLIC = { PUBLIC_URL: 'https://stickers.example', HOST: '127.0.0.1', EVERYONE_PRO: 'true' };
const server = useServer({ env: PUBLIC });
let second, ana, beto, chat;

beforeAll(async () => {
  // Ahead of the second process's real clock, so that no window ends while a test runs.
  server.clock.set(new Date(Date.now() + HOUR));
  const { DATA_DIR, DATABASE_URL, SMTP_URL } = server.context.settings;
  second = await spawnServer({ ...PUBLIC, DATA_DIR, DATABASE_URL, SMTP_URL });
  ana = await signUpTrader(server);
  beto = await signUp(server, { zoneId: ana.zoneId });
  chat = await openChat(ana, beto);
});
afterAll(() => second.stop('SIGKILL'));

const originOf = (turn) => [server, second][turn % 2].url;
const askForCode = (client, from, email = `${newId()}@example.test`) =>
  client.post('/auth/email/start', { email }, { 'X-Forwarded-For': from });

async function setUsed(limit, subject, used) {
  const id = digest(server.context, 'rate', limit, subject);
  await server.context.db.update(rateWindows).set({ used }).where(eq(rateWindows.id, id));
}

// prettier-ignore
const RATES = [
  ['messages', 60, MINUTE, (me) => me.post(`/chats/${chat}/messages`, { body: 'Hola' })],
  ['uploads', 30, MINUTE, async (me) => me.post('/media?purpose=listing', await plainPhoto())],
  ['scans', 300, HOUR, (me) => me.post('/scan', { albumId: ana.album.id })],
  ['newChats', 30, DAY, async (me) => me.post('/chats', { userId: (await signUp(server, { zoneId: ana.zoneId })).id })],
  ['zoneChanges', 10, DAY, async (me) => me.patch('/me', { zoneId: await newTown(server)() })],
  ['exports', 5, HOUR, (me) => me.get('/me/export')],
  ['codesPerAddress', 5, HOUR, (me) => askForCode(me, '192.0.2.1', 'a@example.test'), 'a@example.test'],
  ['codesPerIp', 600, HOUR, (me) => askForCode(me, '192.0.2.2'), '192.0.2.2'],
  ['passkeyAttemptsPerIp', 600, HOUR, (me) => me.post('/auth/passkey/options'), '127.0.0.1'],
];

test.each(RATES)(
  '%s stop at %i over both processes',
  async (limit, max, windowMs, use, subject) => {
    const spend = (turn) => use(createClient(originOf(turn), ana.token));
    expect((await spend(0)).status).toBe(200);
    await setUsed(limit, subject ?? ana.id, max - 2);
    const replies = await Promise.all([0, 1, 2, 3, 4, 5].map(spend));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429, 429, 429, 429]);

    const { body, headers } = await spend(0);
    expect(body.error).toMatchObject({ code: 'rate-limit', limit });
    expect(headers.get('Retry-After')).toBe(String(windowMs / SECOND));
  },
);

test.each([
  ['203.0.113.7', '198.51.100.1, 203.0.113.7', 429],
  ['203.0.113.7', '203.0.113.7, 10.0.0.2', 429],
  ['203.0.113.7', '::ffff:203.0.113.7', 429],
  ['203.0.113.7:50001', '203.0.113.7:50002', 429],
  ['203.0.113.7', '203.0.113.8', 200],
  ['2001:db8:0:1::a', '2001:db8:0:1:f::b', 429],
  ['2001:db8:0:1::a', '[2001:db8:0:1::a]:50001', 429],
  ['2001:db8:0:1::a', '2001:db8:0:2::a', 200],
])('once %s has had its codes, a request forwarded for %s gets %i', async (first, next, status) => {
  const { db } = server.context;
  await db.delete(rateWindows);
  await askForCode(server.guest, first);
  await db.update(rateWindows).set({ used: 600 });
  expect((await askForCode(second.guest, next)).status).toBe(status);
});

test('a person has ten sockets over both processes', async () => {
  server.clock.set(new Date());
  const sockets = await Promise.all(
    Array.from({ length: 10 }, (_, turn) => joinChat(originOf(turn), chat, beto.token)),
  );
  const headers = { ...UPGRADE, Authorization: `Bearer ${beto.token}` };
  const path = `/api/chats/${chat}/stream`;
  expect(await sendRaw(second.url, { method: 'GET', path, headers })).toMatchObject({
    status: 429,
    headers: { 'retry-after': '150' },
  });
  await Promise.all(sockets.map((socket) => socket.close()));
});

/** Starts a request to the second process, and resolves once that waits for its body. */
async function begin(path, headers?) {
  const sending = request(`${second.url}/api${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${ana.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
      ...headers,
    },
  }).on('error', () => undefined);
  await once(sending, 'continue');
  return sending;
}

test('a body that does not declare its size is limited too', async () => {
  const sending = await begin(`/chats/${chat}/messages`);
  const [reply] = await once(sending.end(`{"body":"Hola"}${' '.repeat(2 ** 20)}`), 'response');
  expect(reply.resume().statusCode).toBe(413);
});

test('SIGTERM lets a running request finish, and the log holds nothing private', async () => {
  const email = 'private@example.test';
  await askForCode(second.guest, '198.51.100.9', email);
  const code = server.mailbox.codeFor(email);
  await second.guest.ok.post('/auth/email/verify', { email, code });
  await second.guest.ok.get('/zones?text=private');
  (await begin('/media?purpose=listing', { 'Content-Length': 9 })).destroy();
  // PostgreSQL's error quotes the row that it refused, and the driver's the query's parameters.
  await server.context.db.execute(
    sql`alter table messages add constraint stuck check (body <> 'private')`,
  );
  const failed = await createClient(second.url, ana.token).post(`/chats/${chat}/messages`, {
    body: 'private',
  });
  expect([failed.status, failed.body]).toEqual([500, { error: { code: 'internal' } }]);

  const socket = await joinChat(second.url, chat, ana.token, { asBrowser: true });
  const sending = await begin(`/chats/${chat}/messages`);
  const stopped = second.stop('SIGTERM');
  expect(await socket.closed).toBe(1001);
  const [reply] = await once(sending.end('{"body":"private too"}'), 'response');
  expect(reply.resume().statusCode).toBe(200);

  const { status, out, error } = await stopped;
  expect(status).toBe(0);
  const traces = ['private', `\\b${code}\\b`, 'eyJ', '198.51.100.9', chat, '\\.[jt]s:\\d'];
  expect(out + error).not.toMatch(new RegExp(traces.join('|')));
  const lines = error
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/api/zones', status: 200 }));
  expect(lines.filter(({ msg }) => msg !== 'request')).toMatchObject([
    { during: 'POST /api/chats/:id/messages', code: '23514', constraint: 'stuck' },
  ]);
});
