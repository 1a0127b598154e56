/** Photographs five screens of the demo for the README. Run `npm run build` first. */
import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import type { Session } from '@sticker-trade/core/accounts/sign-in';
import sharp from 'sharp';
import { PALETTES } from '../app/src/ui/palette';
import type { SampleAccountId } from '../server/src/features/demo/accounts';
import { FROM_BUNDLE, spawnServer } from '../server/src/testing/process';
import { findChromium } from './programs';

const PHONE = { width: 360, height: 740 };
const SCALE = 1.25;
const [WIDTH, HEIGHT] = [PHONE.width * SCALE, PHONE.height * SCALE];
const BEZEL = 8;
const GAP = 20;

const demo = await spawnServer({}, { command: FROM_BUNDLE, args: ['demo'] });
const browser = await chromium.launch({ executablePath: findChromium() });
const screens: Buffer[] = [];

async function enter(id: SampleAccountId, path: string): Promise<Page> {
  const session = (await demo.guest.ok.post('/demo/sign-in', { id })) as Session;
  const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
  const page = await browser.newPage({
    baseURL: demo.url,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    locale: 'en-US',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: demo.url, localStorage }] },
  });
  page.setDefaultTimeout(90_000);
  await page.goto(path);
  return page;
}

async function tap(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
}

async function say(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await tap(page, 'Send');
  await page.getByRole('button', { name: text }).waitFor();
}

async function photograph(page: Page, showing: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: showing }).first().waitFor();
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  screens.push(await page.screenshot());
}

async function walk(): Promise<void> {
  const ana = await enter('ana', '/');
  await tap(ana, /Jump to a team$/, /^Argentina/);
  await photograph(ana, /^ARG 20/);
  await ana.getByRole('tab', { name: 'Matches' }).click();
  await photograph(ana, /Beto/);

  await tap(ana, /Beto/, 'Start trade');
  await say(ana, 'Hi! We have a lot to swap');
  const beto = await enter('beto', new URL(ana.url()).pathname);
  await say(beto, 'Saturday at the park?');
  await tap(beto, 'Make an offer', 'Send offer');
  await photograph(ana, 'Accept');

  const carla = await enter('scanner', '/scan');
  await tap(carla, 'Try a sample photo', 'Three fronts, read by name');
  await photograph(carla, /^Confirm/);
  await tap(carla, /^Confirm/, 'Scan', 'Try a sample photo', 'An album page', /^Confirm/);
  await carla.getByRole('tab', { name: 'Album' }).waitFor();
  await carla.goto('/virtual-album');
  await tap(carla, 'Jump to a team', /^Deportivo Ribera/);
  await photograph(carla, /^RIO 3.*with your photo/);
}

function rounded(width: number, height: number, radius: number): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" fill="${PALETTES.light.ink}"/></svg>`,
  );
}

async function compose(): Promise<void> {
  const [width, height] = [WIDTH + 2 * BEZEL, HEIGHT + 2 * BEZEL];
  const layers = await Promise.all(
    screens.map(async (screen, place) => {
      const left = place * (width + GAP);
      const cut = sharp(screen).composite([
        { input: rounded(WIDTH, HEIGHT, 18), blend: 'dest-in' },
      ]);
      return [
        { input: rounded(width, height, 18 + BEZEL), left, top: 0 },
        { input: await cut.toBuffer(), left: left + BEZEL, top: BEZEL },
      ];
    }),
  );
  const across = screens.length * (width + GAP) - GAP;
  await mkdir('docs/pictures', { recursive: true });
  await sharp({ create: { width: across, height, channels: 4, background: 'transparent' } })
    .composite(layers.flat())
    .png({ palette: true, dither: 0.3, effort: 10 })
    .toFile('docs/pictures/app.png');
}

try {
  await walk();
  await compose();
} finally {
  await browser.close();
  await demo.stop();
}
