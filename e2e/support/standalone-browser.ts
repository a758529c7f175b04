import { chromium, type Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { CONTEXT_OPTIONS, launchOptions } from './browser';

export const DEV_EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves `directory` on a free loopback port while `callback` runs. */
export async function runWithServer<Result>(
  directory: string,
  callback: (baseUrl: string) => Promise<Result>
): Promise<Result> {
  const server = createServer(sirv(directory, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  try {
    return await callback(`http://127.0.0.1:${port}`);
  } finally {
    server.close();
  }
}

/** Opens a phone-sized Chromium page on `baseUrl` while `callback` runs. */
export async function runWithPage<Result>(
  baseUrl: string,
  callback: (page: Page) => Promise<Result>
): Promise<Result> {
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({
      ...CONTEXT_OPTIONS,
      baseURL: baseUrl,
    });
    // tsx wraps named functions in `__name`, also inside `page.evaluate` callbacks.
    await page.addInitScript('globalThis.__name = (target) => target');
    return await callback(page);
  } finally {
    await browser.close();
  }
}
