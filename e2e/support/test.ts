import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/src/testing/test-server';

export { expect };

export const WEB_DIR = 'dist/web';

const PHONE: BrowserContextOptions = {
  viewport: { width: 360, height: 740 },
  locale: 'en-US',
  timezoneId: 'America/Mexico_City',
  reducedMotion: 'reduce',
  // Filling the offline cache costs a second or two, so only tests that need it allow it.
  serviceWorkers: 'block',
};

/** Opens a browser of its own, signed in as the person, or signed out for null. */
export type Open = (
  person: { id: string; token: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export const test = base.extend<{ open: Open }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer({ live: true, env: { WEB_DIR } });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  open: async ({ browser, server }, use, testInfo) => {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async (person, path = '/', options = {}) => {
      const { baseURL = server.url } = options;
      const value = JSON.stringify({ token: person?.token, userId: person?.id });
      const origins = person
        ? [{ origin: baseURL, localStorage: [{ name: 'session', value }] }]
        : [];
      const context = await browser.newContext({
        ...PHONE,
        baseURL,
        storageState: { cookies: [], origins },
        ...options,
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => faults.push(error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      await page.goto(path);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed' && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`browser-${index + 1}.png`) });
      }
      await page.context().close();
    }
    server.clock.set(new Date());
    expect(faults, 'uncaught errors in the page').toEqual([]);
  },
});
