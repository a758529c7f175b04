import type { CardContent, NewDeck } from '@earnstile/core';
import { openStore, testServices } from '../../../test/test-services';
import { removeCard, storeCards } from './actions';

const DECK: NewDeck = {
  id: 'pets',
  title: 'Pets',
  source: 'own',
  language: 'en',
};
const CARDS: CardContent[] = [
  { mode: 'picture', prompt: 'Spanish?', answer: 'gato', imageUri: 'cat.png' },
  { mode: 'picture', prompt: 'French?', answer: 'chat', imageUri: 'cat.png' },
];
const PICTURE_FILES = new Map([
  ['cat.png', new Uint8Array([1])],
  ['unused.png', new Uint8Array([2])],
]);

test('stores only the pictures that the cards reference', async () => {
  const store = await openStore();
  await storeCards(store, DECK, CARDS, PICTURE_FILES);
  expect(await store.services.pictures.names()).toEqual(['cat.png']);
});

test('keeps a picture while another card references it', async () => {
  const store = await openStore();
  await storeCards(store, DECK, CARDS, PICTURE_FILES);
  const [card] = await store.read('cards/pets');
  await removeCard(store, { deckId: 'pets', cardId: card!.id });
  // Queued after the sweep that `removeCard` starts.
  await store.read('cards/pets');
  expect(await store.services.pictures.names()).toEqual(['cat.png']);
});

test('stores no deck when a picture cannot be written', async () => {
  const services = testServices();
  jest.spyOn(services.pictures, 'write').mockRejectedValue(new Error('ENOSPC'));
  const store = await openStore(services);
  expect(await storeCards(store, DECK, CARDS, PICTURE_FILES)).toBe('failed');
  expect(store.state.getState().decks).toEqual([]);
});

test('stores no deck, card or picture when any one write fails', async () => {
  const baseline = testServices();
  await storeCards(await openStore(baseline), DECK, CARDS, PICTURE_FILES);
  const writeCount = baseline.keyValue.writes;
  expect(writeCount).toBeGreaterThan(1);

  for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
    const services = testServices();
    services.keyValue.cutAt = writeIndex;
    await storeCards(await openStore(services), DECK, CARDS, PICTURE_FILES);

    const reopenedStore = await openStore(services);
    expect((await reopenedStore.snapshot()).collections).toEqual({});
    expect(await services.pictures.names()).toEqual([]);
  }
});
