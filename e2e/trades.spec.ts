import { DAY } from '@sticker-trade/core/limits/durations';
import { reputations } from '../server/src/features/ratings/schema';
import { agree, openChat, propose, requestChat, signUpTrader } from '../server/src/testing/trades';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

async function pair(server, { pro = false } = {}) {
  const copies = { 'MEX 2': 2, 'MEX 3': 3, 'MEX 4': 2 };
  const ana = await signUpTrader(server, { displayName: 'Ana', pro, copies });
  const beto = await neighbour(server, ana, 'Beto', { 'ARG 2': 2, 'ARG 3': 2 });
  return { ana, beto };
}
const neighbour = (server, { zoneId }, displayName, copies = {}) =>
  signUpTrader(server, { displayName, zoneId, copies });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const card = (page) => page.getByTestId('pinned-offer');
const bubble = (page, text) => page.getByRole('button', { name: new RegExp(`: ${text}$`) });

async function markComplete(page) {
  await button(page, 'Mark complete').click();
  await button(page, 'Yes, we swapped').click();
}

async function say(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

test('Acceptance 5: Chat limit', async ({ server, open }) => {
  const { ana, beto } = await pair(server);
  for (const name of ['Caro', 'Dani']) await requestChat(ana, await neighbour(server, ana, name));
  const page = await open(ana, `/collectors/${beto.id}`);
  await button(page, 'Start trade').click();
  await expect(page).toHaveURL(/paywall\?limit=openChats/);
  await expect(page.getByTestId('paywall')).toBeVisible();
  expect((await ana.ok.get('/chats')).chats).toHaveLength(2);
});

test('Acceptance 7: Multi-trade', async ({ server, open }) => {
  const { ana, beto } = await pair(server);
  const hers = await open(ana, `/collectors/${beto.id}`);
  await button(hers, 'Start trade').click();
  await button(hers, 'Make an offer').click();
  await expect(hers.getByRole('radio', { name: 'You give 2' })).toBeVisible();
  await expect(hers.getByRole('radio', { name: 'You get 2' })).toBeVisible();
  await hers.getByRole('checkbox', { name: 'MEX 4' }).click();
  await expectAccessible(hers);
  await button(hers, 'Send offer').click();
  await expect(card(hers)).toContainText('Waiting for Beto to answer');

  const his = await open(beto, '/chats');
  await expect(his.getByLabel('Chats, 1 unread')).toBeVisible();
  await expectAccessible(his);
  await his.getByRole('button', { name: /Ana.*Request/ }).click();
  await expect(card(his)).toContainText(/You give 2.*You get 3/);
  await expectAccessible(his);
  await button(his, 'Accept').click();

  await markComplete(hers);
  await expect(card(his)).toContainText('Ana marked it complete');
  await markComplete(his);
  await button(hers, 'Rate Beto').click();
  for (const [page, partner] of [
    [hers, 'Beto'],
    [his, 'Ana'],
  ]) {
    await expect(page.getByText(`How was swapping with ${partner}?`)).toBeVisible();
    await page.getByRole('radio', { name: '5 stars' }).click();
    await button(page, 'Send rating').click();
    await expect(button(page, 'Make an offer')).toBeVisible();
  }

  const shared = { 'MEX 2': 1, 'MEX 4': 1, 'ARG 2': 1, 'ARG 3': 1 };
  expect(await ana.album.copies()).toEqual({ ...shared, 'MEX 3': 2 });
  expect(await beto.album.copies()).toEqual({ ...shared, 'MEX 3': 1 });
  expect(await ana.ok.get('/me')).toMatchObject({ ratingAvg: 5, completedTrades: 1 });
  await button(his, 'Back').click();
  await his.getByLabel('Album', { exact: true }).click();
  await expect(his.getByRole('button', { name: /^MEX 2, owned/i })).toBeVisible();
});

test('Acceptance 8: Stale offer', async ({ server, open }) => {
  const { ana, beto } = await pair(server);
  const offer = await propose(ana, beto, { give: ['MEX 2', 'MEX 3'], receive: ['ARG 2'] });
  const page = await open(beto, `/chats/${offer.chatId}`);
  await ana.album.set({ 'MEX 2': 1 });
  await button(page, 'Accept').click();
  await expect(page.getByRole('alert')).toHaveText('Ana has no spare of MEX 2.');
  await expect(card(page)).toContainText('Proposed');
  expect((await ana.ok.get(`/offers/${offer.id}`)).status).toBe('proposed');
});

test('Acceptance 9: Reservation expiry', async ({ server, open }) => {
  const { ana, beto } = await pair(server, { pro: true });
  const { chatId } = await agree(ana, beto, { give: ['MEX 3'], receive: ['ARG 2'] });
  const otherChat = await openChat(ana, await neighbour(server, ana, 'Caro'));
  const page = await open(ana, `/chats/${chatId}`);
  await button(page, 'Offer options').click();
  await page.getByRole('button', { name: /^Reserve/ }).click();
  await expect(button(page, 'Reserve for 24 hours')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Reserve for 24 hours').click();
  await expect(card(page)).toContainText(/Reserved.*(23 h 59|24 h 0) min left/);
  await page.goto(`/chats/${otherChat}/compose`);
  await expect(page.getByRole('checkbox', { name: 'MEX 3, Reserved' })).toBeDisabled();

  server.clock.advance(DAY);
  await page.goto(`/chats/${chatId}`);
  await expect(card(page)).toContainText('Accepted');
  await page.goto(`/chats/${otherChat}/compose`);
  await page.getByRole('checkbox', { name: 'MEX 3' }).click();
  await button(page, 'Send offer').click();
  await expect(card(page)).toContainText('Waiting for Caro to answer');
});

test('Acceptance 10: Verified badge', async ({ server, open }) => {
  const { ana, beto } = await pair(server, { pro: true });
  await server.context.db
    .insert(reputations)
    .values({ userId: ana.id, completedTrades: 9, partnerCount: 9 });
  const offer = await agree(ana, beto, { give: ['MEX 2'], receive: ['ARG 2'] });
  await beto.ok.post(`/offers/${offer.id}/complete`);
  const page = await open(ana, '/profile');
  await expect(page.getByText('Ana', { exact: true })).toBeVisible();
  await expect(page.getByText('Verified swapper', { exact: true })).toBeHidden();

  await page.goto(`/chats/${offer.chatId}`);
  await markComplete(page);
  await expect(page.getByText('Trade complete!')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/profile');
  await expect(page.getByText('Verified swapper', { exact: true })).toBeVisible();
});

test('a chat whose socket is cut goes on by polling, and loses no text offline', async ({
  server,
  open,
}) => {
  const { ana, beto } = await pair(server);
  const chatId = await openChat(ana, beto);
  const write = (body) => beto.ok.post(`/chats/${chatId}/messages`, { body });
  const page = await open(ana, '/chats');
  const line = { cut: false, sockets: [], frames: [] };
  await page.routeWebSocket(/stream$/, (socket) => {
    if (line.cut) return void socket.close();
    line.sockets.push(socket);
    socket.connectToServer().onMessage((frame) => {
      // The server's end closes a moment after the page's, and nothing may slip through meanwhile.
      if (line.cut) return;
      line.frames.push(frame);
      socket.send(frame);
    });
  });
  const caughtUp = page.waitForResponse(/events/);
  await page.goto(`/chats/${chatId}`);
  await caughtUp;
  await write('By socket');
  await expect(bubble(page, 'By socket')).toBeVisible();
  expect(line.frames.join()).toContain('By socket');

  line.cut = true;
  await Promise.all(line.sockets.map((socket) => socket.close()));
  await write('By poll');
  await expect(bubble(page, 'By poll')).toBeVisible();

  await page.context().setOffline(true);
  await say(page, 'From the park');
  await expect(page.getByText("Not sent. You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(bubble(page, 'From the park')).toBeVisible();
  const { messages } = await beto.ok.get(`/chats/${chatId}/messages`);
  expect(messages.map(({ body }) => body)).toEqual([
    'Hello',
    'By socket',
    'By poll',
    'From the park',
  ]);
});

test('the checklist works offline, and one tap proposes the corrected swap', async ({
  server,
  open,
}) => {
  const { ana, beto } = await pair(server);
  const offer = await agree(ana, beto, { give: ['MEX 2', 'MEX 3'], receive: ['ARG 2', 'ARG 3'] });
  const page = await open(ana, `/offers/${offer.id}/checklist`);
  await expect(page.getByRole('checkbox', { name: /^MEX 3/ })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: /^MEX 3/ }).click();
  await button(page, 'ARG 2 is absent or damaged').click();
  await expect(page.getByRole('checkbox', { name: /^MEX 2.*Left out/ })).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await page.reload();
  await button(page, 'Propose 1 for 1 instead').click();
  await expect(card(page)).toContainText('Replaces the swap you agreed');
  const [, correction] = (await beto.ok.get(`/chats/${offer.chatId}`)).offers;
  expect(correction.stickers.map(({ number }) => number)).toEqual(['MEX 3', 'ARG 3']);
});

test('someone is blocked from a message, and unblocked from the list', async ({ server, open }) => {
  const { ana, beto } = await pair(server);
  const page = await open(ana, `/chats/${await openChat(ana, beto)}`);
  await bubble(page, 'Hello').click();
  await button(page, 'Block Beto').click();
  await button(page, 'Block').click();
  await expect(page.getByText('No chats yet')).toBeVisible();
  await page.goto('/blocked');
  await button(page, 'Unblock Beto').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await expectAccessible(page);
});
