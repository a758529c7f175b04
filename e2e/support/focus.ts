import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

/** Requires the Focus screen to be open. Waits until the session is running. */
export async function startFocus(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start focus' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(getButton(page, 'End early')).toBeVisible();
}
