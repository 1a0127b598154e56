import { plainPhoto, publish } from '../server/src/testing/photos';
import { signUpTrader } from '../server/src/testing/trades';
import { expectAccessible } from './support/accessibility';
import { chooseFromGallery } from './support/photos';
import { expect, test } from './support/test';

const copies = { 'FWC 1': 3, 'GER 7': 2 };

async function tapSell(page) {
  await page.getByRole('button', { name: /^FWC 1,/ }).click();
  await page.getByRole('button', { name: 'Sell' }).click();
}

test('Acceptance 11: Selling gate', async ({ server, open }) => {
  const free = await open(await signUpTrader(server, { copies }));
  await tapSell(free);
  await expect(free).toHaveURL(/paywall\?limit=listings/);

  const seller = await signUpTrader(server, { copies, pro: true });
  const page = await open(seller);
  await tapSell(page);
  await page.getByLabel('Price').fill('25');
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await chooseFromGallery(page, await plainPhoto());
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('For sale')).toBeVisible();
  expect((await seller.ok.get('/listings')).listings).toMatchObject([
    { priceText: '25', currency: 'MXN', sticker: { number: 'FWC 1' } },
  ]);
});

test('a free buyer finds a listing and contacts its seller, who sells it in the chat', async ({
  server,
  open,
}) => {
  const seller = await signUpTrader(server, { copies, pro: true });
  const buyer = await signUpTrader(server, {
    zoneId: seller.zoneId,
    displayName: 'Beto',
    copies: { 'FWC 1': 1 },
  });
  await publish(seller, 'FWC 1');
  const listing = await publish(seller, 'GER 7');

  const page = await open(buyer, '/market');
  await expect(page.getByRole('button', { name: 'Contact' })).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: "Only what I'm missing" }).click();
  await expect(page.getByRole('button', { name: 'Contact' })).toHaveCount(1);
  await page.getByRole('link', { name: /GER 7/ }).click();
  await expect(page.getByRole('button', { name: 'Report listing' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Contact' }).click();
  await expect(page).toHaveURL(/\/chats\/\w+/);

  const selling = await open(seller, `/listings/${listing.id}`);
  await selling.getByRole('button', { name: 'Mark sold' }).click();
  await selling.getByRole('button', { name: /Beto/ }).click();
  await expect(selling).toHaveURL(page.url());
  const [chat] = (await buyer.ok.get('/chats')).chats;
  expect(chat.prompt).toBe('answer');
  expect((await buyer.ok.get(`/listings/${listing.id}`)).status).toBe('sold');
});
