import type { CardContent } from '@earnstile/core';
import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Phone } from './support';
import { importFile, readStoredCards } from './support/decks';
import { chooseFiles, downloadFile, type TestFile } from './support/files';
import {
  encodeLink,
  extractLink,
  pasteLink,
  shareMessage,
  test,
} from './support/friend';
import { getButton, getVisibleText } from './support/locators';
import { SIX_MODES } from './support/six-modes';

const { picture: PICTURE_CARD, ...TEXT_CARDS } = SIX_MODES;
const CARDS: CardContent[] = [
  ...Object.values(TEXT_CARDS),
  { mode: 'typed', prompt: '=1+1, "quoted" <b>\n木', answer: '007' },
];
const SENDER_SEED = {
  path: '/decks/deck-1',
  decks: [{ title: 'Mixed bag', cards: CARDS }],
};
const PICTURE_PATH = path.join(__dirname, '../apps/mobile/assets/favicon.png');

function createDeckLink(cards: CardContent[]): string {
  const deck = { kind: 'deck', title: 'Mixed bag', language: 'en', cards };
  return encodeLink('deck', deck);
}

async function readCardContents(phone: Phone): Promise<CardContent[]> {
  const cards = await readStoredCards(phone);
  return cards.map(({ id, deckId, ...content }) => content);
}

async function downloadDeck(page: Page, option: string): Promise<TestFile> {
  await getButton(page, 'Share deck').click();
  return downloadFile(
    page.getByRole('button', { name: new RegExp(`^${option}`) })
  );
}

async function saveReview(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getVisibleText(page, /cards? saved/).waitFor();
}

test('a link carries a deck to another profile', async ({ phone, friend }) => {
  await phone.start(SENDER_SEED);
  await getButton(phone.page, 'Share deck').click();
  const link = extractLink(await shareMessage(phone, 'Send a link'));

  await friend.start({ path: link });
  await expect(friend.page.getByTestId('deck-preview')).toContainText(
    /Mixed bag.*6.*cards.*la ventana/
  );
  await getButton(friend.page, 'Import').click();
  await saveReview(friend.page);
  expect(await readCardContents(friend)).toEqual(CARDS);
});

test('a file carries a picture to another profile', async ({
  page,
  phone,
  friend,
}) => {
  await phone.start({
    path: '/decks/deck-1/card/deck-1-card-1',
    decks: [{ cards: [PICTURE_CARD] }],
  });
  await chooseFiles(getButton(page, 'Choose a picture'), {
    name: 'picture.png',
    mimeType: 'image/png',
    content: await readFile(PICTURE_PATH),
  });
  await page.getByTestId('card-picture').locator('img').waitFor();
  await getButton(page, 'Save').click();
  const file = await downloadDeck(page, 'Send a file');

  await friend.start({ path: '/create' });
  await importFile(friend.page, file);
  await saveReview(friend.page);
  await expect(
    friend.page.getByTestId('card-row').locator('img')
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('a CSV export imports back unchanged', async ({ page, phone }) => {
  await phone.start(SENDER_SEED);
  const file = await downloadDeck(page, 'Export as CSV');

  await phone.start({ path: '/create' });
  await importFile(page, file);
  await saveReview(page);
  expect(await readCardContents(phone)).toEqual(CARDS);
});

test('a deck too large for a link says to send a file', async ({
  page,
  phone,
}) => {
  const cards = Array.from({ length: 120 }, (_, index) => ({
    prompt: createHash('sha512').update(String(index)).digest('base64'),
    answer: String(index),
  }));
  await phone.start({ ...SENDER_SEED, pro: true, decks: [{ cards }] });
  await getButton(page, 'Share deck').click();
  await expect(getVisibleText(page, 'too large for a link')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send a link' })).toBeHidden();
});

test('a link pasted with chat text opens its preview', async ({
  page,
  phone,
}) => {
  await phone.start({ path: '/receive' });
  await pasteLink(phone, `My #1. deck (earnstile:/${createDeckLink(CARDS)})!`);
  await expect(page.getByTestId('deck-preview')).toContainText('la ventana');
});

test('a link imports before onboarding', async ({ page, phone }) => {
  await phone.start({ fresh: true, path: createDeckLink(CARDS) });
  await getButton(page, 'Import').click();
  await saveReview(page);
  expect(await readCardContents(phone)).toEqual(CARDS);
});

test('onboarding follows a link that was opened first', async ({
  page,
  phone,
}) => {
  await phone.start({ fresh: true, path: createDeckLink(CARDS) });
  await getButton(page.getByTestId('deck-preview'), 'Back').click();
  await expect(page).toHaveURL(/welcome/);
});

test('a second own deck can be previewed but needs Pro to save', async ({
  page,
  phone,
}) => {
  await phone.start({ decks: [{ cards: 3 }], path: createDeckLink(CARDS) });
  await getButton(page, 'Import').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('paywall')).toBeVisible();
  expect(await readStoredCards(phone)).toHaveLength(3);
});

test('a received image URL is neither requested nor stored', async ({
  page,
  phone,
  baseURL,
}) => {
  const imageUri = `${baseURL}/remote.png`;
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await phone.start({
    path: createDeckLink([{ ...SIX_MODES.choice, imageUri }]),
  });
  await getButton(page, 'Import').click();
  await saveReview(page);
  expect(requestedUrls).not.toContain(imageUri);
  expect(await readCardContents(phone)).toEqual([SIX_MODES.choice]);
});

test('an opened link that is cut off names the cause', async ({
  page,
  phone,
}) => {
  await phone.start({ path: createDeckLink(CARDS).slice(0, -20) });
  await expect(getVisibleText(page, 'The link was cut off')).toBeVisible();
});

test('each kind of bad pasted link names its cause', async ({
  page,
  phone,
}) => {
  const link = createDeckLink(CARDS);
  const card = SIX_MODES.typed;
  const textsByMessage = {
    'no Earnstile deck or duel': 'See you at noon',
    'cut off': link.slice(0, -20),
    damaged: `${link.slice(0, -6)}AAA${link.slice(-3)}`,
    'newer app': link.replace('#1.', '#2.'),
    'over 8,000 characters': `/deck#1.${'A'.repeat(8001)}`,
    'over 1 MB': createDeckLink([{ ...card, hint: 'a'.repeat(2_000_000) }]),
    'over 5,000 cards': createDeckLink(Array<CardContent>(5001).fill(card)),
    'no cards': createDeckLink([]),
  };
  await phone.start({ path: '/receive' });
  for (const [message, text] of Object.entries(textsByMessage)) {
    await pasteLink(phone, text);
    await expect(getVisibleText(page, message)).toBeVisible();
  }
});
