import sharp from 'sharp';
import { drawBacks } from '../server/src/features/demo/pictures/samples';
import { stickerId } from '../server/src/testing/albums';
import { signUpTrader } from '../server/src/testing/trades';
import { expectAccessible } from './support/accessibility';
import { chooseFromGallery } from './support/photos';
import { expect, test } from './support/test';

const READING = { timeout: 60_000 };
const photo = drawBacks(['MEX 2', 'ARG 17', 'BRA 5']);

test('Acceptance 3: Scan quota', async ({ server, open }) => {
  const ana = await signUpTrader(server);
  for (let scan = 0; scan < 10; scan++) await ana.ok.post('/scan', { albumId: ana.album.id });
  const page = await open(ana);
  const sent = [];
  page.on('request', (request) => /\/api\/(scan|media)/.test(request.url()) && sent.push(request));

  await page.getByRole('button', { name: 'Scan', exact: true }).click();

  await expect(page).toHaveURL(/paywall\?limit=scansPerMonth/);
  await expect(page.getByTestId('paywall')).toBeVisible();
  expect(sent).toEqual([]);
});

test('Acceptance 4: Scan confirm', async ({ server, open }) => {
  const ana = await signUpTrader(server, { copies: { 'ARG 17': 1 } });
  const page = await open(ana);
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByText('10 of 10 scans left this month')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Scan a photo' }).click();
  await chooseFromGallery(page, await photo);

  await expect(page.getByText('3 stickers found')).toBeVisible(READING);
  await expect(page.getByText('9 of 10 scans left this month')).toBeVisible();
  await expect(page.getByRole('group', { name: 'ARG 17', exact: true })).toContainText(
    'You have it',
  );
  await expectAccessible(page);
  expect(await ana.album.copies()).toEqual({ 'ARG 17': 1 });
  await page
    .getByRole('radiogroup', { name: 'BRA 5' })
    .getByRole('radio', { name: 'Reject' })
    .click();
  await page.getByRole('button', { name: 'Confirm 2 stickers' }).click();

  await expect(page.getByRole('button', { name: 'MEX 2, owned' })).toBeVisible();
  expect(await ana.album.copies()).toEqual({ 'MEX 2': 1, 'ARG 17': 2 });
  expect((await ana.ok.get('/me')).scansUsed).toBe(1);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(ana.album.copies).toEqual({ 'ARG 17': 1 });
});

test('a failed upload is retried after a reload, at 1600 px and for one scan', async ({
  server,
  open,
}) => {
  const ana = await signUpTrader(server);
  const page = await open(ana, '/scan');
  await page.route('**/api/scan/*/photo', (route) => route.abort());
  await page.getByRole('button', { name: 'Scan a photo' }).click();
  const sideways = sharp(await photo)
    .resize(2400)
    .rotate(-90)
    .withMetadata({ orientation: 6 });
  await chooseFromGallery(page, await sideways.toBuffer());
  await expect(page.getByText('Photo not sent')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  const upload = page.waitForRequest('**/api/scan/*/photo');
  await page.route('**/api/scan/*/photo', (route) => route.continue());
  await page.getByRole('button', { name: 'Retry' }).click();
  const { width, height } = await sharp((await upload).postDataBuffer()).metadata();
  expect([width, height]).toEqual([1600, 1147]);
  await expect(page.getByText('3 stickers found')).toBeVisible(READING);

  await page.reload();
  await expect(page.getByRole('button', { name: 'Confirm 3 stickers' })).toBeVisible();
  await expect(page.getByText('Photo not sent')).toBeHidden();
  expect((await ana.ok.get('/me')).scansUsed).toBe(1);
});

test('the Virtual Album shows crops in their slots, turns by a swipe and jumps to a team', async ({
  server,
  open,
}) => {
  const ana = await signUpTrader(server, { pro: true, copies: { 'MEX 3': 1 } });
  const { id } = await ana.ok.post('/scan', { albumId: ana.album.id });
  await ana.ok.put(`/scan/${id}/photo`, await photo);
  const choices = [{ stickerId: stickerId('MEX 2'), as: 'owned' }];
  await ana.ok.post(`/scan/${id}/confirm`, { choices });

  const page = await open(ana, '/virtual-album');
  const slot = (name) => page.getByRole('button', { name, exact: true });
  const scanned = slot('MEX 2, owned, with your photo');
  await expect(scanned).toBeInViewport({ ratio: 0.99 });
  await expect(scanned.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(slot('MEX 3, owned')).toHaveText('MEX3');
  await expectAccessible(page);

  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 4 });
  await page.mouse.up();
  await expect(slot('FWC 1, missing')).toBeInViewport();

  await slot('Jump to a team').click();
  await page.getByRole('button', { name: /^Brazil/ }).click();
  await slot('Next page').click();
  await slot('BRA 13, missing').click();
  await slot('Scan this sticker').click();
  await expect(page.getByText('Photograph BRA 13 for your Virtual Album.')).toBeVisible();
});
