import { signUpTrader } from '../server/src/testing/trades';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a planned trade is offered as planned, and completed', async ({ server, open }) => {
  const ana = await signUpTrader(server, { copies: { 'MEX 2': 3, 'MEX 3': 2 } });
  const { zoneId } = ana;
  await signUpTrader(server, { zoneId, displayName: 'Beto', copies: { 'ARG 4': 2, 'ARG 5': 2 } });
  // Without the plan, the composer would ask Caro for ARG 4, which Beto brings.
  const caro = await signUpTrader(server, {
    zoneId,
    displayName: 'Caro',
    copies: { 'ARG 4': 2, 'BRA 6': 2, 'MEX 3': 1 },
  });
  const page = await open(ana, '/planner');
  const button = (name: string) => page.getByRole('button', { name });

  await expect(page.getByText('Meet these 2 collectors and get 3 new stickers')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Beto' })).toContainText('+2');
  await expectAccessible(page);
  await page.getByRole('group', { name: 'Caro' }).getByText('Make this offer').click();
  await button('Send offer').click();
  await expect(page).toHaveURL(/\/chats\/\w+$/);

  const hers = await open(caro, page.url());
  await hers.getByRole('button', { name: 'Accept' }).click();
  for (const phone of [hers, page]) {
    await phone.getByRole('button', { name: 'Mark complete' }).click();
    await phone.getByRole('button', { name: 'Yes, we swapped' }).click();
  }
  await expect.poll(ana.album.copies).toEqual({ 'MEX 2': 2, 'MEX 3': 2, 'BRA 6': 1 });
});
