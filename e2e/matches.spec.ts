import { startAlbum } from '../server/src/testing/albums';
import { signUp } from '../server/src/testing/people';
import { newTown } from '../server/src/testing/zones';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

function town(server) {
  const zone = newTown(server);
  return async (displayName: string, km: number, spare: string, pro = false) => {
    const person = await signUp(server, { displayName, zoneId: await zone(km), pro });
    await startAlbum(person, { [spare]: 2 });
    return person;
  };
}

test('Acceptance 6: Radius cap', async ({ server, open }) => {
  const collector = town(server);
  const me = await collector('Me', 0, 'MEX 1');
  await collector('Near Nora', 4, 'MEX 2');
  await collector('Far Fede', 8, 'MEX 3');
  await me.ok.patch('/me', { radiusKm: 1 });
  const page = await open(me, '/matches');
  await expect(page.getByText('No matches within 1 km yet')).toBeVisible();

  const slider = page.getByRole('slider', { name: 'Search radius' });
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + 8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 40, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', '5 km');
  await expect(page.getByText('Near Nora')).toBeVisible();
  await expect(page.getByText('Far Fede')).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Increase Search radius' }).click();
  await expect(page).toHaveURL(/paywall\?limit=radiusKm/);
});

test('a PRO filters matches, reads both lists, and blocks from the detail', async ({
  server,
  open,
}) => {
  const collector = town(server);
  const me = await collector('Me', 0, 'MEX 1', true);
  await collector('Far Fede', 8, 'ARG 3');
  const page = await open(me, '/matches');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Verified only' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: /Far Fede/ }).click();
  await expect(page.getByLabel('ARG 3')).toBeVisible();
  await expect(page.getByLabel('MEX 1')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Block Far Fede' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No matches within 50 km yet')).toBeVisible();
});
