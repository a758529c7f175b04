import type { Page } from '@playwright/test';
import { makePdf } from '../packages/formats/test/make-pdf';
import { expect, test, type Phone } from './support';
import { chooseFiles, type TestFile } from './support/files';
import { getTextbox, getVisibleText } from './support/locators';

const TOPIC = 'Photosynthesis';
const FIRST_CARD = 'Where in a plant cell does photosynthesis happen?';
const OFFLINE = "You're offline; use the chatbot prompt instead";

/** A row's accessible name includes its detail line, so `name` is a substring. */
const findButton = (page: Page, name: string) =>
  page.getByRole('button', { name });
const getTopicField = (page: Page) =>
  getTextbox(page, 'What do you want to learn?');

async function openTab(phone: Phone, name: string, pro = true) {
  await phone.start({ path: '/create', pro });
  await phone.page.getByRole('tab', { name }).click();
}

async function typeTopic(phone: Phone, pro = true) {
  await openTab(phone, 'AI topic/notes', pro);
  await getTopicField(phone.page).fill(TOPIC);
}

const pickPdf = (page: Page, content: Buffer) =>
  chooseFiles(findButton(page, 'Choose a PDF'), {
    name: 'Plants.pdf',
    mimeType: 'application/pdf',
    content,
  });

/** A JPEG whose Exif block says where it was taken. */
async function createPhoto(page: Page, width: number): Promise<TestFile> {
  const uri = await page.evaluate((side) => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: side, height: side / 2 });
    return canvas.toDataURL('image/jpeg');
  }, width);
  const jpeg = Buffer.from(uri.split(',')[1], 'base64');
  const exif = Buffer.from('Exif\0\0taken at home');
  const marker = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2]);
  const content = Buffer.concat([marker, exif, jpeg.subarray(2)]);
  return { name: 'page.jpg', mimeType: 'image/jpeg', content };
}

test(
  'in flight mode a topic is kept, and one tap carries it to the chatbot prompt',
  { tag: '@check-10' },
  async ({ phone, page }) => {
    await typeTopic(phone);
    await page.getByRole('radio', { name: '30' }).click();
    await phone.press('Flight mode', 'On');
    await findButton(page, 'Make cards').click();

    await expect(page.getByRole('alert')).toContainText(OFFLINE);
    await expect(getTopicField(page)).toHaveValue(TOPIC);

    await findButton(page, 'Use the chatbot prompt').click();
    await expect(getTextbox(page, 'Topic or notes')).toHaveValue(TOPIC);
    await findButton(page, 'Copy prompt').click();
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
  await findButton(page, 'Card language').click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(
    getVisibleText(page, 'Sends your topic to an outside AI.')
  ).toBeVisible();
  await findButton(page, 'Make cards').click();

  await expect(getVisibleText(page, FIRST_CARD)).toBeVisible();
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
    await getTextbox(page, 'Your notes').fill('Leaves\nmake sugar');
    await phone.press('The relay', behaviour);
    await findButton(page, 'Make cards').click();
    await phone.passTime({ seconds: 20 });

    await expect(page.getByRole('alert')).toContainText(message);
    await expect(getTextbox(page, 'Your notes')).toHaveValue(
      'Leaves\nmake sugar'
    );

    await phone.press('The relay', 'Answers');
    await findButton(page, 'Try again').click();
    await expect(getVisibleText(page, FIRST_CARD)).toBeVisible();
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
  await findButton(page, 'Make cards').click();
  await expect(getVisibleText(page, 'Part 1 of 5')).toBeVisible();
  await phone.passTime({ seconds: 1 });
  await expect(getVisibleText(page, 'Part 2 of 5')).toBeVisible();
  await findButton(page, 'Cancel').click();
  await expect(getTopicField(page)).toHaveValue(TOPIC);

  await findButton(page, 'Make cards').click();
  await expect(getVisibleText(page, 'Part 2 of 5')).toBeVisible();
  await findButton(page, 'Cancel').click();
  await page.clock.resume();
  await findButton(page, '3 cards are ready').click();
  await expect(getVisibleText(page, FIRST_CARD)).toBeVisible();
});

test('without Pro the paywall opens, and closing it keeps the topic', async ({
  phone,
  page,
}) => {
  await typeTopic(phone, false);
  await findButton(page, 'Make cards').click();
  await expect(page).toHaveURL(/\/pro\?feature=aiDecks/);
  await findButton(page, 'Close').click();
  await expect(getTopicField(page)).toHaveValue(TOPIC);
});

test('chosen pages of a PDF become cards, and only then is the reader loaded', async ({
  phone,
  page,
}) => {
  const isReaderLoaded = () => page.evaluate(() => 'pdfjsLib' in globalThis);
  await openTab(phone, 'Scan/PDF');
  expect(await isReaderLoaded()).toBe(false);
  await pickPdf(page, await makePdf(['Roots drink.', 'Leaves breathe.', '']));

  await expect(
    getVisibleText(page, 'Roots drink. Leaves breathe.')
  ).toBeVisible();
  await expect(getVisibleText(page, '1 page has no text')).toBeVisible();
  expect(await isReaderLoaded()).toBe(true);

  await getTextbox(page, 'From page').fill('4');
  await expect(page.getByRole('alert')).toContainText('from 1 to 3');
  await expect(findButton(page, 'Make cards')).toBeDisabled();
  await getTextbox(page, 'From page').fill('2');
  await expect(
    page.getByText('Leaves breathe.', { exact: true })
  ).toBeVisible();

  await findButton(page, 'Make cards').click();
  await expect(getVisibleText(page, FIRST_CARD)).toBeVisible();
  await expect(getVisibleText(page, 'Plants.pdf')).toBeVisible();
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

  await findButton(page, 'Use photos').click();
  await expect(findButton(page, 'Take a photo')).toBeVisible();
});

test('a photo is scaled down and loses its metadata', async ({
  phone,
  page,
}) => {
  await openTab(phone, 'Scan/PDF');
  await chooseFiles(
    findButton(page, 'Take a photo'),
    await createPhoto(page, 2000)
  );

  const image = page.getByAltText('Page 1');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
  const sent = atob((await image.getAttribute('src'))!.split(',')[1]);
  expect(sent).not.toMatch(/Exif|taken at home/);

  await findButton(page, 'Make cards').click();
  await expect(getVisibleText(page, FIRST_CARD)).toBeVisible();
});

test('photos past the limit are left out with a notice', async ({
  phone,
  page,
}) => {
  await openTab(phone, 'Scan/PDF');
  await chooseFiles(
    findButton(page, 'Choose photos'),
    ...Array(13).fill(await createPhoto(page, 20))
  );
  await expect(page.getByRole('alert')).toContainText('Only 12 photos');
  await expect(findButton(page, 'Take a photo')).toBeHidden();

  await findButton(page, 'Remove page 12').click();
  await expect(findButton(page, 'Remove page')).toHaveCount(11);
  await expect(findButton(page, 'Take a photo')).toBeVisible();
});
