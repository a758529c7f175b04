import { expect, type Locator, type Page } from '@playwright/test';
import { chooseFiles, downloadFile } from './files';
import { getButton } from './locators';

/** Clicks `trigger` and returns the bytes of the backup that it downloads. */
export async function downloadBackup(trigger: Locator): Promise<Uint8Array> {
  const { content } = await downloadFile(trigger);
  return new Uint8Array(content);
}

/** Requires the Settings tab to be open. */
export function exportBackup(page: Page): Promise<Uint8Array> {
  return downloadBackup(
    page.getByRole('button', { name: 'Export everything' })
  );
}

/** Requires the restore screen to be open. */
export function chooseBackup(page: Page, content: Uint8Array): Promise<void> {
  return chooseFiles(getButton(page, 'Choose a file'), {
    name: 'test.earnstile-backup',
    content,
  });
}

/** Requires the Settings tab or the first welcome screen to be open. */
export async function restoreBackup(
  page: Page,
  content: Uint8Array
): Promise<void> {
  await getButton(page, 'Restore a backup').click();
  await chooseBackup(page, content);
  await getButton(page, 'Replace my data').click();
  await expect(
    page.getByRole('tab', { name: 'Home', selected: true })
  ).toBeVisible();
}

/** Requires the Settings tab to be open. */
export async function deleteEverything(page: Page): Promise<void> {
  await getButton(page, 'Delete everything').click();
  await getButton(page.getByRole('dialog'), 'Delete everything').click();
  await expect(page.getByText('Everything was deleted')).toBeVisible();
}
