import type { Card } from '@earnstile/core';
import type { Page } from '@playwright/test';
import { chooseFiles, type TestFile } from './files';
import { getButton, getTextbox } from './locators';
import type { Phone } from './phone';

/** Requires the Create deck screen to be open. */
export async function importFile(page: Page, file: TestFile): Promise<void> {
  await page.getByRole('tab', { name: 'Import file' }).click();
  await chooseFiles(getButton(page, 'Choose a file'), file);
}

/** Reads the cards of every own deck back from storage. */
export async function readStoredCards(phone: Phone): Promise<Card[]> {
  const { collections } = await phone.snapshot();
  return (collections.decks ?? []).flatMap(
    ({ id }) => collections[`cards/${id}`] ?? []
  );
}

export function readStoredPictureNames(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const openRequest = indexedDB.open('earnstile-pictures');
        openRequest.onsuccess = (): void => {
          const keysRequest = openRequest.result
            .transaction('pictures')
            .objectStore('pictures')
            .getAllKeys();
          keysRequest.onsuccess = (): void => resolve(keysRequest.result);
        };
      })
  );
}

/** Generates the rows `word 1,mot 1` to `word N,mot N`. */
export function createCsvFile(rowCount: number): TestFile {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `word ${index + 1},mot ${index + 1}`
  );
  return { name: 'words.csv', content: rows.join('\n') };
}

/** Saves from the Review import screen and waits for the deck's screen. */
export async function saveImport(
  page: Page,
  buttonName = 'Save'
): Promise<void> {
  await getButton(page, buttonName).click();
  await getTextbox(page, 'Search cards').waitFor();
}
