import { MAX_CARDS } from '@earnstile/formats/limits';
import { expect, test } from './support';
import {
  createCsvFile,
  importFile,
  readStoredCards,
  saveImport,
} from './support/decks';
import { getButton, getTextbox, getVisibleText } from './support/locators';

test.describe('a CSV with one empty answer', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start({ path: '/create' });
    await importFile(page, {
      name: 'unit-4.csv',
      content: 'the station,la gare\nthe ticket,\nthe platform,le quai',
    });
  });

  test('flags that row and disables Save until it is fixed @check-8', async ({
    page,
    phone,
  }) => {
    const flaggedRow = page
      .getByTestId('draft')
      .filter({ hasText: 'the ticket' });
    await expect(flaggedRow).toContainText('Row 2 has no answer');
    await expect(getButton(page, 'Save')).toBeDisabled();

    await getButton(flaggedRow, 'Edit card').click();
    await expect(getTextbox(page, 'Answer')).toBeFocused();
    await getTextbox(page, 'Answer').fill('le billet');
    await getButton(page, 'Done').click();
    await saveImport(page);
    const answers = (await readStoredCards(phone)).map(({ answer }) => answer);
    expect(answers).toEqual(['la gare', 'le billet', 'le quai']);
  });

  test('can have its flagged rows removed and restored', async ({ page }) => {
    await page.getByRole('radio', { name: '1 to fix' }).click();
    await expect(page.getByTestId('draft')).toHaveCount(1);
    await getButton(page, 'Remove all flagged').click();
    await expect(getButton(page, 'Save')).toBeEnabled();
    await getButton(page, 'Undo').click();
    await expect(page.getByTestId('draft')).toHaveCount(3);
  });
});

test.describe('import options', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start({ path: '/create' });
    await importFile(page, {
      name: 'animals.csv',
      content: 'front,back,plural\ncat,gato,gatos',
    });
  });

  test('swap the sides', async ({ page, phone }) => {
    await page.getByRole('switch', { name: 'Swap sides' }).click();
    await saveImport(page);
    expect(await readStoredCards(phone)).toMatchObject([
      { prompt: 'gato', answer: 'cat' },
    ]);
  });

  test('select the answer column', async ({ page, phone }) => {
    await getButton(page, 'Import options').click();
    await page
      .getByRole('radiogroup', { name: 'Answer from' })
      .getByRole('radio', { name: 'plural' })
      .click();
    await getButton(page, 'Done').click();
    await saveImport(page);
    expect(await readStoredCards(phone)).toMatchObject([{ answer: 'gatos' }]);
  });

  test('set the answer mode', async ({ page, phone }) => {
    await getButton(page, 'Import options').click();
    await page.getByRole('radio', { name: 'Choice' }).click();
    await getButton(page, 'Done').click();
    await saveImport(page);
    expect(await readStoredCards(phone)).toMatchObject([{ mode: 'choice' }]);
  });
});

test.describe('60 cards without Pro', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start({ path: '/create' });
    await importFile(page, createCsvFile(60));
  });

  test('open the paywall on Save and stay in review', async ({
    page,
    phone,
  }) => {
    await getButton(page, 'Save').click();
    await expect(page).toHaveURL(/\/pro/);
    await getButton(page, 'Close').click();
    await expect(page.getByRole('radio', { name: 'All 60' })).toBeVisible();
    expect(await readStoredCards(phone)).toEqual([]);
  });

  test('can be reduced to 50 selected cards', async ({ page, phone }) => {
    await page.getByRole('button', { name: 'Choose 50 cards to keep' }).click();
    await page
      .getByRole('checkbox', { name: 'word 1 mot 1', exact: true })
      .click();
    await page.mouse.wheel(0, 100_000);
    await page.getByRole('checkbox', { name: 'word 60' }).click();
    await saveImport(page, 'Save 50 cards');

    const prompts = (await readStoredCards(phone)).map(({ prompt }) => prompt);
    expect(prompts).toHaveLength(50);
    expect(prompts).toContain('word 60');
    expect(prompts).not.toContain('word 1');
  });
});

test('a second deck without Pro can be added to the first', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/create', decks: [{ title: 'Sums', cards: 3 }] });
  await importFile(page, createCsvFile(2));
  await page.getByRole('button', { name: 'Add to Sums' }).click();
  await saveImport(page);
  expect((await phone.snapshot()).collections.decks).toMatchObject([
    { title: 'Sums', cardCount: 5 },
  ]);
});

test('cards already in the target deck are noted and can be removed', async ({
  page,
  phone,
}) => {
  await phone.start({
    path: '/create?deck=deck-1',
    decks: [{ cards: [{ prompt: 'word 1', answer: 'mot 1' }] }],
  });
  await importFile(page, createCsvFile(2));
  await expect(getVisibleText(page, 'Already in the deck')).toBeVisible();
  await page.getByRole('radio', { name: '1 duplicate' }).click();
  await getButton(page, 'Remove duplicates').click();
  await saveImport(page);
  expect(await readStoredCards(phone)).toHaveLength(2);
});

test('5,000 cards are all saved', async ({ page, phone }) => {
  await phone.start({ path: '/create', pro: true });
  await importFile(page, createCsvFile(MAX_CARDS));
  await saveImport(page);
  expect(await readStoredCards(phone)).toHaveLength(MAX_CARDS);
});
