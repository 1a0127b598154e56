import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { startAlbum } from '../server/src/testing/albums';
import { signIn, signUp } from '../server/src/testing/people';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function signInByCode(page: Page, server, email: string) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect(page.getByText(`We sent a code to ${email}`)).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.mailbox.codeFor(email));
}

/** How light the large painted areas of the screen are, from 0 to 255, at most. */
function lightestSurface(page: Page) {
  return page.evaluate(() => {
    const levels = [...document.querySelectorAll('#root *')].flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      const [red, green, blue, alpha = 1] = getComputedStyle(element)
        .backgroundColor.match(/[\d.]+/g)
        .map(Number);
      const large = width * height > (innerWidth * innerHeight) / 8;
      return large && alpha === 1 ? [(red + green + blue) / 3] : [];
    });
    return levels.length > 0 ? Math.max(...levels) : 255;
  });
}

/** Every route that takes no id, so that a new screen is covered without being named here. */
const SCREENS = readdirSync('app/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/[[_+]|sign-in|profile-setup/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|(index)?\.tsx$/g, '')}`);

test('Acceptance 1: New user', async ({ server, open }) => {
  const page = await open(null);
  await expect(page.getByLabel('Email')).toBeVisible();
  await expectAccessible(page);
  await signInByCode(page, server, 'new-collector@example.test');

  await page.getByLabel('Display name').fill('Ana');
  await page.getByLabel('Neighbourhood or city').fill('Centro, Guadalajara');
  await button(page, /^Centro, Guadalajara, Jalisco/).click();
  await expect(page.getByRole('checkbox', { name: /I am 18 or older/ })).not.toBeChecked();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await button(page, /National Teams/).click();

  await expect(page.getByText('All missing — start scanning or tap stickers')).toBeVisible();
  await expect(page.getByText('0%', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Missing\D*980$/ })).toBeVisible();
  await expect(button(page, /^MEX 1\b.*missing/i)).toBeVisible();
});

test('Acceptance 12: Dark mode', async ({ server, open }) => {
  const ana = await signUp(server, { pro: true });
  await startAlbum(ana, { 'MEX 1': 2 });
  const page = await open(ana, '/settings', { colorScheme: 'light' });
  const dark = page.getByRole('radio', { name: 'Dark' });
  await expect(dark).toBeVisible();
  expect(await lightestSurface(page)).toBeGreaterThan(200);
  await dark.click();
  await expect.poll(async () => (await ana.ok.get('/me')).theme).toBe('dark');
  await expectAccessible(page);

  for (const address of SCREENS) {
    await page.goto(address);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect(await lightestSurface(page), address).toBeLessThan(70);
  }
});

test('a passkey added in Settings then signs in alone', async ({ server, open }) => {
  const page = await open(await signUp(server, { displayName: 'Llavero' }), '/settings');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await button(page, /Passkeys and devices/).click();
  await button(page, 'Add a passkey').click();
  await expect(button(page, /Remove the passkey/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();

  await button(page, 'Sign in with a passkey').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Llavero')).toBeVisible();
  await expectAccessible(page);
});

test('a sign-in ended elsewhere asks for a new one, and then returns to the same screen', async ({
  server,
  open,
}) => {
  const ana = await signUp(server);
  await ana.ok.post('/auth/sign-out');
  const page = await open(ana, '/security');
  await signInByCode(page, server, ana.email);
  await expect(page.getByText('This device')).toBeVisible();
  await expect(page).toHaveURL('/security');
});

test('signing out with unsynced taps asks first, and they are sent after the next sign-in', async ({
  server,
  open,
}) => {
  const ana = await signUp(server);
  const album = await startAlbum(ana);
  const page = await open(ana);
  await expect(button(page, /^FWC 1\b/)).toBeVisible();
  await page.route('**/inventory*', (route) => route.abort());
  await button(page, /^FWC 1\b/).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText("1 change to your album hasn't reached the server")).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/sign-in');
  expect((await ana.get('/me')).status).toBe(401);

  await page.unrouteAll();
  await signInByCode(page, server, ana.email);
  const again = await signIn(server, ana.email);
  await expect
    .poll(async () => (await again.ok.get(`/albums/${album.id}/inventory`)).items)
    .toMatchObject([{ status: 'owned' }]);
});

test('two windows of one browser stay two people', async ({ server, open }) => {
  const first = await open(null, '/profile');
  const second = await first.context().newPage();
  await second.goto('/profile');
  await expect(second.getByLabel('Email')).toBeVisible();

  const windows = [
    { page: first, displayName: 'Primera' },
    { page: second, displayName: 'Segundo' },
  ];
  for (const { page, displayName } of windows) {
    await signInByCode(page, server, (await signUp(server, { displayName })).email);
    await expect(page.getByText(displayName)).toBeVisible();
  }
  for (const { page, displayName } of windows) {
    await page.reload();
    await expect(page.getByText(displayName)).toBeVisible();
  }
});
