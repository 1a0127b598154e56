import { MINUTE, SECOND } from '@sticker-trade/core/limits/durations';
import { startAlbum } from '../server/src/testing/albums';
import { signUp } from '../server/src/testing/people';
import { agree, requestChat, signUpTrader } from '../server/src/testing/trades';
import { newTown } from '../server/src/testing/zones';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('an alert leads to who has the sticker, and the cap to a purchase that comes back', async ({
  server,
  open,
}) => {
  const town = newTown(server);
  const ana = await signUp(server, { zoneId: await town(), displayName: 'Ana' });
  const beto = await signUp(server, { zoneId: await town(2), displayName: 'Beto' });
  await startAlbum(ana);
  await startAlbum(beto, { 'MEX 1': 2, 'MEX 2': 2 });
  server.clock.advance(15 * SECOND);
  await expect.poll(async () => (await ana.ok.get('/alerts')).unread).toBe(1);

  const page = await open(ana, '/alerts');
  await expect(page.getByText("You've had this month's free nearby alert")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'See PRO' }).click();
  await expect(page.getByText('The free plan has one nearby alert a month')).toBeVisible();
  await expect(page.getByText('MX$49.00 a month')).toBeVisible();
  await expect(page.getByText('Test purchase, no charge')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page).toHaveURL('/alerts');
  await expect(page.getByRole('button', { name: 'See PRO' })).toBeHidden();
  expect((await ana.ok.get('/me')).plan).toBe('pro');

  await page.getByText('MEX 1 and 1 more are nearby').click();
  await expect(page.getByText('≤ 2 km · 0 trades')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('≤ 2 km · 0 trades').click();
  await expect(page).toHaveURL(`/collectors/${beto.id}`);
});

test('reserving, filters, stats and the Virtual Album each open the Paywall by name', async ({
  server,
  open,
}) => {
  const ana = await signUpTrader(server, { copies: { 'MEX 1': 2 } });
  const beto = await signUpTrader(server, { zoneId: ana.zoneId });
  const { chatId } = await agree(ana, beto, { give: ['MEX 1'] });
  const page = await open(ana, `/chats/${chatId}`);
  await page.getByRole('button', { name: 'Offer options' }).click();
  await page.getByRole('button', { name: /^Reserve/ }).click();
  await expect(page.getByTestId('paywall')).toContainText('Reserving a meet-up is part of PRO');

  for (const [path, name, limit] of [
    ['/matches', /^Filters/, 'Match filters are part of PRO'],
    ['/profile', /^Stats/, 'Stats are part of PRO'],
    ['/virtual-album', /^See PRO/, 'The Virtual Album is part of PRO'],
  ] as const) {
    await page.goto(path);
    await page.getByRole('button', { name }).click();
    await expect(page.getByTestId('paywall')).toContainText(limit);
  }
});

test("a mail's link turns these mails off with no sign-in", async ({ server, open }) => {
  const ana = await signUp(server);
  const beto = await signUp(server, { zoneId: ana.zoneId });
  await ana.ok.post(`/chats/${await requestChat(ana, beto)}/messages`, { body: 'Hello' });
  server.clock.advance(15 * MINUTE);
  await expect.poll(() => server.mailbox.to(beto.email)).toHaveLength(1);

  const page = await open(null, /\/mail\/stop\/\S+/.exec(server.mailbox.to(beto.email)[0].text)[0]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Stop these emails' }).click();
  await expect(page.getByText('Done.')).toBeVisible();
  expect((await beto.ok.get('/me')).mailEnabled).toBe(false);
});

test('Settings saves the alert radius and both switches', async ({ server, open }) => {
  const ana = await signUp(server);
  const page = await open(ana, '/settings');
  await page.getByRole('button', { name: 'Decrease Alert radius' }).click();
  await page.getByRole('switch', { name: /Email me/ }).click();
  await expect.poll(() => ana.ok.get('/me')).toMatchObject({ radiusKm: 4, mailEnabled: false });
  await page.getByRole('switch', { name: /Nearby alerts/ }).click();
  await expect.poll(() => ana.ok.get('/me')).toMatchObject({ alertsEnabled: false });
});

test('the service worker shows a push', async ({ server, open }) => {
  const page = await open(null, '/', { serviceWorkers: 'allow', permissions: ['notifications'] });
  const devtools = await page.context().newCDPSession(page);
  const registered = new Promise<string>((resolve) => {
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    });
  });
  await devtools.send('ServiceWorker.enable');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await devtools.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: await registered,
    data: JSON.stringify({
      title: 'MEX 1 is nearby',
      body: 'Beto has it.',
      tag: 'nearby',
      path: '/alerts',
    }),
  });
  const shown = () =>
    page.evaluate(async () => {
      const list = await (await navigator.serviceWorker.ready).getNotifications();
      return list.map(({ title, data }) => [title, data.path]);
    });
  await expect.poll(shown).toEqual([['MEX 1 is nearby', '/alerts']]);
});
