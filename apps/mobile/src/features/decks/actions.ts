import {
  deleteCard,
  deleteDeck,
  editCard,
  renameDeck,
  saveCards,
  setLockDeck,
  withExamDate,
  type CardContent,
  type CardRef,
  type LocalDate,
  type LockDeckSetting,
  type NewDeck,
  type SaveCardsRefusal,
} from '@earnstile/core';
import type { Outcome, Rule, Store } from '../../store';
import {
  sweepPictures,
  writePictures,
  type PictureFiles,
} from './picture-files';

/** Once the rule agrees, writes the pictures ahead of the commit naming them. */
function withPictures<Refusal extends string>(
  store: Store,
  cards: readonly CardContent[],
  files: PictureFiles,
  rule: Rule<Refusal>
): Promise<Outcome<Refusal>> {
  return store.change<Refusal>(async (context) => {
    const ruling = await rule(context);
    if (typeof ruling !== 'string') await writePictures(store, cards, files);
    return ruling;
  });
}

export async function storeCards(
  store: Store,
  into: NewDeck | string,
  cards: readonly CardContent[],
  files: PictureFiles = new Map()
): Promise<Outcome<SaveCardsRefusal>> {
  const outcome = await withPictures<SaveCardsRefusal>(
    store,
    cards,
    files,
    (context) => saveCards(context, into, cards, store.newId)
  );
  if (outcome === 'failed') await sweepPictures(store);
  return outcome;
}

export async function storeEditedCard(
  store: Store,
  ref: CardRef,
  card: CardContent,
  files: PictureFiles
): Promise<Outcome<'flagged' | 'gone'>> {
  const outcome = await withPictures<'flagged' | 'gone'>(
    store,
    [card],
    files,
    async ({ read }) => editCard(await read(`cards/${ref.deckId}`), ref, card)
  );
  void sweepPictures(store);
  return outcome;
}

export async function removeCard(
  store: Store,
  ref: CardRef
): Promise<Outcome<'gone'>> {
  const outcome = await store.change<'gone'>(async ({ read, ...state }) => {
    const cards = await read(`cards/${ref.deckId}`);
    const reviews = await read(`reviews/${ref.deckId}`);
    return deleteCard({ ...state, cards, reviews }, ref);
  });
  void sweepPictures(store);
  return outcome;
}

export async function removeDeck(
  store: Store,
  deckId: string
): Promise<Outcome<'gone'>> {
  const outcome = await store.change<'gone'>(async ({ read, ...state }) =>
    deleteDeck({ ...state, tallies: await read('tallies') }, deckId)
  );
  void sweepPictures(store);
  return outcome;
}

export function storeDeckTitle(
  store: Store,
  deckId: string,
  title: string
): Promise<Outcome<'bad-title' | 'gone'>> {
  return store.change<'bad-title' | 'gone'>(({ decks }) =>
    renameDeck(decks, deckId, title)
  );
}

export function storeLockDeck(
  store: Store,
  setting: LockDeckSetting
): Promise<Outcome<'gone'>> {
  return store.change<'gone'>(({ locks }) => setLockDeck(locks, setting));
}

export function storeExamDate(
  store: Store,
  deckId: string,
  date: LocalDate | null
): Promise<Outcome> {
  return store.change<never>(({ profile }) => ({
    profile: withExamDate(profile, deckId, date),
  }));
}
