import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { startAlbum } from '../server/src/testing/albums';
import { addPasskey, signIn, signUp } from '../server/src/testing/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('a person downloads their data, deletes their account, and leaves nothing on the device', async ({
  server,
  open,
}) => {
  const ana = await signUp(server, { displayName: '<b>Ana</b>' });
  await startAlbum(ana, { 'MEX 2': 3 });
  const page = await open(ana);
  const saved = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await button(page, /^FWC 1\b/).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^Settings/).click();
  await button(page, /^My data/).click();

  const downloading = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const files = unzipSync(readFileSync(await (await downloading).path()));
  const json = (name: string) => JSON.parse(strFromU8(files[name]));
  expect(json('account.json')).toMatchObject({ email: ana.email, displayName: '<b>Ana</b>' });
  expect(json('albums.json')[0].stickers).toMatchObject([
    { number: 'FWC 1', copies: 1 },
    { number: 'MEX 2', copies: 3 },
  ]);

  await button(page, 'Delete account').click();
  await button(page, 'Keep my account').click();
  await ana.ok.get('/me');
  expect(await saved()).toContain(`account/${ana.id}`);
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect((await ana.get('/me')).status).toBe(401);
  await page.reload();
  await expect(page.getByLabel('Email')).toBeVisible();
  expect(await saved()).not.toMatch(new RegExp(`${ana.id}|${ana.email}`));
});

test('the plain page deletes an account with no sign-in', async ({ server, open }) => {
  const ana = await signUp(server);
  const page = await open(null, '/delete-account');
  await page.getByLabel('Email').fill(ana.email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill('1');
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await expectAccessible(page);

  await page.getByLabel('6-digit code').fill(server.mailbox.codeFor(ana.email));
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('status')).toContainText('Your account is deleted');
  expect((await ana.get('/me')).status).toBe(401);
});

test("a lost phone's passkey and sign-in are removed from another device", async ({
  server,
  open,
}) => {
  const ana = await signUp(server);
  const lost = await signIn(server, ana.email);
  await addPasskey(server, ana);
  const page = await open(ana, '/security');

  await button(page, 'Remove the passkey from Android').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Android')).toHaveCount(0);
  expect((await ana.ok.get('/me/passkeys')).passkeys).toEqual([]);

  await button(page, 'Sign out of Test').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText(/^Last used/)).toHaveCount(0);
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  expect((await lost.get('/me')).status).toBe(401);
});
