import type { Seed } from '@earnstile/dev/profiles/seed';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { Player } from './support/round';

/** The card of each hour is the next sum: "1 + 100" at noon, then "2 + 100". */
const SUMS: Seed = { decks: [{ cards: 30 }], wallet: 10 };

const getChoices = (page: Page) =>
  page.getByTestId('widget-choices').getByRole('button');
const getRightChoice = (page: Page) =>
  getChoices(page).filter({ hasText: '101' });

test('the widgets show the same figures as the app @progress', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start({ wallet: 10 });
  await phone.openApp('Clips');
  await player.passPause();
  await player.startRound();
  await player.finishRound();
  await page.getByRole('button', { name: 'Save minutes and leave' }).click();

  const wallet = page.getByTestId('widget-wallet');
  await expect(wallet).toHaveText('Wallet18 min8 min earned today');
  await expect(page.getByTestId('widget-streak')).toContainText('1 day');
  await wallet.click();
  await expect(page.getByTestId('wallet-minutes')).toBeVisible();
  await expect(page.getByTestId('wallet-minutes')).toHaveText('18');
});

test('answering the card twice earns once @progress', async ({
  page,
  phone,
}) => {
  await phone.start(SUMS);
  await phone.goHome();
  // Both taps arrive before the widget redraws, as they can on a phone.
  await getRightChoice(page).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(page.getByTestId('widget-wallet')).toContainText('11 min');

  await phone.kill();
  await phone.goHome();
  await expect(page.getByTestId('widget-card')).toContainText('Right: +1 min');
  await expect(getChoices(page)).toHaveCount(0);
  const { profile, collections } = await phone.snapshot();
  expect(profile).toMatchObject({
    wallet: 11,
    today: { earned: 1, bonus: 0, rounds: 0 },
    streak: { current: 0 },
  });
  expect(collections['reviews/deck-1']).toMatchObject([
    { cardId: 'deck-1-card-1', repetitions: 1 },
  ]);
});

test('answers given while the app is killed count when it starts @progress', async ({
  page,
  phone,
}) => {
  const card = page.getByTestId('widget-card');
  await phone.start(SUMS);
  await phone.goHome();
  await expect(card).toContainText('1 + 100');
  await phone.closeEarnstile();

  await getRightChoice(page).click();
  await phone.passTime({ hours: 1 });
  await expect(card).toContainText('2 + 100');
  await getChoices(page).filter({ hasNotText: '102' }).first().click();
  await expect(card).toContainText('The answer is102');
  expect((await phone.snapshot()).profile.wallet).toBe(10);

  await page.getByTestId('widget-streak').click();
  await expect(page.getByTestId('wallet-minutes')).toHaveText('11');
  await expect
    .poll(async () => (await phone.snapshot()).profile.today)
    .toMatchObject({ earned: 1, answers: 2 });
});

test('the streak widget expires while the app is killed @progress', async ({
  page,
  phone,
}) => {
  const streak = page.getByTestId('widget-streak');
  await phone.start({
    profile: {
      streak: {
        current: 6,
        best: 6,
        lastDay: '2027-01-13',
        graceUsedWeek: null,
      },
    },
  });
  await phone.goHome();
  await expect(streak).toContainText('6 days');
  await phone.closeEarnstile();

  await phone.passTime({ days: 3 });
  await expect(streak).toContainText('0 days');
});

test('the lock screen counts a focus session down @progress', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/focus' });
  await page.getByRole('button', { name: 'Start focus' }).click();
  await phone.showLockScreen();
  const timer = phone.lockScreen.getByRole('timer');
  await expect(timer).toHaveText(/^2[345]:\d\d$/);

  await phone.closeEarnstile();
  await phone.showLockScreen();
  await phone.passTime({ minutes: 10 });
  await expect(timer).toHaveText(/^1[345]:\d\d$/);
  await phone.passTime({ minutes: 15 });
  await expect(page.getByTestId('widget-focus')).toContainText(
    'Focus complete'
  );
});
