import type { Locator } from '@playwright/test';
import { expect, test } from './support';
import { Player } from './support/round';
import { SIX_MODES } from './support/six-modes';

const path = '/study?deck=deck-1';
const cards = Object.values(SIX_MODES);

test('each mode is played wrong, shows its answer, returns and is played right', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start({ path, decks: [{ cards }] });
  for (const shown of [
    'Ribosome',
    'la ventana',
    'False',
    'café',
    'IronFe',
    'Elephant',
  ]) {
    await player.give(false);
    await expect(page.getByTestId('miss')).toContainText(shown);
    await expect(page.getByTestId('miss')).toBeFocused();
    await expect(page.getByTestId('card-picture')).toHaveCount(0);
    await page.getByRole('button', { name: 'Next card' }).click();
  }
  await expect(page.getByRole('heading', { name: '7 of 12' })).toBeVisible();
  expect(await player.finishRound()).toMatchObject(cards);
  await expect(player.summary).toContainText('0 out of 6, first try.');
});

test('the explanation after a miss is for Pro', async ({ page, phone }) => {
  for (const pro of [false, true]) {
    await phone.start({ path, pro, decks: [{ cards }] });
    await new Player(page).give(false);
    await expect(page.getByTestId('miss')).toBeVisible();
    await expect(page.getByText(SIX_MODES.choice.explanation)).toBeVisible({
      visible: pro,
    });
  }
});

test('typed answers show where they differ, and a gap fills as it is typed', async ({
  page,
  phone,
}) => {
  await phone.start({
    path,
    decks: [{ cards: [SIX_MODES.typed, SIX_MODES.gap] }],
  });
  const field = page.getByRole('textbox');
  await expect(field).toBeFocused();
  await expect(field).toHaveAttribute('autocorrect', 'off');
  await field.fill('la ventura');
  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await page.getByRole('button', { name: 'Check' }).click();
  expect(await page.getByTestId('miss').textContent()).toContain('la ventana');
  await expect(page.getByTestId('differs')).not.toHaveCount(0);
  await page.getByRole('button', { name: 'Next card' }).click();

  await field.fill('Cafe');
  await expect(page.getByTestId('prompt')).toHaveText(
    'Je bois un Cafe au lait.'
  );
  await Promise.all([
    page.waitForFunction(() =>
      document.body.innerText.includes('It is spelt café.')
    ),
    field.press('Enter'),
  ]);
  await expect(page.getByRole('heading', { name: '3 of 4' })).toBeVisible();
});

test('pairs are matched by dragging, from either side', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start({ path, decks: [{ cards: [SIX_MODES.match] }] });
  const drag = (from: Locator, to: Locator) => from.dragTo(to, { steps: 8 });
  await drag(player.tile('left', 'Iron'), player.tile('right', 'Fe'));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await drag(player.tile('right', 'Au'), player.tile('left', 'Gold'));
  await drag(player.tile('left', 'Sodium'), player.tile('right', 'Na'));
  await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
  await expect(page.getByTestId('punch-gold')).toHaveCount(1);
});

test('a double tap answers once, and never the next card', async ({
  page,
  phone,
}) => {
  const sums = [1, 2, 3].map((n) => ({
    mode: 'choice' as const,
    prompt: `${n} × 10`,
    answer: `${n}0`,
    choices: ['7', '8', '9'],
  }));
  await phone.start({ path, decks: [{ cards: sums }] });
  await page.getByRole('button', { name: '10' }).dblclick();
  await expect(page.getByTestId('prompt')).toHaveText('2 × 10');
  await page.getByRole('button', { name: '7' }).dblclick();
  await page.getByRole('button', { name: 'Next card' }).dblclick();
  await expect(page.getByTestId('prompt')).toHaveText('3 × 10');
  expect((await phone.snapshot()).profile.rounds[0]?.results).toEqual([
    true,
    false,
  ]);
});

test('the whole gate is passed by keyboard alone @a11y', async ({
  page,
  phone,
}) => {
  await phone.start({
    decks: [{ cards }],
    locks: [{ apps: ['Clips'], cardsPerRound: 6, deckIds: ['deck-1'] }],
  });
  const { keyboard } = page;
  const reach = async (control: Locator, key = 'Enter') => {
    await expect(control).toBeEnabled();
    for (
      let tabs = 0;
      tabs < 30 &&
      !(await control.evaluate((it) => it === document.activeElement));
      tabs += 1
    ) {
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await keyboard.press(key);
  };
  const button = (name: string) => page.getByRole('button', { name });
  const asks = (prompt: string) =>
    expect(page.getByTestId('prompt')).toContainText(prompt);
  const player = new Player(page);

  await phone.openApp('Clips');
  await expect(page.locator(':focus')).toContainText('What are you here for?');
  await reach(button('Continue'));
  await reach(button('Answer round'));
  await expect(page.locator(':focus')).toContainText('builds proteins');
  await reach(button('Ribosome'));
  await asks('the window');
  await keyboard.type('la ventana\n');
  await expect(page.locator(':focus')).toContainText('Sound travels');
  await keyboard.press('2');
  await asks('Je bois');
  await keyboard.type('café\n');
  for (const { left, right } of SIX_MODES.match.pairs) {
    await reach(player.tile('left', left), 'Space');
    await reach(player.tile('right', right));
  }
  await reach(button('Elephant'));
  await expect(page.locator(':focus')).toContainText('Clean round');
  await reach(button('Spend ticket'));
  await expect(phone.app('Clips')).toBeVisible();
});

test('a missed Monday is forgiven, and a missed Tuesday too resets the streak @check-11', async ({
  page,
  phone,
}) => {
  await phone.start({
    at: '2027-01-09T12:00',
    locks: [],
    decks: [{ cards: 3 }],
  });
  const streak = page.getByTestId('streak');
  for (const days of ['1 day', '2 days']) {
    await page.getByRole('button', { name: 'Study', exact: true }).click();
    await new Player(page).finishRound();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(streak).toHaveText(days);
    await expect(page.getByTestId('due')).toContainText('No cards due');
    await phone.passTime({ days: 1 });
    if (days === '1 day')
      await expect(page.getByTestId('due')).toContainText('3 cards due');
  }

  await phone.passTime({ days: 1 });
  await expect(page.getByText('Tuesday 12 January')).toBeVisible();
  await expect(streak).toHaveText('2 days');
  await phone.passTime({ days: 1 });
  await expect(streak).toHaveText('0 days');
});

test('the wallet shows its ledger, the running ticket and the book of stubs', async ({
  page,
  phone,
}) => {
  const player = new Player(page);
  await phone.start({
    locks: [{ apps: ['Clips'], cardsPerRound: 3, minutesPerTicket: 4 }],
  });
  await phone.openApp('Clips');
  await player.startRound();
  await player.finishRound();
  await page.getByTestId('spend').click();
  await expect(phone.app('Clips')).toBeVisible();

  await phone.openEarnstile();
  await page.getByRole('button', { name: /^Wallet/ }).click();
  await expect(page.getByTestId('ledger-minutes')).toHaveText([
    '−4',
    '+2',
    '+3',
  ]);
  await expect(page.getByTestId('running-ticket')).toContainText('Clips');
  await phone.passTime({ minutes: 4 });
  await expect(page.getByText('Ticket ran out')).toBeVisible();
  await expect(page.getByTestId('running-ticket')).toHaveCount(0);
  await page.getByRole('button', { name: 'Book of stubs' }).click();
  await expect(page.getByTestId('stub-clean')).toHaveText(
    /Stub 0001.*Clean round · Essentials\+5/
  );
});

test('with reduced motion the stub shows its total without counting', async ({
  page,
  phone,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.start({ path, decks: [{ cards: 3 }] });
  const firstStubText = page.waitForFunction(
    () => document.querySelector('[data-testid=stub-minutes]')?.textContent,
    undefined,
    { timeout: 0 }
  );

  await new Player(page).finishRound();

  expect(await (await firstStubText).jsonValue()).toBe('+5');
});

test('a choice card with no wrong option is typed', async ({ page, phone }) => {
  const choiceCard = { ...SIX_MODES.choice, choices: undefined };
  await phone.start({
    path,
    decks: [{ cards: [choiceCard, SIX_MODES.truefalse, SIX_MODES.match] }],
  });

  await expect(
    page.getByRole('textbox', { name: choiceCard.prompt })
  ).toBeVisible();
});
