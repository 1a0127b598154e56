import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY, MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { newId } from '../../platform/ids';
import { stickerId } from '../../testing/albums';
import { signUp } from '../../testing/people';
import { startBrowserPushService, startExpoService } from '../../testing/push-services';
import { useServer } from '../../testing/use-server';
import { notifier } from './notifier';

let expo, browsers;
beforeAll(
  async () =>
    void ([expo, browsers] = await Promise.all([
      startExpoService('secret'),
      startBrowserPushService(),
    ])),
);
afterAll(() => Promise.all([expo.close(), browsers.close()]));
const server = useServer(() => ({
  env: { EXPO_PUSH_URL: expo.url, EXPO_ACCESS_TOKEN: 'secret', WEB_PUSH_ORIGINS: browsers.url },
}));

let sender;
beforeEach(async () => {
  sender ??= await signUp(server, { displayName: 'Ana' });
  expo.requests.length = expo.taken.length = expo.failures.length = 0;
});

async function phone(name = newId(), profile = {}) {
  const [person, token] = [await signUp(server, profile), `ExponentPushToken[${name}]`];
  await person.ok.put('/push/device', { channel: 'expo', token });
  return { ...person, pushToken: token };
}
async function browser() {
  const person = await signUp(server);
  const subscribed = browsers.subscribe((await person.ok.get('/push/key')).publicKey);
  await person.ok.put('/push/device', subscribed.device);
  return { ...person, ...subscribed };
}
function queue(people, buzz = true) {
  const facts = {
    type: 'nearby',
    subjectId: stickerId('MEX 1'),
    more: 0,
    distanceKm: 2,
    preview: '',
    seq: 0,
    buzz,
  } as const;
  return server.transact((scope) =>
    notifier.send(
      scope,
      people.map(({ id }) => ({ userId: id, fromUserId: sender.id, ...facts })),
    ),
  );
}
async function alert(...people) {
  await queue(people);
  await server.runJobs();
}
async function pass(ms, times = 1) {
  for (let turn = 0; turn < times; turn += 1) {
    server.clock.advance(ms);
    await server.runJobs();
  }
}
const reached = () => expo.taken.map(({ to }) => to).sort();

test('a phone is pushed the alert in its language, and not one that only waits in the list', async () => {
  const beto = await phone(newId(), { language: 'es' });
  await queue([beto], false);
  await alert(beto);
  expect(expo.taken).toMatchObject([
    {
      to: beto.pushToken,
      channelId: 'default',
      title: 'MEX 1 está cerca',
      body: 'Ana (≤ 2 km) tiene una repetida nueva que te falta.',
      data: { type: 'nearby', stickerId: stickerId('MEX 1') },
    },
  ]);
});

test('pushes go 100 to a request and 600 to a second', async () => {
  await alert(...Array(650).fill(await phone()));
  expect(expo.requests.map(({ length }) => length)).toEqual(Array(6).fill(100));
  await pass(SECOND);
  expect(expo.taken).toHaveLength(650);
});

test('an outage is retried three times at most and logged, and a refusal is not retried', async () => {
  const beto = await phone();
  expo.failures.push(429, 503);
  await alert(beto);
  await pass(5 * MINUTE, 5);
  expect([expo.requests.length, expo.taken.length]).toEqual([3, 1]);

  expo.failures.push(500, 429, 500, 429, 400);
  await alert(beto);
  await pass(5 * MINUTE, 6);
  expect(expo.requests).toHaveLength(3 + 4);
  expect(server.logs.join()).toMatch(/"retries":3.*TOO_MANY_REQUESTS.*push failed/);
  expect(server.logs.join()).not.toContain(beto.pushToken);

  await alert(beto);
  await pass(5 * MINUTE, 2);
  expect([expo.requests.length, expo.taken.length]).toEqual([8, 1]);
});

test('a token that its ticket or its receipt calls dead is never used again', async () => {
  const [alive, gone, uninstalled] = [await phone(), await phone(), await phone()];
  expo.ticketErrors.set(gone.pushToken, 'DeviceNotRegistered');
  expo.receiptErrors.set(uninstalled.pushToken, 'DeviceNotRegistered');
  await alert(alive, gone, uninstalled);
  await pass(15 * MINUTE);
  await alert(alive, gone, uninstalled);
  expect(expo.requests.at(-1).map(({ to }) => to)).toEqual([alive.pushToken]);
});

test('a receipt that is not ready after 15 minutes is asked for again', async () => {
  const late = await phone();
  expo.receiptErrors.set(late.pushToken, 'DeviceNotRegistered');
  expo.unready.add(late.pushToken);
  await alert(late);
  await pass(15 * MINUTE);
  expo.unready.clear();
  await pass(45 * MINUTE);
  await alert(late);
  expect(reached()).toEqual([late.pushToken]);
});

test('receipts that ask to slow down count towards the same three retries', async () => {
  const beto = await phone();
  expo.receiptErrors.set(beto.pushToken, 'MessageRateExceeded');
  await alert(beto);
  await pass(DAY / 24, 12);
  expect(expo.taken).toHaveLength(4);
});

test("another project's token does not cost the rest of its batch their push", async () => {
  const people = [await phone('a'), await phone('foreign'), await phone('z')];
  await alert(...people);
  expect(reached()).toEqual(people.map(({ pushToken }) => pushToken));
});

test('a token ends with its sign-in, and follows the next account on that phone', async () => {
  const [signedOut, replaced] = [await phone(), await phone('shared')];
  await queue([signedOut, replaced]);
  await signedOut.ok.post('/auth/sign-out');
  const current = await phone('shared');
  await alert(signedOut, replaced);
  expect(reached()).toEqual([]);
  await alert(current);
  expect(reached()).toEqual([current.pushToken]);
});

test('a browser gets a signed push that only it can read, until its subscription is gone', async () => {
  const beto = await browser();
  beto.failures.push(429);
  await alert(beto);
  await pass(MINUTE);
  expect(beto.shown).toMatchObject([
    { title: 'MEX 1 is nearby', path: `/alerts/${encodeURIComponent(stickerId('MEX 1'))}` },
  ]);

  beto.failures.push(410);
  await alert(beto);
  await alert(beto);
  await pass(MINUTE);
  expect(beto.shown).toHaveLength(1);
});

test('an unknown push service, a broken key and a malformed token are refused', async () => {
  const { device, put } = await browser();
  for (const given of [
    { ...device, token: `${server.url}/api/health` },
    { ...device, keys: { ...device.keys, p256dh: 'B'.repeat(87) } },
    { channel: 'expo', token: 'hello' },
  ]) {
    expect((await put('/push/device', given)).body).toEqual({ error: { code: 'push-refused' } });
  }
});
