import { PASS_HOLD_MS } from '@earnstile/core';
import type { Locator, Page } from '@playwright/test';
import { expect, test, type Phone } from './support';
import { Player } from './support/round';

function getHoldButton(page: Page): Locator {
  return page.getByTestId('emergency-pass');
}

async function openTicketScreen(phone: Phone) {
  await phone.openApp('Clips');
  await new Player(phone.page).passPause();
}

async function startPointerHold(page: Page) {
  await getHoldButton(page).hover();
  await page.mouse.down();
  await expect(getHoldButton(page)).toContainText('Keep holding');
}

async function takePass(phone: Phone) {
  await openTicketScreen(phone);
  await startPointerHold(phone.page);
  await phone.page.clock.fastForward(PASS_HOLD_MS);
  await expect(phone.app('Clips')).toBeVisible();
  await phone.page.mouse.up();
}

test.beforeEach(({ page }) => page.clock.install());

test('after three passes the hold is disabled with "0 left" @check-6', async ({
  page,
  phone,
}) => {
  await phone.start();
  for (let passCount = 0; passCount < 3; passCount += 1) {
    await takePass(phone);
    await phone.passTime({ minutes: 5 });
  }

  await openTicketScreen(phone);
  await expect(getHoldButton(page)).toContainText('0 left');
  await expect(getHoldButton(page)).toBeDisabled();
});

test('a pointer hold opens the app for 5 minutes at no cost', async ({
  page,
  phone,
}) => {
  await phone.start({ wallet: 7 });
  await takePass(phone);
  expect((await phone.snapshot()).profile.wallet).toBe(7);

  await phone.passTime({ minutes: 4 });
  await expect(phone.app('Clips')).toBeVisible();
  await phone.passTime({ minutes: 1 });
  await expect(page.getByTestId('gate-pause')).toBeVisible();
});

test('releasing the pointer cancels the hold', async ({ page, phone }) => {
  await phone.start();
  await openTicketScreen(phone);
  await startPointerHold(page);
  await page.mouse.up();
  await expect(getHoldButton(page)).toHaveText(
    'Hold for emergency pass · 3 left'
  );

  await page.clock.fastForward(PASS_HOLD_MS);
  expect((await phone.snapshot()).profile.passes).toEqual([]);
});

test('holding Space opens the app', async ({ page, phone }) => {
  await phone.start();
  await openTicketScreen(phone);
  await page.getByRole('button', { name: 'Answer round' }).press('Tab');
  await page.keyboard.down('Space');
  await expect(getHoldButton(page)).toContainText('Keep holding');

  await page.clock.fastForward(PASS_HOLD_MS);
  await expect(phone.app('Clips')).toBeVisible();
});

for (const key of ['Space', 'Enter']) {
  test(`a short press of ${key} takes no pass`, async ({ page, phone }) => {
    await phone.start();
    await openTicketScreen(phone);
    await getHoldButton(page).press(key);

    await page.clock.fastForward(PASS_HOLD_MS);
    expect((await phone.snapshot()).profile.passes).toEqual([]);
  });
}

test('a lock saved without the pass hides the hold', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/lock/lock-1' });
  await page.getByRole('switch', { name: 'Emergency pass' }).click();
  await page.getByRole('button', { name: 'Save lock' }).click();
  await expect(page.getByText('Lock saved')).toBeVisible();

  await openTicketScreen(phone);
  await expect(page.getByTestId('gate-shut')).toBeVisible();
  await expect(getHoldButton(page)).toHaveCount(0);
});
