import { expect, test } from './support';
import { Player } from './support/round';
import { getLocaleString } from './support/strings';

for (const language of ['ar', 'ja']) {
  test(`a clean round of 5 earns 8 minutes in ${language} @check-2`, async ({
    page,
    phone,
  }) => {
    const player = new Player(page, [], language);
    await phone.start({ language });
    await phone.openApp('Clips');
    await player.startRound();

    expect(await player.finishRound()).toHaveLength(5);

    await expect(player.summary.getByRole('heading')).toHaveText(
      getLocaleString(language, 'wallet.cleanRound')
    );
    await expect(player.summary.getByTestId('stub-clean')).toBeVisible();
    // The digits of Arabic depend on the browser's CLDR version.
    await expect(player.summary.getByTestId('wallet')).toHaveText(/[8٨]/);
  });
}

test('Arabic mirrors the tab bar', async ({ page, phone }) => {
  await phone.start({ language: 'ar' });
  const firstTab = await page.getByRole('tab').first().boundingBox();
  const lastTab = await page.getByRole('tab').last().boundingBox();
  expect(firstTab!.x).toBeGreaterThan(lastTab!.x);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the app starts in German', async ({ page, phone }) => {
    await phone.start();
    await expect(page.getByRole('heading', { name: 'Heute' })).toBeVisible();
  });

  test('only the German locale is loaded', async ({ page, phone }) => {
    const scripts: Promise<string>[] = [];
    page.on('response', (response) => {
      if (response.url().endsWith('.js')) scripts.push(response.text());
    });
    await phone.start();

    const loadedCode = (await Promise.all(scripts)).join();
    expect(loadedCode.match(/"?nothingLeave"?:/g)).toHaveLength(1);
  });
});

test('a due card that the language lacks is not counted', async ({
  page,
  phone,
}) => {
  await phone.start();
  const englishCards = await phone.builtInCards('essentials', 'en');
  const germanCards = await phone.builtInCards('essentials', 'de');
  const due = '2027-01-12';
  const reviews = englishCards.map(({ id }) => ({
    cardId: id,
    easiness: 2.5,
    interval: 1,
    repetitions: 1,
    due,
    lapses: 0,
    gradedOn: '2027-01-11',
    lastResult: true,
    seenAt: 0,
  }));
  const tallies = [
    { deckId: 'essentials', due, cards: reviews.length, mastered: 0 },
  ];

  await phone.start({
    language: 'de',
    collections: { 'reviews/essentials': reviews, tallies },
  });

  await expect(page.getByTestId('due')).toContainText(
    `${germanCards.length} Karten`
  );
});
