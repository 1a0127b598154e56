import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { signIn } from '../server/src/testing/people';
import { setScene } from '../server/src/testing/scene';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

/** The longer language on the narrowest phone. */
const TIGHT = { viewport: { width: 320, height: 740 }, locale: 'es-MX' };

/** An address for each route file that needs more than its name. */
const addressesIn = (ids) => ({
  '(tabs)/index': '/',
  '+not-found': '/nowhere',
  'alerts/[id]': `/alerts/${ids.sticker}`,
  'chats/[id]/compose': `/chats/${ids.chat}/compose`,
  'chats/[id]/index': `/chats/${ids.chat}`,
  'collectors/[id]': `/collectors/${ids.partner}`,
  'listings/[id]/edit': `/listings/${ids.listing}/edit`,
  'listings/[id]/index': `/listings/${ids.listing}`,
  'lists/join': `/lists/join?token=${ids.strangerToken}`,
  'offers/[id]/checklist': `/offers/${ids.accepted}/checklist`,
  'offers/[id]/rate': `/offers/${ids.completed}/rate`,
  'offers/[id]/reserve': `/offers/${ids.accepted}/reserve`,
  report: `/report?kind=collector&id=${ids.partner}`,
  's/[token]': `/s/${ids.strangerToken}`,
});

const ROUTES = readdirSync('app/src/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replace('.tsx', '').replaceAll(sep, '/'));

/** Runs in the page: what sticks out of the window, and what is too small for a thumb. */
function findMisfits() {
  const controls = 'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  return [...document.querySelectorAll(`${controls}, [dir=auto]`)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (left < -1 || right > innerWidth + 1) return `${name} overflows`;
      return element.matches(controls) && Math.min(width, height) < 47.5 ? `${name} is small` : [];
    });
}

async function expectSound(page, address) {
  await expect(page.getByRole('main')).toBeVisible();
  await expect(page.getByLabel('Cargando')).toHaveCount(0);
  await expect(page).toHaveURL(address);
  await expect(page.getByText('Algo salió mal')).toHaveCount(0);
  await expect(page.getByText('Fuera de lugar')).toHaveCount(Number(address === '/nowhere'));
  await expectAccessible(page);
  expect.soft(await page.evaluate(findMisfits), address).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 19, 14)');
  // A theme changes nothing but colours.
  await expectAccessible(page, ['color-contrast', 'link-in-text-block']);
  await page.emulateMedia({ colorScheme: 'light' });
}

test('every screen fits a small phone and passes axe in both themes', async ({ server, open }) => {
  test.slow();
  const { owner, stranger, ids } = await setScene(server);
  const link = await stranger.ok.post(`/albums/${stranger.album.id}/share-link`);
  const addresses = addressesIn({ ...ids, strangerToken: link.token });
  const signedIn = await open(owner, '/', TIGHT);
  const pages = {
    'sign-in': await open(null, '/', TIGHT),
    'profile-setup': await open(await signIn(server, `${owner.id}@example.test`), '/', TIGHT),
  };

  expect(ROUTES).toContain('sign-in');
  for (const route of ROUTES) {
    const address = addresses[route] ?? `/${route.replace(/^\(tabs\)\/|\/index$/, '')}`;
    expect(address, `add ${route} to addressesIn`).not.toContain('[');
    const page = pages[route] ?? signedIn;
    await test.step(route, async () => {
      await page.goto(address);
      await expectSound(page, address);
    });
  }
});
