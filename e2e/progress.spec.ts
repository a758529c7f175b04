import { emptyDay, type DayFigures } from '@earnstile/core';
import type { Page } from '@playwright/test';
import { expect, test, type Phone } from './support';
import { startFocus } from './support/focus';
import { getButton } from './support/locators';
import { Player } from './support/round';

const SHORT_ROUND_LOCK = { apps: ['Clips' as const], cardsPerRound: 3 };

function createDay(date: string, figures: Partial<DayFigures>) {
  return { ...emptyDay(date), ...figures };
}

function getMinuteBars(page: Page) {
  return page.getByRole('group', { name: 'Minutes earned' }).getByRole('img');
}

/** Completes a round at the gate of Clips, and returns its first card. */
async function playRound(phone: Phone, { missFirstCard = false } = {}) {
  const player = new Player(phone.page);
  await phone.openApp('Clips');
  await player.startRound();
  const firstCard = await player.answer(!missFirstCard);
  await player.finishRound();
  return firstCard;
}

test.describe('progress @progress', () => {
  test('three days give the same figures in the ledger, stats, report and widgets', async ({
    page,
    phone,
  }) => {
    await phone.start({ at: '2027-01-11T12:00', locks: [SHORT_ROUND_LOCK] });

    await test.step('Monday: a clean round (3 + 2) and a ticket (-5)', async () => {
      await playRound(phone);
      await page.getByRole('button', { name: 'Spend ticket' }).click();
      await expect(phone.app('Clips')).toBeVisible();
      await phone.goHome();
    });
    await test.step('Tuesday: a walk-away and no round', async () => {
      await phone.passTime({ days: 1 });
      await phone.openApp('Clips');
      await getButton(page, 'Nothing, leave').click();
      await expect(phone.homeScreen).toBeVisible();
    });
    await test.step('Wednesday: a miss (2), a clean round (3 + 2) and focus', async () => {
      await phone.passTime({ days: 1 });
      await playRound(phone, { missFirstCard: true });
      await getButton(page, 'Save minutes and leave').click();
      await playRound(phone);
      await getButton(page, 'Save minutes and leave').click();
      await phone.openLink('/focus');
      await startFocus(page);
      await phone.passTime({ minutes: 30 });
    });

    await test.step('ledger', async () => {
      await phone.openLink('/wallet');
      await expect(page.getByTestId('wallet-minutes')).toHaveText('7');
      await expect(page.getByTestId('ledger-minutes')).toHaveText([
        '+2',
        '+3',
        '+2',
        '−5',
        '+2',
        '+3',
      ]);
    });
    await test.step('stats', async () => {
      await phone.openLink('/stats');
      await expect(page.getByTestId('stats-earned')).toHaveText('12');
      await expect(page.getByTestId('minutes-card')).toContainText(
        'Right answers 8Clean bonus 4'
      );
      await expect(page.getByTestId('stats-spent')).toHaveText(
        '5Minutes spent'
      );
      await expect(page.getByTestId('stats-clean')).toHaveText(
        '2 of 3Clean rounds · 67%'
      );
      await expect(page.getByTestId('stats-walkAways')).toHaveText(
        '1Times walked away'
      );
      await expect(page.getByTestId('stats-focus')).toHaveText(
        '25 minFocus time'
      );
      await expect(page.getByTestId('stats-streak')).toHaveText('2 days');
      await expect(
        page.getByRole('img', { name: /Tuesday,? 12 January: Forgiven/ })
      ).toBeVisible();
    });
    await test.step('report', async () => {
      await page.getByRole('button', { name: 'Weekly report' }).click();
      await expect(page.getByTestId('report-minutes')).toHaveText('12');
      await expect(page.getByTestId('report-spent')).toHaveText('5');
      await expect(page.getByTestId('report-clean')).toHaveText('2 of 3');
      await expect(page.getByTestId('report-walkAways')).toHaveText('1');
      await expect(page.getByTestId('report-focus')).toHaveText('25 min');
      await expect(page.getByTestId('best-day')).toHaveText(/Wednesday.*7 min/);
    });
    await test.step('widgets', async () => {
      await phone.goHome();
      await expect(
        page.getByTestId('widget-wallet').getByText('7', { exact: true })
      ).toBeVisible();
      await expect(
        page.getByTestId('widget-streak').getByText('2', { exact: true })
      ).toBeVisible();
    });
  });

  test('empty stats lead to a round', async ({ page, phone }) => {
    await phone.start({ path: '/stats' });
    await expect(page.getByText('Nothing to chart yet')).toBeVisible();
    await getButton(page, 'Study').click();
    await expect(new Player(page).round).toBeVisible();
  });

  test('each bar is labelled and opens the figures of its day', async ({
    page,
    phone,
  }) => {
    const days = [
      createDay('2027-01-10', { focusMinutes: 90 }),
      createDay('2027-01-11', { earned: 5, bonus: 3, spent: 4 }),
    ];
    await phone.start({ collections: { days }, path: '/stats' });
    await expect(getMinuteBars(page)).toHaveCount(7);

    await page.getByRole('img', { name: /Monday,? 11 January: 8 min/ }).click();
    await expect(page.getByTestId('day-panel')).toContainText('Minutes spent4');
    await getButton(page, 'Previous day').click();
    await expect(page.getByTestId('day-panel')).toContainText(
      'Focus time1 h 30 min'
    );
  });

  test('without Pro, a longer period opens the paywall', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/stats' });
    await page.getByRole('radio', { name: '30 days' }).click();
    await expect(page).toHaveURL(/\/pro\b/);
  });

  test('30 and 90 days are available until Pro lapses', async ({
    page,
    phone,
  }) => {
    const days = [
      createDay('2026-10-15', { earned: 800, answers: 800 }),
      createDay('2026-10-16', { earned: 40, answers: 70 }),
      createDay('2026-12-15', { earned: 20, answers: 20 }),
      createDay('2027-01-07', { earned: 10, answers: 10 }),
    ];
    await phone.start({ pro: true, collections: { days }, path: '/stats' });

    await page.getByRole('radio', { name: '30 days' }).click();
    await expect(page.getByTestId('stats-earned')).toHaveText('30');
    await page.getByRole('radio', { name: '90 days' }).click();
    await expect(page.getByTestId('stats-earned')).toHaveText('70');
    await expect(page.getByTestId('stats-accuracy')).toContainText('70%');
    await expect(getMinuteBars(page)).toHaveCount(90);

    await phone.lapsePro();
    await expect(page.getByTestId('stats-earned')).toHaveText('10');
    await expect(page.getByTestId('stats-accuracy')).toBeHidden();
  });

  test('a missed card is listed as hard, and "Study these" deals it', async ({
    page,
    phone,
  }) => {
    await phone.start({
      pro: true,
      decks: [{ cards: 20 }],
      locks: [{ ...SHORT_ROUND_LOCK, deckIds: ['deck-1'] }],
      path: '/stats',
    });
    const missedCard = await playRound(phone, { missFirstCard: true });
    await getButton(page, 'Save minutes and leave').click();
    await phone.openEarnstile();

    await expect(page.getByTestId('mastery')).toContainText('Learning 3New 17');
    await expect(page.getByTestId('hardest-cards')).toContainText(
      missedCard.prompt
    );
    await getButton(page, 'Study these').click();
    expect(await new Player(page).finishRound()).toContainEqual(missedCard);
  });

  test('a week with a round is announced on Monday, and the report opens on it', async ({
    page,
    phone,
  }) => {
    await phone.start({ at: '2027-01-17T12:00', locks: [SHORT_ROUND_LOCK] });
    expect(await phone.getScheduledNotices()).toEqual([]);
    await playRound(phone);
    await getButton(page, 'Save minutes and leave').click();

    await phone.closeEarnstile();
    await phone.passTime({ hours: 21 });

    await expect
      .poll(async () => (await phone.notices()).delivered)
      .toMatchObject([
        { id: 'weekly-report', at: Date.parse('2027-01-18T09:00+01:00') },
      ]);
    await phone.openLink('/report');
    await expect(page.getByRole('radio', { name: 'Last week' })).toBeChecked();
    await expect(page.getByTestId('report-minutes')).toHaveText('5');
  });

  test('an unfinished week is compared with the same days of the last', async ({
    page,
    phone,
  }) => {
    const days = [
      createDay('2027-01-05', { earned: 10 }),
      createDay('2027-01-09', { earned: 50 }),
      createDay('2027-01-12', { earned: 14 }),
    ];
    await phone.start({ collections: { days }, path: '/report' });
    await expect(page.getByTestId('week-ticket')).toContainText(
      '4 min ahead of last week'
    );
  });
});
