import { openChat, requestChat, signUpTrader } from '../server/src/testing/trades';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a message with markup stays text, and is reported in two taps and its sender blocked', async ({
  server,
  open,
}) => {
  const name = '<b>Beto</b> {{name}} $t(back)';
  const body = '<img src=x onerror=alert(1)> [pay](//x.test) &amp;';
  const ana = await signUpTrader(server);
  const beto = await signUpTrader(server, { displayName: name, zoneId: ana.zoneId });
  const chatId = await requestChat(beto, ana);
  await beto.ok.post(`/chats/${chatId}/messages`, { body });

  const page = await open(ana, `/chats/${chatId}`);
  await expect(page.getByText(`${name} wants to trade.`)).toBeVisible();
  await expect(page.getByText(/Meet in a public place/)).toBeInViewport();
  await page.getByRole('log').getByText(body).click();
  await expect(page.getByRole('button', { name: `Block ${name}` })).toBeVisible();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: /Scam/ }).click();
  await page.getByRole('checkbox', { name: 'Also block this person' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page).toHaveURL('/chats');
  const { out } = await server.command('reports', 'list', '--about', beto.id);
  expect(out).toMatch(/^\S+ +\S+ +open +message +scam .*\n$/);
  expect((await ana.ok.get('/blocks')).blocks).toMatchObject([{ userId: beto.id }]);
  await expect(page.getByText(name)).toHaveCount(0);
});

test('someone suspended in the middle of a chat is told so, and how to appeal', async ({
  server,
  open,
}) => {
  const ana = await signUpTrader(server);
  const beto = await signUpTrader(server, { zoneId: ana.zoneId });
  const page = await open(beto, `/chats/${await openChat(beto, ana)}`);
  await expect(page.getByRole('log').getByText('Hello')).toBeVisible();

  await server.command('people', 'suspend', beto.email);
  await expect(page.getByText(/This account was suspended/)).toBeVisible();
  const [terms] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: 'How to appeal' }).click(),
  ]);
  await expect(terms.getByText(/To appeal/)).toBeInViewport();
  expect(await terms.evaluate(() => document.fonts.load('bold 1em Saira Condensed'))).toHaveLength(
    1,
  );
  await expectAccessible(terms);
});
