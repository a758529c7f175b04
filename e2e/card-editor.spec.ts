import { PNG } from '@earnstile/formats/test/anki-package';
import type { Page } from '@playwright/test';
import { expect, test, type Phone } from './support';
import { readStoredCards, readStoredPictureNames } from './support/decks';
import { chooseFiles } from './support/files';
import { getButton, getTextbox, getVisibleText } from './support/locators';
import { SIX_MODES } from './support/six-modes';

async function openNewCard(phone: Phone, modeLabel: string, cardCount = 0) {
  await phone.start({ path: '/decks/deck-1', decks: [{ cards: cardCount }] });
  await getButton(phone.page, 'Add card').click();
  await phone.page.getByRole('radio', { name: modeLabel }).click();
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextbox(page, label).fill(value);
  }
}

async function saveCard(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getTextbox(page, 'Search cards')).toBeVisible();
  await expect(page).not.toHaveURL(/\/card\//);
}

test('adding card 51 without Pro opens the paywall @check-7', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/decks', decks: [{ title: 'Sums', cards: 50 }] });
  await page.getByRole('button', { name: 'Sums' }).click();
  await getButton(page, 'Add card').click();
  await expect(
    getVisibleText(page, 'The free plan holds 50 cards')
  ).toBeVisible();
  expect(await readStoredCards(phone)).toHaveLength(50);
});

test('the editor keeps card 51 behind the paywall', async ({ page, phone }) => {
  await openNewCard(phone, 'Typed', 49);
  await fillFields(page, { Question: 'fifty', Answer: 'cinquante' });
  await getButton(page, 'Save and add another').click();
  await expect(getTextbox(page, 'Question')).toBeEmpty();
  await fillFields(page, { Question: 'sixty', Answer: 'soixante' });
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(/\/pro/);

  await getButton(page, 'Close').click();
  await expect(getTextbox(page, 'Answer')).toHaveValue('soixante');
  expect(await readStoredCards(phone)).toHaveLength(50);
});

test('saves a choice card with wrong answers and an explanation', async ({
  page,
  phone,
}) => {
  const card = SIX_MODES.choice;
  await openNewCard(phone, 'Choice');
  await fillFields(page, {
    Question: card.prompt,
    'Right answer': card.answer,
  });
  for (const [index, choice] of card.choices.entries()) {
    await getButton(page, 'Add a wrong answer').click();
    await getTextbox(page, `Wrong answer ${index + 1}`).fill(choice);
  }
  await getButton(page, 'Add a hint or explanation').click();
  await getTextbox(page, 'Explanation').fill(card.explanation);
  await saveCard(page);
  expect(await readStoredCards(phone)).toMatchObject([card]);
});

test('saves a true/false card', async ({ page, phone }) => {
  await openNewCard(phone, 'True or false');
  await getTextbox(page, 'Statement').fill(SIX_MODES.truefalse.prompt);
  await page.getByRole('radio', { name: 'False', exact: true }).click();
  await saveCard(page);
  expect(await readStoredCards(phone)).toMatchObject([SIX_MODES.truefalse]);
});

test('saves a gap card made from the selected text', async ({
  page,
  phone,
}) => {
  await openNewCard(phone, 'Gap');
  const sentence = getTextbox(page, 'Sentence');
  await sentence.fill('Rome is in Italy');
  await sentence.press('Control+Shift+ArrowLeft');
  await getButton(page, 'Make a gap').click();
  await saveCard(page);
  expect(await readStoredCards(phone)).toMatchObject([
    { mode: 'gap', prompt: 'Rome is in ___', answer: 'Italy' },
  ]);
});

test('saves a match card with the default prompt', async ({ page, phone }) => {
  const { pairs } = SIX_MODES.match;
  await openNewCard(phone, 'Match');
  await getButton(page, 'Add a pair').click();
  for (const [index, { left, right }] of pairs.entries()) {
    await getTextbox(page, `Item ${index + 1}`).fill(left);
    await getTextbox(page, `Match ${index + 1}`).fill(right);
  }
  await saveCard(page);
  expect(await readStoredCards(phone)).toMatchObject([
    { mode: 'match', prompt: 'Match the pairs', pairs },
  ]);
});

test.describe('a picture card', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openNewCard(phone, 'Picture');
    await chooseFiles(getButton(page, 'Choose a picture'), {
      name: 'red.png',
      mimeType: 'image/png',
      content: PNG,
    });
    await expect(page.getByTestId('card-picture')).toBeVisible();
    await getTextbox(page, 'Right answer').fill('Red');
    await saveCard(page);
  });

  test('shows its picture in a round after a restart', async ({
    page,
    phone,
  }) => {
    await phone.kill();
    await getButton(page, 'Study').click();
    const picture = page.getByTestId('round').getByTestId('card-picture');
    await expect(picture.locator('img')).toHaveJSProperty('naturalWidth', 1);
  });

  test('has its picture file deleted with it', async ({ page }) => {
    expect(await readStoredPictureNames(page)).toHaveLength(1);
    await page.getByTestId('card-row').click();
    await getButton(page, 'Delete card').click();
    await getButton(page.getByRole('dialog'), 'Delete card').click();
    await expect.poll(() => readStoredPictureNames(page)).toEqual([]);
  });
});

test('the preview plays an unsaved card and earns no minutes', async ({
  page,
  phone,
}) => {
  await openNewCard(phone, 'Typed');
  await fillFields(page, { Question: 'the cat', Answer: 'le chat' });
  await getButton(page, 'Preview').click();
  const preview = page.getByRole('dialog', { name: 'Preview' });
  await expect(preview.getByTestId('prompt')).toHaveText('the cat');
  await preview.getByRole('textbox').fill('le chat');
  await getButton(preview, 'Check').click();
  await expect(preview).toBeHidden();
  expect((await phone.snapshot()).profile.wallet).toBe(0);
});

test('a card without an answer shows an error and is not saved', async ({
  page,
  phone,
}) => {
  await openNewCard(phone, 'Typed');
  await getTextbox(page, 'Question').fill('the cat');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Give the right answer.')).toBeVisible();
  expect(await readStoredCards(phone)).toEqual([]);
});

test('leaving with unsaved text requires confirmation', async ({
  page,
  phone,
}) => {
  await openNewCard(phone, 'Typed');
  await getTextbox(page, 'Question').fill('the cat');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Question')).toHaveValue('the cat');
});

test('leaving after only a mode change requires no confirmation', async ({
  page,
  phone,
}) => {
  await openNewCard(phone, 'Match');
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No cards yet')).toBeVisible();
});

test('an edit shows in the card list', async ({ page, phone }) => {
  await phone.start({
    path: '/decks/deck-1',
    decks: [{ cards: [SIX_MODES.typed] }],
  });
  await page.getByTestId('card-row').click();
  await getTextbox(page, 'Answer').fill('la fenêtre');
  await saveCard(page);
  await expect(page.getByTestId('card-row')).toContainText('la fenêtre');
});
