import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/programs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: true,
  workers: Number(process.env.BROWSERS ?? 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-gpu'],
    },
  },
});
