import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, launchOptions } from './support/browser';

const { E2E_URL, E2E_PORT = '8190', CI } = process.env;
const exportUrl = `http://127.0.0.1:${E2E_PORT}`;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: !!CI,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...CONTEXT_OPTIONS,
    baseURL: E2E_URL ?? exportUrl,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: E2E_URL
    ? undefined
    : {
        command: `npx sirv ../dev/dist --single --quiet --host 127.0.0.1 --port ${E2E_PORT}`,
        url: exportUrl,
      },
});
