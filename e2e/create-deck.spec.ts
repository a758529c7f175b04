import { MAX_CARDS, MAX_FILE_BYTES } from '@earnstile/formats/limits';
import {
  buildAnkiPackage,
  CLOZE,
  PNG,
  REVERSED,
} from '@earnstile/formats/test/anki-package';
import type { Route } from '@playwright/test';
import { expect, test } from './support';
import {
  createCsvFile,
  importFile,
  readStoredCards,
  readStoredPictureNames,
  saveImport,
} from './support/decks';
import { type TestFile } from './support/files';
import { getButton, getTextbox, getVisibleText } from './support/locators';

async function createAnkiFile(): Promise<TestFile> {
  const content = await buildAnkiPackage({
    generation: 'anki21b',
    media: { 'red.png': PNG },
    notes: [
      { deck: 'Italy::Words', type: REVERSED, fields: ['<b>cat</b>', 'gatto'] },
      {
        deck: 'Italy::Facts',
        type: CLOZE,
        fields: ['The capital is {{c1::Rome}}', ''],
      },
      {
        deck: 'Italy::Words',
        fields: ['Colour? <img src="red.png">', 'rosso'],
      },
    ],
  });
  return { name: 'italy.apkg', content };
}

test('a word list becomes a named deck', async ({ page, phone }) => {
  await phone.start({ path: '/decks' });
  await getButton(page, 'New deck').click();
  await getTextbox(page, 'Your words').fill(
    '1. well-known - bekannt\n2. bear - Bär'
  );
  await getButton(page, 'Review cards').click();
  await page.getByRole('button', { name: 'Save to' }).click();
  await getTextbox(page, 'Deck name').fill('German');
  await getButton(page, 'Done').click();
  await saveImport(page);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'German 2 cards')).toBeVisible();
  expect(await readStoredCards(phone)).toMatchObject([
    { prompt: 'well-known', answer: 'bekannt' },
    { prompt: 'bear', answer: 'Bär' },
  ]);
});

test('an empty deck can be created for cards written one by one', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/create' });
  await page.getByRole('button', { name: 'Write cards one by one' }).click();
  await getTextbox(page, 'Deck name').fill('Chemistry');
  await getButton(page, 'Create deck').click();
  await expect(page.getByRole('heading', { name: 'Chemistry' })).toBeVisible();
  await expect(getButton(page, 'Add card')).toBeVisible();
});

test.describe('Chatbot prompt', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.start({ path: '/create' });
    await page.getByRole('tab', { name: 'Chatbot prompt' }).click();
  });

  test('copies a prompt that ends with the topic', async ({ page }) => {
    await getTextbox(page, 'Topic or notes').fill('Volcanoes');
    await getButton(page, 'Copy prompt').click();
    await expect(page.getByText('Prompt copied')).toBeVisible();
    const clipboardText = await page.evaluate(() =>
      navigator.clipboard.readText()
    );
    expect(clipboardText).toMatch(/^Make flashcards[^]*\nVolcanoes$/);
  });

  test('imports the JSON inside a pasted reply', async ({ page, phone }) => {
    const cards = [
      { mode: 'typed', prompt: 'Molten rock underground', answer: 'magma' },
      { mode: 'truefalse', prompt: 'Etna is in Spain.', answer: 'false' },
    ];
    const reply = [
      'Here you go:',
      '```json',
      JSON.stringify(cards),
      '```',
      'Good luck!',
    ].join('\n');
    await page.evaluate((text) => navigator.clipboard.writeText(text), reply);
    await getButton(page, 'Paste').click();
    await getButton(page, 'Review cards').click();
    await saveImport(page);
    expect(await readStoredCards(phone)).toMatchObject(cards);
  });
});

test.describe('a modern Anki package', () => {
  test('imports reversed, cloze and picture cards', async ({ page, phone }) => {
    await phone.start({ path: '/create', pro: true });
    await importFile(page, await createAnkiFile());
    await saveImport(page);

    const pictureNames = await readStoredPictureNames(page);
    expect(pictureNames).toHaveLength(1);
    expect(await readStoredCards(phone)).toMatchObject([
      { prompt: 'cat', answer: 'gatto' },
      { prompt: 'gatto', answer: 'cat' },
      { mode: 'gap', prompt: 'The capital is ___', answer: 'Rome' },
      { answer: 'rosso', imageUri: pictureNames[0] },
    ]);
  });

  test('imports only the selected subdecks', async ({ page, phone }) => {
    await phone.start({ path: '/create', pro: true });
    await importFile(page, await createAnkiFile());
    await getButton(page, 'Import options').click();
    await page.getByRole('checkbox', { name: 'Words' }).click();
    await getButton(page, 'Done').click();
    await saveImport(page);
    expect(await readStoredCards(phone)).toMatchObject([{ answer: 'Rome' }]);
  });

  test('opens the paywall without Pro and keeps the file', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/create' });
    await importFile(page, await createAnkiFile());
    await expect(page).toHaveURL(/\/pro/);
    await getButton(page, 'Close').click();
    await phone.grantPro();
    await expect(page.getByText('Anki packages need Pro.')).toBeHidden();
    await page.getByRole('button', { name: 'italy.apkg' }).click();
    await expect(page.getByTestId('draft')).toHaveCount(4);
  });

  test('stores nothing while storage is full, and saves on retry', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/create', pro: true });
    await importFile(page, await createAnkiFile());
    await phone.setStorageFull(true);
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'That could not be saved')).toBeVisible();
    await getButton(page, 'OK').click();
    expect((await phone.snapshot()).collections.decks ?? []).toEqual([]);
    await expect.poll(() => readStoredPictureNames(page)).toEqual([]);

    await phone.setStorageFull(false);
    await saveImport(page);
    expect(await readStoredCards(phone)).toHaveLength(4);
  });
});

test('a refused file gets a message that names the cause', async ({
  page,
  phone,
}) => {
  const ankiFile = await createAnkiFile();
  const refusals: [TestFile, expectedMessage: string][] = [
    [
      { name: 'large.csv', content: 'x'.repeat(MAX_FILE_BYTES + 1) },
      'over 5 MB',
    ],
    [createCsvFile(MAX_CARDS + 1), 'over 5,000 cards'],
    [{ name: 'empty.csv', content: '' }, 'no cards'],
    [
      { name: 'page.apkg', content: '<!doctype html><html></html>' },
      'not an Anki package',
    ],
    [{ ...ankiFile, content: ankiFile.content.slice(0, 500) }, 'cut off'],
  ];
  await phone.start({ path: '/create', pro: true });
  for (const [file, expectedMessage] of refusals) {
    await importFile(page, file);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('a cancelled import never opens the review', async ({ page, phone }) => {
  await phone.start({ path: '/create' });
  // Stalls the import by holding back the requests for the readers' chunks.
  const pendingRoutes: Route[] = [];
  await page.route('**/*', (route) => pendingRoutes.push(route));
  await importFile(page, createCsvFile(2));
  await expect(
    page.getByRole('progressbar', { name: 'Reading your cards' })
  ).toBeVisible();
  await getButton(page, 'Cancel').click();
  await Promise.all(pendingRoutes.map((route) => route.continue()));
  await page.unrouteAll();

  // A review of the cancelled file would add its two rows to the DOM.
  await importFile(page, createCsvFile(1));
  await expect(page.getByTestId('draft')).toHaveCount(1);
});
