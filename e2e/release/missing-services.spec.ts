import { expect, test } from '@playwright/test';
import { getButton, getHeading, getVisibleText } from '../support/locators';
import { completeStep } from '../support/onboarding';

const NO_BLOCKER_MESSAGE = 'This version of Earnstile cannot block apps';

test('onboarding reports the missing Blocker and starts a round', async ({
  page,
}) => {
  await page.goto('/');
  await completeStep(page, 'idea', 'Continue');
  await expect(getVisibleText(page, NO_BLOCKER_MESSAGE)).toBeVisible();

  await completeStep(page, 'study', 'Study');
  await expect(page.getByTestId('round')).toBeVisible();
});

test('Home reports the missing Blocker and offers no permission', async ({
  page,
}) => {
  await page.goto('/');
  await completeStep(page, 'idea', 'Continue');
  await completeStep(page, 'study', 'Not now');

  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(getVisibleText(page, NO_BLOCKER_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Turn on blocking')).toBeHidden();
});

test('the paywall reports the missing Billing and can be closed', async ({
  page,
}) => {
  const paywall = page.getByTestId('paywall');
  await page.goto('/pro?feature=locks');
  await expect(paywall).toContainText('Pro cannot be bought or restored here');
  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeHidden();

  await getButton(page, 'Back').click();
  await expect(paywall).toBeHidden();
});

test('the AI tab reports the missing relay and offers the chatbot prompt', async ({
  page,
}) => {
  await page.goto('/create');
  await page.getByRole('tab', { name: 'AI topic/notes' }).click();
  await expect(
    getVisibleText(page, 'AI decks are not set up in this version')
  ).toBeVisible();

  await getButton(page, 'Use the chatbot prompt').click();
  await expect(getButton(page, 'Copy prompt')).toBeVisible();
});
