import type { Page } from '@playwright/test';
import { makePdf } from '../packages/formats/test/make-pdf';
import { expect, test, type Phone } from './support';

const TOPIC = 'Photosynthesis';
const FIRST_CARD = 'Where in a plant cell does photosynthesis happen?';
const OFFLINE = "You're offline; use the chatbot prompt instead";

const button = (page: Page, name: string) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });
const topicField = (page: Page) => field(page, 'What do you want to learn?');

async function openTab(phone: Phone, name: string, pro = true) {
  await phone.start({ path: '/create', pro });
  await phone.page.getByRole('tab', { name }).click();
}

async function typeTopic(phone: Phone, pro = true) {
  await openTab(phone, 'AI topic/notes', pro);
  await topicField(phone.page).fill(TOPIC);
}

interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function pick(page: Page, opener: string, files: Upload[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(files);
}

const pickPdf = (page: Page, buffer: Buffer) =>
  pick(page, 'Choose a PDF', [
    { name: 'Plants.pdf', mimeType: 'application/pdf', buffer },
  ]);

/** A JPEG whose Exif block says where it was taken. */
async function photo(page: Page, width: number): Promise<Upload> {
  const uri = await page.evaluate((side) => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: side, height: side / 2 });
    return canvas.toDataURL('image/jpeg');
  }, width);
  const jpeg = Buffer.from(uri.split(',')[1], 'base64');
  const exif = Buffer.from('Exif\0\0taken at home');
  const marker = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([marker, exif, jpeg.subarray(2)]);
  return { name: 'page.jpg', mimeType: 'image/jpeg', buffer };
}

test(
  'in flight mode a topic is kept, and one tap carries it to the chatbot prompt',
  { tag: '@check-10' },
  async ({ phone, page }) => {
    await typeTopic(phone);
    await page.getByRole('radio', { name: '30' }).click();
    await phone.press('Flight mode', 'On');
    await button(page, 'Make cards').click();

    await expect(page.getByRole('alert')).toContainText(OFFLINE);
    await expect(topicField(page)).toHaveValue(TOPIC);

    await button(page, 'Use the chatbot prompt').click();
    await expect(field(page, 'Topic or notes')).toHaveValue(TOPIC);
    await button(page, 'Copy prompt').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
      /English.*30.*Photosynthesis$/s
    );
  }
);

test('a topic becomes a saved deck with choices and explanations', async ({
  phone,
  page,
}) => {
  await typeTopic(phone);
  await button(page, 'Card language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(shown(page, 'Sends your topic to an outside AI.')).toBeVisible();
  await button(page, 'Make cards').click();

  await expect(shown(page, FIRST_CARD)).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page).toHaveURL(/\/decks\/./);

  const { collections } = await phone.snapshot();
  const [deck] = collections.decks!;
  expect(deck).toMatchObject({ title: TOPIC, source: 'ai', language: 'de' });
  const explanation = expect.any(String);
  expect(collections[`cards/${deck.id}`]).toMatchObject([
    { choices: expect.arrayContaining(['Nucleus']), explanation },
    { explanation },
    { explanation },
  ]);
});

for (const [behaviour, message] of [
  ['Fails', 'ran into a problem'],
  ['Times out', 'took too long'],
  ['Refuses', 'declined'],
]) {
  test(`when the relay ${behaviour.toLowerCase()}, the notes are kept for a retry`, async ({
    phone,
    page,
  }) => {
    await openTab(phone, 'AI topic/notes');
    await page.getByRole('radio', { name: 'Notes' }).click();
    await field(page, 'Your notes').fill('Leaves\nmake sugar');
    await phone.press('The relay', behaviour);
    await button(page, 'Make cards').click();
    await phone.passTime({ seconds: 20 });

    await expect(page.getByRole('alert')).toContainText(message);
    await expect(field(page, 'Your notes')).toHaveValue('Leaves\nmake sugar');

    await phone.press('The relay', 'Answers');
    await button(page, 'Try again').click();
    await expect(shown(page, FIRST_CARD)).toBeVisible();
  });
}

test('cancelling a long job keeps the input and the finished parts', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await typeTopic(phone);
  await page.getByRole('radio', { name: '50' }).click();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Make cards').click();
  await expect(shown(page, 'Part 1 of 5')).toBeVisible();
  await phone.passTime({ seconds: 1 });
  await expect(shown(page, 'Part 2 of 5')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(topicField(page)).toHaveValue(TOPIC);

  await button(page, 'Make cards').click();
  await expect(shown(page, 'Part 2 of 5')).toBeVisible();
  await button(page, 'Cancel').click();
  await page.clock.resume();
  await button(page, '3 cards are ready').click();
  await expect(shown(page, FIRST_CARD)).toBeVisible();
});

test('without Pro the paywall opens, and closing it keeps the topic', async ({
  phone,
  page,
}) => {
  await typeTopic(phone, false);
  await button(page, 'Make cards').click();
  await expect(page).toHaveURL(/\/pro\?feature=aiDecks/);
  await button(page, 'Close').click();
  await expect(topicField(page)).toHaveValue(TOPIC);
});

test('chosen pages of a PDF become cards, and only then is the reader loaded', async ({
  phone,
  page,
}) => {
  const readerLoaded = () => page.evaluate(() => 'pdfjsLib' in globalThis);
  await openTab(phone, 'Scan/PDF');
  expect(await readerLoaded()).toBe(false);
  await pickPdf(page, await makePdf(['Roots drink.', 'Leaves breathe.', '']));

  await expect(shown(page, 'Roots drink. Leaves breathe.')).toBeVisible();
  await expect(shown(page, '1 page has no text')).toBeVisible();
  expect(await readerLoaded()).toBe(true);

  await field(page, 'From page').fill('4');
  await expect(page.getByRole('alert')).toContainText('from 1 to 3');
  await expect(button(page, 'Make cards')).toBeDisabled();
  await field(page, 'From page').fill('2');
  await expect(
    page.getByText('Leaves breathe.', { exact: true })
  ).toBeVisible();

  await button(page, 'Make cards').click();
  await expect(shown(page, FIRST_CARD)).toBeVisible();
  await expect(shown(page, 'Plants.pdf')).toBeVisible();
});

test('a PDF with a password, damage or no text says so, and suggests photos', async ({
  phone,
  page,
}) => {
  const alert = page.getByRole('alert');
  await openTab(phone, 'Scan/PDF');
  await pickPdf(page, await makePdf(['Roots'], { userPassword: 'a' }));
  await expect(alert).toContainText(/needs a password.*photos/);
  await pickPdf(page, Buffer.from('<html></html>'));
  await expect(alert).toContainText(/cannot be read.*photos/);
  await pickPdf(page, await makePdf(['', '']));
  await expect(alert).toContainText(/no text.*photos/);

  await button(page, 'Use photos').click();
  await expect(button(page, 'Take a photo')).toBeVisible();
});

test('a photo is scaled down and loses its metadata', async ({
  phone,
  page,
}) => {
  await openTab(phone, 'Scan/PDF');
  await pick(page, 'Take a photo', [await photo(page, 2000)]);

  const image = page.getByAltText('Page 1');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
  const sent = atob((await image.getAttribute('src'))!.split(',')[1]);
  expect(sent).not.toMatch(/Exif|taken at home/);

  await button(page, 'Make cards').click();
  await expect(shown(page, FIRST_CARD)).toBeVisible();
});

test('photos past the limit are left out with a notice', async ({
  phone,
  page,
}) => {
  await openTab(phone, 'Scan/PDF');
  await pick(page, 'Choose photos', Array(13).fill(await photo(page, 20)));
  await expect(page.getByRole('alert')).toContainText('Only 12 photos');
  await expect(button(page, 'Take a photo')).toBeHidden();

  await button(page, 'Remove page 12').click();
  await expect(button(page, 'Remove page')).toHaveCount(11);
  await expect(button(page, 'Take a photo')).toBeVisible();
});
