import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails when axe finds anything serious or critical on the screen. */
export async function expectAccessible(page: Page, onlyRules?: string[]) {
  // The app has no frames, so axe need not open the extra page that it uses to reach into them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: onlyRules })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} (${nodes[0].failureSummary})`);
  expect.soft(serious, `axe on ${page.url()}`).toEqual([]);
}
