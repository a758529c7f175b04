import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import { CONTEXT_OPTIONS, launchOptions } from './browser';

const { E2E_URL, E2E_PORT = '8190', CI } = process.env;

/**
 * Tests the web export in `exportDirectory` (relative to the repository root),
 * or the server at `E2E_URL` if that is set.
 */
export function createConfig(exportDirectory: string): PlaywrightTestConfig {
  const exportUrl = `http://127.0.0.1:${E2E_PORT}`;
  return {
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
          command: `npx sirv ${exportDirectory} --single --quiet --host 127.0.0.1 --port ${E2E_PORT}`,
          cwd: path.join(__dirname, '../..'),
          url: exportUrl,
        },
  };
}
