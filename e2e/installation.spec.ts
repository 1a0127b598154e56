import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startAlbum } from '../server/src/testing/albums';
import { signUp } from '../server/src/testing/people';
import { startTestServer } from '../server/src/testing/test-server';
import { expect, test, WEB_DIR } from './support/test';

test('the web app can be installed, starts offline, and updates without losing a queued tap', async ({
  open,
}) => {
  // A server of its own, because the test publishes a new version on it.
  const webDir = mkdtempSync(join(tmpdir(), 'sticker-trade-web-'));
  cpSync(WEB_DIR, webDir, { recursive: true, filter: (file) => !/sw\.js\.(br|gz)$/.test(file) });
  const server = await startTestServer({ live: true, env: { WEB_DIR: webDir } });
  try {
    const ana = await signUp(server);
    const album = await startAlbum(ana);
    const page = await open(ana, '/', { baseURL: server.url, serviceWorkers: 'allow' });
    const sticker = (state: string) =>
      page.getByRole('button', { name: new RegExp(`^FWC 1\\b.*${state}`, 'i') });
    await expect(sticker('missing')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devtools = await page.context().newCDPSession(page);
    expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);

    await page.context().setOffline(true);
    await page.reload();
    await sticker('missing').click();
    await expect(sticker('owned')).toBeVisible();

    await page.context().route('**/api/**', (route) => route.abort());
    await page.context().setOffline(false);
    appendFileSync(join(webDir, 'sw.js'), '\n// The next version');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await page.getByRole('tab', { name: 'Profile' }).click();
    // Requests made just then, as by a queue that keeps trying, must not hold the update back.
    await page.evaluate(() => setInterval(() => fetch('/api/health').catch(() => null), 50));
    const restarted = page.waitForEvent('load');
    await page.getByRole('button', { name: 'Update' }).first().click();
    await restarted;
    expect(await album.copies()).toEqual({});

    await page.context().unrouteAll();
    await page.goto('/');
    await expect(sticker('owned')).toBeVisible();
    await expect.poll(() => album.copies()).toEqual({ 'FWC 1': 1 });
    await page.close();
  } finally {
    await server.close();
    rmSync(webDir, { recursive: true });
  }
});
