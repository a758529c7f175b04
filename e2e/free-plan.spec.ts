import { isPro } from '@earnstile/core';
import { expect, test } from './support';
import { importFile, readStoredCards, saveImport } from './support/decks';
import { downloadFile } from './support/files';
import { getButton, getTextbox } from './support/locators';
import { Player } from './support/round';

test('an Anki text export imports without Pro', async ({ page, phone }) => {
  await phone.start({ path: '/create' });
  await importFile(page, {
    name: 'anki.txt',
    content: '#separator:tab\n#html:true\ncat\tchat',
  });
  await saveImport(page);
  expect(await readStoredCards(phone)).toMatchObject([
    { prompt: 'cat', answer: 'chat' },
  ]);
});

test('a built-in deck can have an exam date', async ({ page, phone }) => {
  await phone.start({ path: '/decks/essentials' });
  const examButton = page.getByRole('button', { name: 'Exam date' });
  await examButton.click();
  await page.getByRole('radio', { name: 'Saturday 23 January' }).click();
  await getButton(page, 'Save').click();
  await expect(examButton).toContainText(/\d+ a day/);
});

test.describe('after Pro lapses, a deck over the free limits', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.start({
      pro: true,
      path: '/decks/deck-2',
      decks: [{ cards: 0 }, { cards: 51 }],
    });
    await phone.lapsePro();
    await expect
      .poll(async () => isPro((await phone.snapshot()).profile))
      .toBe(false);
  });

  test('can be studied', async ({ page }) => {
    await getButton(page, 'Study').click();
    expect(await new Player(page).answer()).toMatchObject({ deckId: 'deck-2' });
  });

  test('can be edited', async ({ page }) => {
    await page.getByRole('button', { name: '+ 100' }).first().click();
    await getTextbox(page, 'Answer').fill('Edited answer');
    await getButton(page, 'Save').click();
    await expect(
      page.getByRole('button', { name: 'Edited answer' })
    ).toBeVisible();
  });

  test('can be exported', async ({ page }) => {
    await getButton(page, 'Share deck').click();
    const { content } = await downloadFile(
      page.getByRole('button', { name: 'Export as CSV' })
    );
    expect(content.toString('utf8')).toContain('51 + 100');
  });
});
