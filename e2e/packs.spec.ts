import { expect, test } from './support';
import { recordClips } from './support/audio';
import { Player } from './support/round';

test.describe('browsing', () => {
  test('the Decks tab leads to the words of a pack', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/decks' });
    await page.getByRole('button', { name: 'Language packs' }).click();
    await page.getByRole('button', { name: 'Japanese' }).click();
    await expect(page.getByTestId('word').first()).toHaveText(
      /こんにちは.*konnichiwa.*hello/
    );
  });

  test('the pack list says that the voices are synthesised', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/packs' });
    await expect(page.getByText('The voices are synthesised')).toBeVisible();
  });

  test('meanings are in the interface language', async ({ page, phone }) => {
    await phone.start({ path: '/packs/pack-es', language: 'de' });
    await expect(page.getByTestId('word').first()).toHaveText(/hola.*hallo/);
  });

  test('Listen plays the clip of a word', async ({ page, phone }) => {
    const clips = await recordClips(page);
    await phone.start({ path: '/packs/pack-fr' });
    await page.getByRole('button', { name: 'Listen: merci' }).click();
    await expect.poll(() => clips.finished).toContain('fr/thanks');
  });

  test('a double tap on Listen still plays the clip', async ({
    page,
    phone,
  }) => {
    const clips = await recordClips(page);
    await phone.start({ path: '/packs/pack-fr' });
    await page.getByRole('button', { name: 'Listen: merci' }).dblclick();
    await expect.poll(() => clips.finished).toContain('fr/thanks');
  });
});

test.describe('using a pack in a lock', () => {
  test('an existing lock deals from the added pack', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/packs/pack-es' });
    await page.getByRole('button', { name: 'Use in a lock' }).click();
    await page.getByRole('checkbox', { name: 'Clips' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    const player = new Player(page);
    await phone.openApp('Clips');
    await player.startRound();
    expect(await player.finishRound()).toContainEqual(
      expect.objectContaining({ deckId: 'pack-es' })
    );
  });

  test('removing the only deck of a lock restores Essentials', async ({
    page,
    phone,
  }) => {
    await phone.start({
      path: '/packs/pack-es',
      locks: [{ apps: ['Clips'], deckIds: ['pack-es'] }],
    });
    await page.getByRole('button', { name: 'Use in a lock' }).click();
    const lockRow = page.getByRole('checkbox', { name: 'Clips' });
    await lockRow.click();
    await expect(lockRow).toContainText('Essentials');
  });

  test('without locks, the lock editor opens with the pack selected', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/packs/pack-es', locks: [] });
    await page.getByRole('button', { name: 'Use in a lock' }).click();
    await expect(page.getByRole('button', { name: 'Save lock' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Spanish' })).toBeVisible();
  });
});

test.describe('studying', () => {
  test('a round mixes answer modes', async ({ page, phone }) => {
    await phone.start({ path: '/packs/pack-fr' });
    await page.getByRole('button', { name: 'Study' }).click();
    const cards = await new Player(page).finishRound();
    expect(new Set(cards.map(({ mode }) => mode)).size).toBeGreaterThanOrEqual(
      4
    );
  });

  test('an answered card counts towards the progress of its pack', async ({
    page,
    phone,
  }) => {
    await phone.start({ path: '/study?deck=pack-de' });
    await new Player(page).answer();
    await phone.openLink('/packs');
    await expect(page.getByRole('button', { name: 'German' })).toContainText(
      '1 of 120 seen'
    );
  });

  test('the clip of the answer plays only after answering', async ({
    page,
    phone,
  }) => {
    const clips = await recordClips(page);
    await phone.start({ path: '/study?deck=pack-es' });
    await expect(page.getByTestId('prompt')).toHaveText('hello');
    await expect(page.getByRole('button', { name: 'Listen' })).toBeHidden();
    expect(clips.started).toEqual([]);

    await new Player(page).give(false);
    await expect.poll(() => clips.finished).toContain('es/hello');
  });

  test('the clip of the prompt plays when the card appears', async ({
    page,
    phone,
  }) => {
    const clips = await recordClips(page);
    await phone.start({ path: '/study?deck=pack-ja' });
    await new Player(page).answer();
    await expect(page.getByTestId('prompt')).toHaveText('ありがとう');
    await expect.poll(() => clips.finished).toContain('ja/thanks');
  });
});

test('Credits shows the licence of a voice', async ({ page, phone }) => {
  await phone.start({ path: '/settings/credits' });
  await page.getByRole('button', { name: 'Letícia-F123' }).click();
  await expect(page.getByText('Attribution-ShareAlike 4.0')).toBeVisible();
});
