import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { startFocus } from './support/focus';
import { getButton } from './support/locators';
import { Player } from './support/round';

const DARK_INK = 'rgb(242, 243, 244)';

function getSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

async function switchOff(page: Page, name: string) {
  await getSwitch(page, name).click();
  await expect(getSwitch(page, name)).not.toBeChecked();
}

test.describe('settings @progress', () => {
  test('every switch keeps its value across a restart', async ({
    page,
    phone,
  }) => {
    const names = [
      'Haptics',
      'Sound',
      'Notifications',
      'Skip options',
      'Website locks',
    ];
    await phone.start({ path: '/settings' });
    for (const name of names) await switchOff(page, name);

    await phone.kill();

    await expect(page.getByRole('switch', { checked: false })).toHaveCount(
      names.length
    );
  });

  test('changing a setting keeps the scroll position', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/settings' });
    await getButton(page, 'Credits').scrollIntoViewIfNeeded();

    await switchOff(page, 'Website locks');

    await expect(page.getByText('Free plan')).not.toBeInViewport();
  });

  test('the dark appearance applies at once and after a restart', async ({
    page,
    phone,
  }) => {
    const title = page.getByRole('heading', { name: 'Settings' });
    await phone.start({ path: '/settings' });
    await expect(title).not.toHaveCSS('color', DARK_INK);

    await page.getByRole('radio', { name: 'Dark' }).click();
    await expect(title).toHaveCSS('color', DARK_INK);
    await phone.kill();
    await expect(title).toHaveCSS('color', DARK_INK);
  });

  test('the chosen language applies after a restart', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/settings/language' });
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();

    await phone.openLink('/');

    await expect(
      phone.app('Earnstile').getByText('Mittwoch, 13. Januar')
    ).toBeVisible();
  });

  test('with haptics off, the device no longer vibrates', async ({
    page,
    phone,
  }) => {
    let vibrationCount = 0;
    await page.exposeFunction('recordVibration', () => (vibrationCount += 1));
    await page.addInitScript('navigator.vibrate = () => !!recordVibration()');
    await phone.start({ generatedProfile: { dayCount: 2 }, path: '/stats' });
    await getButton(page, 'See each day').click();
    await expect.poll(() => vibrationCount).toBe(1);

    await page.getByRole('tab', { name: 'Settings' }).click();
    await switchOff(page, 'Haptics');
    await page.getByRole('tab', { name: 'Stats' }).click();
    await getButton(page, 'Previous day').click();

    await expect(page.getByTestId('day-panel')).toContainText('12 January');
    expect(vibrationCount).toBe(1);
  });

  test('with website locks off, a locked site opens', async ({
    page,
    phone,
  }) => {
    await phone.start({
      locks: [{ sites: ['example.com'] }],
      path: '/settings',
    });
    await phone.visit('example.com');
    await getButton(page, 'Nothing, leave').click();
    await phone.openEarnstile();

    await switchOff(page, 'Website locks');

    await phone.visit('example.com');
    await expect(phone.webPage).toBeVisible();
  });

  test('with skip options off, the gate offers no emergency pass', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/settings' });
    await switchOff(page, 'Skip options');

    await phone.openApp('Clips');
    await new Player(page).passPause();

    await expect(page.getByTestId('answer-round')).toBeVisible();
    await expect(page.getByText('Hold for emergency pass')).toBeHidden();
  });

  test('website locks cannot be switched off during focus', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/focus' });
    await startFocus(page);

    await phone.openLink('/settings');

    await expect(getSwitch(page, 'Website locks')).toBeDisabled();
    await expect(getSwitch(page, 'Website locks')).toContainText(
      'until focus ends'
    );
  });

  test('switching notifications off cancels the scheduled notice', async ({
    page,
    phone,
  }) => {
    await phone.start({ generatedProfile: { dayCount: 2 }, path: '/settings' });
    await expect.poll(phone.getScheduledNotices).toHaveLength(1);

    await switchOff(page, 'Notifications');

    await expect.poll(phone.getScheduledNotices).toEqual([]);
  });

  test('notifications stay off when the system denies the permission', async ({
    page,
    phone,
  }) => {
    await phone.start({ settings: { notices: false }, path: '/settings' });
    await phone.setNoticesGranted(false);

    await getSwitch(page, 'Notifications').click();

    await expect(
      page.getByText('Allow notifications for Earnstile')
    ).toBeVisible();
    await expect(getSwitch(page, 'Notifications')).not.toBeChecked();
  });

  test('the permission row follows the status of the Blocker', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/settings' });
    await expect(phone.app('Earnstile').getByText('Allowed')).toBeVisible();

    await phone.setBlocker({ status: 'denied' });

    await expect(getButton(page, 'Turn on blocking')).toBeVisible();
  });
});
