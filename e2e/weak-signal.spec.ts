import { startAlbum } from '../server/src/testing/albums';
import { signUp } from '../server/src/testing/people';
import { openChat } from '../server/src/testing/trades';
import { test as base, expect } from './support/test';
import { weakSignal, type Fate } from './support/weak-signal';

const test = base.extend({
  signal: async ({ server }, use) => {
    const signal = await weakSignal(server.url);
    await use(signal);
    signal.close();
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });
const isSync = (request) => /^POST .*inventory$/.test(request);

test('taps arrive through lost, repeated and stalled requests, from a clock a year slow', async ({
  server,
  open,
  signal,
}) => {
  const ana = await signUp(server);
  const album = await startAlbum(ana);
  const page = await open(ana, '/api/health', { baseURL: signal.url });
  await page.clock.install({ time: Date.now() - 365 * 24 * 3_600_000 });
  await page.goto('/');
  await expect(button(page, 'FWC 1, missing')).toBeVisible();

  // Another device was first, so only a corrected clock lets this tap win.
  await album.set({ 'FWC 1': 5 });
  server.clock.set(new Date(server.clock.now().getTime() + 60_000));
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 60_000);
  const fates: Fate[] = ['lost', 'reply-lost', 'reply-lost', 'lost', 'stalled', 'twice'];
  signal.fate = (request) => (isSync(request) && fates.shift()) || 'fine';
  const stalled = page.waitForResponse((reply) => reply.request().method() === 'POST');
  await button(page, 'FWC 1, missing').click();
  await stalled;

  await button(page, 'FWC 2, missing').dblclick();
  await page.clock.fastForward(16_000);
  await expect.poll(album.copies).toEqual({ 'FWC 1': 1, 'FWC 2': 2 });
  await expect(page.getByText('2/980')).toBeVisible();
  await expect(page.getByText(/replaced yours/)).toBeHidden();
});

test('messages typed with no signal go once and in order, after a restart and with the chat closed', async ({
  server,
  open,
  signal,
}) => {
  const ana = await signUp(server);
  const beto = await signUp(server, { zoneId: ana.zoneId });
  const chatId = await openChat(ana, beto);
  const page = await open(ana, `/chats/${chatId}`, { baseURL: signal.url });
  signal.fate = (request) => (/^POST .*messages$/.test(request) ? 'reply-lost' : 'fine');
  for (const text of ['At the fountain', 'In a red cap']) {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await button(page, 'Send').click();
    await expect(page.getByRole('log').getByText(text)).toBeVisible();
  }

  await page.goto('/profile');
  signal.fate = () => 'fine';
  const said = async () =>
    (await beto.ok.get(`/chats/${chatId}/messages`)).messages.map(({ body }) => body);
  await expect.poll(said).toEqual(['Hello', 'At the fountain', 'In a red cap']);
});

test("signing out with no signal ends every tab, and the next person gets none of the first one's taps", async ({
  server,
  open,
  signal,
}) => {
  const [ana, beto] = [await signUp(server), await signUp(server)];
  const [anas, betos] = [await startAlbum(ana), await startAlbum(beto, { 'FWC 2': 1 })];
  const page = await open(ana, '/', { baseURL: signal.url });
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(button(otherTab, 'FWC 1, missing')).toBeVisible();
  await expect(button(page, 'FWC 1, missing')).toBeVisible();

  async function signOut() {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: /^Settings/ }).click();
    await button(page, 'Sign out').click();
  }
  async function signIn({ email }) {
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.keyboard.press('Enter');
    await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();
    await page.getByLabel('6-digit code').fill(server.mailbox.codeFor(email));
  }

  signal.fate = (request) => (request.includes('/api/') ? 'lost' : 'fine');
  await button(page, 'FWC 1, missing').click();
  await signOut();
  await button(page, 'Sign out anyway').click();
  await expect(otherTab).toHaveURL(/sign-in/);
  await otherTab.close();

  signal.fate = () => 'fine';
  await signIn(beto);
  await expect(button(page, 'FWC 1, missing')).toBeVisible();
  await button(page, 'FWC 2, owned').click();
  await expect.poll(betos.copies).toEqual({ 'FWC 2': 2 });
  expect(await anas.copies()).toEqual({});

  await signOut();
  await signIn(ana);
  await expect(button(page, 'FWC 2, missing')).toBeVisible();
  await expect.poll(anas.copies).toEqual({ 'FWC 1': 1 });
});
