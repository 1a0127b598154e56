import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { signUpTrader } from '../server/src/testing/trades';
import { expectAccessible } from './support/accessibility';
import { pointCameraAt } from './support/fake-camera';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
/** A sheet fades in, and a code that is still faint cannot be read. */
const SETTLED = { animations: 'disabled' } as const;
const qrOf = (page: Page) => page.getByRole('img', { name: 'My QR code' }).screenshot(SETTLED);

/** Owned or repeated in no pattern, so that the QR code is as dense as a real album's. */
function busyAlbum(seed: number, overrides: Record<string, number>) {
  const copies = () => 1 + ((seed = (seed * 48_271) % 2_147_483_647) % 4);
  return {
    ...Object.fromEntries(NATIONAL_TEAMS.stickers.map(({ number }) => [number, copies()])),
    ...overrides,
  };
}

async function choose(
  page: Page,
  name: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(file);
}

test('a pasted list fills the album, can be undone, and leads to matches', async ({
  server,
  open,
}) => {
  const beto = await signUpTrader(server, {
    displayName: 'Beto',
    copies: { 'MEX 3': 2, 'MEX 8': 2 },
  });
  const ana = await signUpTrader(server, { zoneId: beto.zoneId });
  const page = await open(ana, '/lists/import');
  await page
    .getByLabel('Your list')
    .fill('Me faltan\nMéxico 3, 8 y 21\nARG 9\n\nRepetidas\nargentina 17 x2, 9');
  await expectAccessible(page);
  await button(page, 'Preview').click();

  await expect(text(page, 'Line 2: Not a sticker of this album.')).toBeVisible();
  await page.getByRole('group', { name: 'ARG 9' }).getByText('Missing').click();
  await page.getByRole('switch', { name: /Everything else is owned/ }).click();
  await expectAccessible(page);
  await button(page, 'Apply 977 changes').click();
  await button(page, 'Undo').click();
  await button(page, 'Apply 977 changes').click();
  await expect(text(page, 'Your album now has 977 of 980.')).toBeVisible();
  await button(page, 'See my matches').click();

  await expect(text(page, 'Beto')).toBeVisible();
  await expect.poll(async () => (await ana.album.copies())['ARG 17']).toBe(3);
});

test('a screenshot of my QR code and my CSV file both read back as my album', async ({
  server,
  open,
}) => {
  const ana = await signUpTrader(server, { copies: busyAlbum(1, { '00': 0 }) });
  const page = await open(ana, '/lists/share', { deviceScaleFactor: 2 });
  const download = page.waitForEvent('download');
  await button(page, /CSV/).click();
  const csv = await readFile(await (await download).path());
  await expectAccessible(page);
  await button(page, 'Show my QR code').click();
  await expect(page.getByRole('img', { name: 'My QR code' })).toBeVisible();
  const screenshot = await page.screenshot(SETTLED);

  await page.goto('/lists/import');
  await choose(page, 'QR code in a screenshot', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: screenshot,
  });
  await expect(text(page, 'Your album already says the same.')).toBeVisible();
  await button(page, 'Change the list').click();
  await choose(page, 'Open a text or CSV file', {
    name: 'a.csv',
    mimeType: 'text/csv',
    buffer: csv,
  });
  await expect(page.getByRole('radio', { name: /^3 spares/ })).toBeChecked();
  await expect(text(page, 'Your album already says the same.')).toBeVisible();
});

test('two people swap by QR code with the network off', async ({ server, open }) => {
  const ana = await signUpTrader(server, {
    copies: busyAlbum(1, { 'MEX 2': 3, 'MEX 3': 2, 'ARG 4': 0, 'ARG 5': 0 }),
  });
  const beto = await signUpTrader(server, {
    copies: busyAlbum(2, { 'MEX 2': 0, 'MEX 3': 0, 'ARG 4': 2, 'ARG 5': 2 }),
  });
  const phones = await Promise.all(
    [ana, beto].map(async (person) => {
      const page = await open(person, '/swap', { serviceWorkers: 'allow', deviceScaleFactor: 2 });
      await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
        timeout: 60_000,
      });
      const code = await qrOf(page);
      await page.context().setOffline(true);
      return { page, code };
    }),
  );

  for (const [at, { page }] of phones.entries()) {
    await pointCameraAt(page, phones[1 - at].code);
    await button(page, 'Scan their code').click();
    await expect(text(page, 'You get 2, you give 2')).toBeVisible();
    await button(page, 'Tick off one by one').click();
    await page.getByLabel(at === 0 ? 'ARG 4' : 'MEX 2').click();
    await page.getByRole('radio', { name: /You give/ }).click();
    await page.getByLabel(at === 0 ? 'MEX 2' : 'ARG 4').click();
    if (at === 0) await expectAccessible(page);
    await button(page, 'Apply to my album').click();
    await expect(text(page, '1 new sticker')).toBeVisible();
  }

  for (const { page } of phones) await page.context().setOffline(false);
  await expect.poll(ana.album.copies).toMatchObject({ 'MEX 2': 2, 'MEX 3': 2, 'ARG 4': 1 });
  await expect.poll(beto.album.copies).toMatchObject({ 'MEX 2': 1, 'ARG 4': 1, 'ARG 5': 2 });
  expect(await ana.ok.get('/me')).toMatchObject({ completedTrades: 0 });
});

test("a share link's visitor sees the swap, joins and chats, until it is turned off", async ({
  server,
  open,
}) => {
  const ana = await signUpTrader(server, {
    displayName: 'Ana',
    copies: { 'MEX 2': 2, 'MEX 3': 2 },
  });
  const hers = await open(ana, '/lists/share');
  await button(hers, 'Create a link').click();
  const address = await text(hers, /\/s\/\w+/).innerText();

  const page = await open(null, address);
  await button(page, 'Compare with my list').click();
  await page.getByLabel('Your list').fill('Need MEX 2, BRA 1\nSwaps ARG 4, 5');
  await button(page, 'See the swap').click();
  await expect(text(page, 'You can get 1 and give 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Join and chat with Ana').click();

  await page.getByLabel('Email').fill('visitor@example.test');
  await button(page, 'Email me a code').click();
  await expect(text(page, /We sent a code/)).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.mailbox.codeFor('visitor@example.test'));
  await page.getByLabel('Display name').fill('Beto');
  await page.getByLabel('Neighbourhood or city').fill('Centro, Guadalajara');
  await button(page, /^Centro, Guadalajara, Jalisco/).click();
  await page.getByRole('checkbox', { name: /I am 18 or older/ }).click();
  await button(page, 'Continue').click();

  await button(page, 'Fill my album from my list').click();
  await button(page, 'Apply 2 changes').click();
  await button(page, 'Continue').click();
  await button(page, 'Chat with Ana').click();
  await expect(page).toHaveURL(/\/chats\/\w+$/);

  await button(hers, 'Turn off the link').click();
  await hers.getByRole('dialog').getByRole('button', { name: 'Turn off the link' }).click();
  await expect(button(hers, 'Create a link')).toBeVisible();
  await page.goto(address);
  await expect(text(page, 'This link no longer works')).toBeVisible();
});
