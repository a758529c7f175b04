import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface TestFile {
  name: string;
  content: string | Uint8Array;
  mimeType?: string;
}

/** Clicks `trigger` and gives `files` to the file chooser that it opens. */
export async function chooseFiles(
  trigger: Locator,
  ...files: TestFile[]
): Promise<void> {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(
    files.map(({ name, content, mimeType = 'application/octet-stream' }) => ({
      name,
      mimeType,
      buffer: Buffer.from(content),
    }))
  );
}

/** Clicks `trigger` and returns the file that it downloads. */
export async function downloadFile(
  trigger: Locator
): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger.click(),
  ]);
  const content = await readFile(await download.path());
  return { name: download.suggestedFilename(), content };
}
