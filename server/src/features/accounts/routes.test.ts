import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '@sticker-trade/core/limits/durations';
import { spendRate } from '../../platform/rates';
import { createClient } from '../../testing/client';
import { signIn, signUp } from '../../testing/people';
import { useServer } from '../../testing/use-server';
import { newTown } from '../../testing/zones';
import { emailCodes } from './schema';

const server = useServer();

const start = (email, headers?) => server.guest.post('/auth/email/start', { email }, headers);
const verify = (email, code, headers?) =>
  server.guest.post('/auth/email/verify', { email, code }, headers);
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(email) {
  await start(email);
  return server.mailbox.codeFor(email);
}

test('a mailed code signs in once, whatever the case and spaces of the address', async () => {
  const started = await start('  Once@Example.TEST ');
  const code = server.mailbox.codeFor('once@example.test');
  expect(started.body).toEqual({ delivery: 'mail' });
  expect(JSON.stringify(await server.context.db.select().from(emailCodes))).not.toMatch(
    new RegExp(`${code}|once@`),
  );

  const { body } = await verify('ONCE@example.test', code);
  const me = await createClient(server.url, body.token).ok.get('/me');
  expect(me).toMatchObject({
    id: body.userId,
    email: 'once@example.test',
    plan: 'free',
    adult: false,
    zoneId: null,
    scansUsed: 0,
  });
  expect((await verify('once@example.test', code)).body.error.code).toBe('wrong-code');
  expect(server.logs.join()).not.toMatch(new RegExp(`"${code}|once@|${body.token}`));
});

test('a known address gets the same answer as an unknown one, and its own account', async () => {
  const known = await signUp(server);
  expect((await start(known.email)).body).toEqual((await start('unknown@example.test')).body);
  expect((await verify(known.email, server.mailbox.codeFor(known.email))).body.userId).toBe(
    known.id,
  );
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await codeFor('early@example.test'), await codeFor('late@example.test')];
  server.clock.advance(10 * MINUTE - 1);
  expect((await verify('early@example.test', early)).status).toBe(200);
  server.clock.advance(1);
  expect((await verify('late@example.test', late)).status).toBe(400);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong guesses at once, the right code gives %i', async (guesses, status) => {
  const email = `guess${guesses}@example.test`;
  const code = await codeFor(email);
  await Promise.all(
    Array.from({ length: guesses }, (_, n) =>
      verify(email, another(code), { 'Idempotency-Key': `k${n}` }),
    ),
  );
  expect((await verify(email, code)).status).toBe(status);
});

test('an address gets five codes an hour', async () => {
  const replies = await Promise.all(Array.from({ length: 7 }, () => start('many@example.test')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  expect(replies.find(({ status }) => status === 429).headers.get('Retry-After')).toBe('3600');
  server.clock.advance(HOUR);
  expect((await start('many@example.test')).status).toBe(200);
});

test('an IP address gets 600 codes an hour', async () => {
  server.clock.advance(HOUR);
  await server.transact(async (scope) => {
    for (let n = 0; n < 599; n++) await spendRate(scope, 'codesPerIp', '127.0.0.1');
  });
  expect((await start('last@example.test')).status).toBe(200);
  expect((await start('beyond@example.test')).body.error.limit).toBe('codesPerIp');
  server.clock.advance(HOUR);
});

test('retried requests send one mail and give one token', async () => {
  const key = { 'Idempotency-Key': 'retried' };
  await Promise.all([start('retry@example.test', key), start('retry@example.test', key)]);
  expect(server.mailbox.to('retry@example.test')).toHaveLength(1);
  const code = server.mailbox.codeFor('retry@example.test');
  const first = await verify('retry@example.test', code, key);
  expect(first.status).toBe(200);
  expect((await verify('retry@example.test', code, key)).body).toEqual(first.body);
});

test('a mail that could not be sent is reported, and a retry sends it', async () => {
  const key = { 'Idempotency-Key': 'unsent' };
  server.mailbox.refusing = true;
  expect((await start('down@example.test', key)).body.error.code).toBe('mail-failed');
  server.mailbox.refusing = false;
  await start('down@example.test', key);
  expect(
    (await verify('down@example.test', server.mailbox.codeFor('down@example.test'))).status,
  ).toBe(200);
});

test('the mail is in the language asked for', async () => {
  await server.guest.ok.post('/auth/email/start', { email: 'es@example.test', language: 'es' });
  expect(server.mailbox.to('es@example.test')[0].subject).toMatch(/^\d{6} es tu código/);
});

test('signing out, or removing a device, ends that sign-in alone', async () => {
  const first = await signUp(server);
  const [second, third, stranger] = [
    await signIn(server, first.email),
    await signIn(server, first.email),
    await signUp(server),
  ];
  await first.ok.post('/auth/sign-out');
  const { devices } = await second.ok.get('/me/devices');
  const other = devices.find(({ current }) => !current);
  expect(devices.map(({ current }) => current)).toEqual([true, false]);
  expect((await stranger.delete(`/me/devices/${other.id}`)).status).toBe(404);
  await second.ok.delete(`/me/devices/${other.id}`);
  const replies = await Promise.all([first, second, third].map((person) => person.get('/me')));
  expect(replies.map(({ status }) => status)).toEqual([401, 200, 401]);
});

test('a token with another signature is refused', async () => {
  const [one, two] = [await signUp(server), await signUp(server)];
  const forged = one.token.replace(/[^.]+$/, two.token.split('.')[2]);
  expect((await createClient(server.url, forged).get('/me')).status).toBe(401);
});

test.each([
  ['A', 400],
  ['  Al  ', 200],
  ['⚽'.repeat(30), 200],
  ['a'.repeat(31), 400],
  ['a\0b', 400],
])('the name %j gives %i', async (displayName, status) => {
  expect((await (await signUp(server)).patch('/me', { displayName })).status).toBe(status);
});

test('a person picks a known zone, and changes it at most ten times a day', async () => {
  const [person, town] = [await signUp(server), newTown(server)];
  expect((await person.patch('/me', { zoneId: 'nowhere' })).status).toBe(404);
  for (let km = 1; km <= 10; km++) await person.ok.patch('/me', { zoneId: await town(km) });
  expect((await person.patch('/me', { zoneId: await town(11) })).body.error).toMatchObject({
    code: 'rate-limit',
    limit: 'zoneChanges',
  });
});

test('the profile cannot set the plan, and the saved radius is clamped to it', async () => {
  const me = await (await signUp(server)).ok.patch('/me', { plan: 'pro', radiusKm: 40 });
  expect(me).toMatchObject({ plan: 'free', radiusKm: 5 });
  expect(await (await signUp(server, { pro: true })).ok.get('/me')).toMatchObject({
    plan: 'pro',
    radiusKm: 50,
  });
});
