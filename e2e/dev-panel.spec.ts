import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { getButton } from './support/locators';
import { advanceToAppsStep, lockClips } from './support/onboarding';
import { Player } from './support/round';

const getPanel = (page: Page) =>
  page.getByRole('complementary', { name: 'Panel' });

test('the panel is a drawer in a narrow window', async ({ page, phone }) => {
  await phone.start();
  await expect(getPanel(page)).toBeHidden();

  await getButton(page, 'Panel').click();
  await expect(getPanel(page)).toContainText('Try it on a pretend phone');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the first start logs no warning or error', async ({ page, phone }) => {
    await phone.openLink('/');
    await expect(getButton(page, 'Continue')).toBeVisible();

    const problems = (await page.consoleMessages())
      .filter((message) => ['warning', 'error'].includes(message.type()))
      .map((message) => message.text());
    expect(problems).toEqual([]);
  });

  test('the three steps of the guide work as written', async ({
    page,
    phone,
  }) => {
    const player = new Player(page);
    await phone.start({ fresh: true });
    await advanceToAppsStep(page);
    await lockClips(page);

    await phone.openApp('Clips');
    await player.startRound();
    await player.finishRound();
    await page.getByRole('button', { name: 'Spend ticket' }).click();
    await expect(phone.app('Clips')).toBeVisible();

    await phone.press('Let time pass', '+5 min');
    await expect(getButton(page, 'Nothing, leave')).toBeVisible();
  });

  test('"A fresh install" erases the stored data', async ({ page, phone }) => {
    await phone.start({ wallet: 12 });
    await phone.press('Erase everything and start with', 'A fresh install');

    await expect(page.getByText('Earn your screen time')).toBeVisible();
    expect((await phone.snapshot()).profile.wallet).toBe(0);
  });

  test('"A lived-in profile" loads the generated profile', async ({
    page,
    phone,
  }) => {
    await phone.start();
    await phone.press('Erase everything and start with', 'A lived-in profile');
    await expect(page.getByText('News at work')).toBeVisible();
  });

  test('"Reboot" ends on the lock screen', async ({ phone }) => {
    await phone.start();
    await phone.press('Interrupt', 'Reboot');
    await expect(phone.lockScreen).toBeVisible();
  });

  test('"Withdrawn" lets a locked app open', async ({ phone }) => {
    await phone.start();
    await phone.press('The permission is now', 'Withdrawn');
    await phone.openApp('Clips');
    await expect(phone.app('Clips')).toBeVisible();
  });

  test('a scheduled notice is listed, then delivered to the lock screen', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/focus' });
    await getButton(page, 'Start focus').click();
    await expect(
      page.getByRole('list', { name: 'Scheduled notices' })
    ).toContainText('Focus complete');

    await phone.showLockScreen();
    await phone.press('Let time pass', '+1 h');
    await expect(phone.lockScreen).toContainText('Focus complete');
  });
});
