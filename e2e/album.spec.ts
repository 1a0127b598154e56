import type { Page } from '@playwright/test';
import { startAlbum } from '../server/src/testing/albums';
import { signUp } from '../server/src/testing/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';
import { weakSignal } from './support/weak-signal';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const tile = (page: Page, number: string) =>
  page.getByRole('button', { name: new RegExp(`^${number},`) });

test('Acceptance 2: Tap cycle', async ({ server, open }) => {
  const ana = await signUp(server);
  const album = await startAlbum(ana);
  const page = await open(ana);

  await button(page, 'MEX 2, missing').click();
  await button(page, 'MEX 2, owned').click();
  await expect(button(page, 'MEX 2, duplicate +1')).toContainText('+1');
  await expect(page.getByText('1/980')).toBeVisible();
  await expect.poll(album.copies).toEqual({ 'MEX 2': 2 });
  await expectAccessible(page);

  await tile(page, 'MEX 2').click();
  await expect(page.getByText('All missing — start scanning or tap stickers')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'MEX 2, duplicate +1')).toBeVisible();
});

test('taps made offline, in two tabs, survive a reload and reach the server', async ({
  server,
  open,
}) => {
  const ana = await signUp(server);
  const album = await startAlbum(ana, { 'FWC 4': 1 });
  const signal = await weakSignal(server.url);
  const first = await open(ana, '/', { serviceWorkers: 'allow', baseURL: signal.url });
  await expect(button(first, 'FWC 4, owned')).toBeVisible();
  await first.evaluate(() => navigator.serviceWorker.ready);
  await first.context().setOffline(true);
  // Playwright's offline mode is set tab by tab, so the line itself is cut too.
  signal.fate = () => 'lost';

  await tile(first, 'FWC 1').dblclick();
  await tile(first, 'FWC 4').click();
  const second = await first.context().newPage();
  await second.goto('/');
  await tile(second, 'FWC 2').click();
  await expect(button(first, 'FWC 2, owned')).toBeVisible();
  await second.close();
  await tile(first, 'FWC 3').click();
  await expect(button(first, 'FWC 3, owned')).toBeVisible();
  await first.reload();
  await expect(button(first, 'FWC 1, duplicate +1')).toBeVisible();
  await expect(first.getByText('4/980')).toBeVisible();

  await album.set({ 'FWC 4': 5 });
  signal.fate = () => 'fine';
  await first.context().setOffline(false);
  await expect.poll(album.copies).toEqual({ 'FWC 1': 2, 'FWC 2': 1, 'FWC 3': 1, 'FWC 4': 5 });
  await expect(button(first, 'FWC 4, duplicate +4')).toBeVisible();
  const notice = first.getByText(/replaced yours: FWC 4$/);
  await expect(notice).toBeVisible();
  await first.reload();
  await expect(notice).toBeVisible();
  signal.close();
});

test('the grid is searched, filtered, jumped through and worked by keyboard', async ({
  server,
  open,
}) => {
  const ana = await signUp(server);
  const album = await startAlbum(ana, { 'PAN 1': 4 });
  const page = await open(ana);

  await page.getByRole('button', { name: /^Mexico.*Jump to a team/ }).click();
  await button(page, 'Panama, 1 of 20').click();
  await expect(tile(page, 'PAN 1')).toBeInViewport({ ratio: 1 });
  await tile(page, 'PAN 1').focus();
  for (const key of ['ArrowRight', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(button(page, 'PAN 7, owned')).toBeFocused();

  await tile(page, 'PAN 1').click();
  await page.getByRole('textbox', { name: 'Duplicates' }).fill('12');
  await button(page, 'Save').click();

  await page.getByRole('radio', { name: /^Missing/ }).click();
  await tile(page, 'MEX 20').scrollIntoViewIfNeeded();
  await button(page, 'Search').click();
  await page.keyboard.type('alemania');
  await expect(tile(page, 'GER 1')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type(' 13');
  await expect(page.getByRole('button', { name: /, missing$/ })).toHaveCount(1);
  await tile(page, 'GER 13').click();
  await expect(button(page, 'GER 13, owned')).toBeVisible();
  await expect.poll(album.copies).toEqual({ 'PAN 1': 13, 'PAN 7': 1, 'GER 13': 1 });
});

test('a second album opens the Paywall, and switching loses neither', async ({ server, open }) => {
  const ana = await signUp(server);
  await startAlbum(ana, { 'FWC 1': 3 });
  const page = await open(ana);

  await button(page, 'Albums').click();
  await expect(button(page, 'Start: Liga MX')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start: Liga MX').click();
  await expect(page).toHaveURL(/paywall\?limit=activeAlbums/);

  await page.goBack();
  await button(page, 'Switch to this one: Liga MX').click();
  await expect(page.getByText('0/327', { exact: true })).toBeVisible();
  await button(page, 'Albums').click();
  await button(page, 'Switch to this one: National Teams').click();
  await expect(button(page, 'FWC 1, duplicate +2')).toBeVisible();
});

test('the keypad says new or duplicate after three presses', async ({ server, open }) => {
  const ana = await signUp(server);
  const album = await startAlbum(ana);
  const page = await open(ana, '/packets');

  for (const key of ['A', 'ARG', '17']) await button(page, key).click();
  await expect(page.getByText('New!')).toBeVisible();
  await page.keyboard.type('arg 17mex1\n');
  await expect(page.getByRole('img', { name: '2 new' })).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('Duplicate', { exact: true })).toBeVisible();
  await expect.poll(album.copies).toEqual({ 'ARG 17': 2 });
  await expectAccessible(page);
});

test('Stats show a PRO collector the packets ahead and what is scarce', async ({
  server,
  open,
}) => {
  const ana = await signUp(server, { pro: true });
  await startAlbum(ana, { 'MEX 1': 2 });
  await startAlbum(await signUp(server, { zoneId: ana.zoneId }), { 'MEX 2': 2 });
  const page = await open(ana, '/stats');

  await expect(page.getByText('1,042')).toBeVisible();
  await expect(page.getByText('Among 1 collector within 50 km.')).toBeVisible();
  await page.getByRole('radio', { name: 'My duplicates' }).click();
  await expect(page.getByRole('img', { name: 'MEX 1' })).toBeVisible();
  await expectAccessible(page);
});
