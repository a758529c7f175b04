import { expect, type Page } from '@playwright/test';
import { getButton, getHeading } from './locators';

export const STEP_TITLES = {
  idea: 'Earn your screen time',
  permission: 'Let Earnstile lock your apps',
  notices: 'Two notifications, no nagging',
  apps: 'Which apps pull you in?',
  study: 'Start with a round',
};

export async function completeStep(
  page: Page,
  step: keyof typeof STEP_TITLES,
  buttonName: string
) {
  await expect(getHeading(page, STEP_TITLES[step])).toBeVisible();
  await getButton(page, buttonName).click();
}

export async function advanceToAppsStep(page: Page) {
  await completeStep(page, 'idea', 'Continue');
  await completeStep(page, 'permission', 'Agree and allow');
  await completeStep(page, 'notices', 'Allow notifications');
}

/** Completes the apps step, and with it onboarding. */
export async function lockClips(page: Page) {
  await page.getByRole('checkbox', { name: 'Clips' }).click();
  await completeStep(page, 'apps', 'Lock 1 app');
  await expect(getHeading(page, 'Today')).toBeVisible();
}
