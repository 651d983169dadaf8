// Runs the browser preview in Chromium against the real server and PostgreSQL.
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1320, height: 900 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
