import { expect, test } from './support';
import { getButton, getTextbox, getVisibleText } from './support/locators';
import { Player } from './support/round';
import { SIX_MODES } from './support/six-modes';

const DECK_PATH = '/decks/deck-1';

test('100 unmastered cards and an exam in 10 days show 10 a day @check-9', async ({
  page,
  phone,
}) => {
  await phone.start({
    path: DECK_PATH,
    decks: [{ title: 'Biology', cards: 100 }],
  });
  await page.getByRole('button', { name: 'Exam date' }).click();
  await page.getByRole('radio', { name: 'Saturday 23 January' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Exam date' })).toContainText(
    '10 a day'
  );

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(
    page.getByRole('button', { name: 'Biology exam in 10 days' })
  ).toContainText('10 a day');
});

test('an exam date shows as passed from the following day', async ({
  page,
  phone,
}) => {
  await phone.start({
    path: DECK_PATH,
    decks: [{ cards: 5 }],
    profile: { examDates: { 'deck-1': '2027-01-13' } },
  });
  await expect(getVisibleText(page, '5 a day')).toBeVisible();
  await phone.passTime({ days: 1 });
  await expect(getVisibleText(page, 'Exam date passed')).toBeVisible();
});

test('search filters the cards until it is cancelled', async ({
  page,
  phone,
}) => {
  await phone.start({
    path: DECK_PATH,
    decks: [{ cards: [SIX_MODES.typed, SIX_MODES.gap] }],
  });
  await getTextbox(page, 'Search cards').fill('CAFE');
  await expect(page.getByTestId('card-row')).toHaveText([/café/]);
  await getButton(page, 'Cancel').click();
  await expect(page.getByTestId('card-row')).toHaveCount(2);
});

test('the search field stays in view when focused in a scrolled list', async ({
  page,
  phone,
}) => {
  await phone.start({ path: DECK_PATH, decks: [{ cards: 30 }] });
  const searchField = getTextbox(page, 'Search cards');
  await page.getByTestId('card-row').first().waitFor();
  await searchField.evaluate((input) => input.scrollIntoView());
  await searchField.click();
  await expect(getButton(page, 'Cancel')).toBeInViewport();
});

test('a renamed deck keeps its title after a restart', async ({
  page,
  phone,
}) => {
  await phone.start({ path: DECK_PATH, decks: [{ cards: 3 }] });
  await getButton(page, 'Deck options').click();
  await getButton(page, 'Rename').click();
  await getTextbox(page, 'Deck name').fill('Sums <b>');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.kill();
  await expect(page.getByRole('heading', { name: 'Sums <b>' })).toBeVisible();
});

test('"Ask at the gate" adds the deck to the rounds of a lock', async ({
  page,
  phone,
}) => {
  await phone.start({ path: DECK_PATH, decks: [{ cards: [SIX_MODES.typed] }] });
  const gateSwitch = page.getByRole('switch', { name: 'Ask at the gate' });
  await gateSwitch.click();
  await expect(gateSwitch).toBeChecked();

  const player = new Player(page);
  await phone.openApp('Clips');
  await player.startRound();
  expect(await player.card()).toMatchObject(SIX_MODES.typed);
});

test('a lock stays passable after its only deck is deleted', async ({
  page,
  phone,
}) => {
  await phone.start({
    path: DECK_PATH,
    decks: [{ cards: 5 }],
    locks: [{ apps: ['Clips'], deckIds: ['deck-1'], cardsPerRound: 3 }],
  });
  await getButton(page, 'Deck options').click();
  await getButton(page, 'Delete deck').click();
  await expect(page.getByText('A lock asks from this deck.')).toBeVisible();
  await getButton(page, 'Delete deck').click();
  await expect(getVisibleText(page, 'Make the gate your own')).toBeVisible();

  const player = new Player(page);
  await phone.openApp('Clips');
  await player.startRound();
  await player.finishRound();
  await page.getByRole('button', { name: 'Spend ticket' }).click();
  await expect(phone.app('Clips')).toBeVisible();
});
