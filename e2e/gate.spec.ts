import { expect, test } from './support';
import { Player } from './support/round';

test('a clean round of 5 earns 8 minutes and a clean stub @check-2', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start();
  await phone.openApp('Clips');
  await player.passPause();
  await expect(page.getByText('5 cards earn up to 8 min')).toBeVisible();
  await player.startRound();
  await expect(page.getByText('Clean +3')).toBeVisible();
  expect(await player.finishRound()).toHaveLength(5);

  await expect(player.summary.getByText('Wallet 8 min')).toBeVisible();
  await expect(player.summary.getByTestId('stub-clean')).toHaveText(
    /\+8.*Right first try\+5Clean bonus\+3/
  );
  await page.getByRole('button', { name: 'Save minutes and leave' }).click();
  await expect(phone.homeScreen).toBeVisible();
  await phone.openEarnstile();
  await expect(page.getByTestId('wallet-minutes')).toHaveText('8');
});

test('a missed card returns as a sixth, and there is no bonus @check-3', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start();
  await phone.openApp('Clips');
  await player.startRound();
  await player.answer();
  await expect(page.getByTestId('punch-gold')).toHaveCount(1);
  const missed = await player.answer(false);
  await expect(page.getByRole('heading', { name: '3 of 6' })).toBeVisible();
  await expect(page.getByText('No bonus')).toBeVisible();
  await expect(page.getByTestId('punch-gold')).toHaveCount(0);
  await expect(page.getByTestId('punch-returning')).toHaveCount(1);

  const rest = await player.finishRound();
  expect(rest).toHaveLength(4);
  expect(rest.at(-1)).toBe(missed);
  await expect(player.summary.getByText('Wallet 4 min')).toBeVisible();
  await expect(player.summary.getByTestId('stub')).toHaveText(/Clean bonus\+0/);
  await expect(page.getByTestId('missed-cards')).toContainText(missed.prompt);

  await page
    .getByRole('button', { name: '1 more minute: another round' })
    .click();
  await player.finishRound();
  await page.getByRole('button', { name: 'Spend ticket · open Clips' }).click();
  await expect(phone.app('Clips')).toBeVisible();
});

test('a ticket opens the app, and the gate returns when it ends @check-4', async ({
  page,
  phone,
}) => {
  await phone.start({
    wallet: 10,
    locks: [{ apps: ['Clips'], minutesPerTicket: 10 }],
  });
  await phone.openApp('Clips');
  await new Player(page).passPause();
  await page.getByRole('button', { name: 'Spend ticket' }).dblclick();
  await expect(phone.app('Clips')).toBeVisible();

  await phone.passTime({ minutes: 8 });
  await phone.openApp('Clips');
  await expect(phone.app('Clips')).toBeVisible();

  await phone.passTime({ minutes: 2 });
  await expect(
    page.getByRole('heading', { name: 'What are you here for?' })
  ).toBeVisible();
  await expect(phone.app('Clips')).toBeHidden();
  await new Player(page).passPause();
  await expect(page.getByText('You need 10 min more')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Spend ticket' })).toHaveCount(
    0
  );
});

test('leaving at the pause is counted, and the purpose is kept nowhere', async ({
  page,
  phone,
}) => {
  await phone.start();
  await phone.openApp('Clips');
  await page.getByRole('radio', { name: 'Look something up' }).click();
  await page.getByRole('button', { name: 'Nothing, leave' }).click();
  await expect(phone.homeScreen).toBeVisible();
  expect(await phone.storedText()).not.toMatch(/lookUp|Look something/);
  await phone.openApp('Clips');
  await expect(
    page.getByText('You have walked away once today.')
  ).toBeVisible();
});

test('a round resumes after a kill, with its miss', async ({ page, phone }) => {
  const player = new Player(page);
  await phone.start();
  await phone.openApp('Clips');
  await player.startRound();
  await player.answer();
  await player.give(false);
  await expect(page.getByText('Your 1 minute is safe.')).toBeVisible();

  await phone.kill();
  await player.passPause();
  await expect(page.getByText('4 cards to go')).toBeVisible();
  await page.getByRole('button', { name: 'Resume round' }).click();
  await expect(page.getByText('No bonus')).toBeVisible();
  expect(await player.finishRound()).toHaveLength(4);
  await expect(player.summary.getByText('Wallet 4 min')).toBeVisible();
});

test('a failed save is shown, and the same card can be answered again', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start({ path: '/study' });
  await player.answer();
  await phone.setStorageFull(true);
  const card = await player.give();
  await expect(page.getByText('That could not be saved')).toBeVisible();

  await phone.setStorageFull(false);
  await page.getByRole('button', { name: 'OK' }).click();
  expect(await player.answer()).toBe(card);
  expect((await phone.snapshot()).profile.wallet).toBe(2);
});

for (const [stored, message] of [
  ['{"version":1,"profile":{"wal', 'Some of your data could not be read'],
  ['{"version":99}', 'Your data is from a newer Earnstile'],
] as const) {
  test(`stored data is kept: ${message}`, async ({ page, phone }) => {
    await phone.start({ decks: [{ cards: 3 }] });
    await phone.writeStored('earnstile:commit', stored);
    await phone.kill();
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText(message)).toBeVisible();
    const text = (await phone.storedText()).replaceAll('\\', '');
    expect(text).toContain(stored);
    expect(text).toContain('3 + 100');
  });
}
