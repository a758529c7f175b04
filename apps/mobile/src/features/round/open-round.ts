import {
  advanceRound,
  allowsDeck,
  answerCard,
  dealCards,
  ESSENTIALS_ID,
  fillHand,
  roundOf,
  startRound,
  studySize,
  type Card,
  type CardRef,
  type DeckPile,
  type Profile,
  type Round,
  type Stub,
} from '@earnstile/core';
import { bundledDecks } from '@earnstile/content';
import type { Store } from '../../store';
import { loadCards } from '../library/load-cards';

/** What a round is dealt from. */
export interface RoundSource {
  /** A round that was left is resumed by the same owner. */
  owner: string;
  deckIds: readonly string[];
  /** Study's own size if absent. */
  size?: number;
  /** Only these cards of those decks. */
  cardIds?: readonly string[];
}

export interface OpenRound {
  round: Round;
  /** The cards of each deck in the round. */
  decks: ReadonlyMap<string, readonly Card[]>;
  /** Once it is complete. */
  stub?: Stub;
}

export function cardOf(
  { decks }: OpenRound,
  ref: CardRef | undefined
): Card | undefined {
  return ref && decks.get(ref.deckId)?.find(({ id }) => id === ref.cardId);
}

export function mayStudy(
  profile: Profile,
  deckId: string,
  language: string,
  isStarted: boolean
): boolean {
  const bundledDeck = bundledDecks(language).find(({ id }) => id === deckId);
  return !bundledDeck || allowsDeck(profile, bundledDeck, isStarted);
}

/** An unreadable deck has been reported, and must not keep the gate shut. */
async function loadPile(
  store: Store,
  deckId: string,
  language: string
): Promise<DeckPile> {
  const [cards, reviews] = await Promise.all([
    loadCards(store.read, deckId, language).catch(() => []),
    store.read(`reviews/${deckId}`).catch(() => []),
  ]);
  return { deckId, cards, reviews };
}

/** Also called ahead of a round, since what was loaded once stays in memory. */
export function loadPiles(
  store: Store,
  deckIds: readonly string[],
  language: string
): Promise<DeckPile[]> {
  return Promise.all(
    [...new Set(deckIds)].map((id) => loadPile(store, id, language))
  );
}

async function loadRoundCards(
  store: Store,
  round: Round,
  language: string
): Promise<OpenRound> {
  const piles = await loadPiles(
    store,
    round.cardQueue.map(({ deckId }) => deckId),
    language
  );
  return {
    round,
    decks: new Map(piles.map(({ deckId, cards }) => [deckId, cards])),
  };
}

async function dealRoundCards(
  store: Store,
  source: RoundSource,
  language: string
): Promise<Card[]> {
  const { profile } = store.settled();
  const { cardIds } = source;
  const piles = (await loadPiles(store, source.deckIds, language))
    .filter(({ deckId, reviews }) =>
      mayStudy(profile, deckId, language, reviews.length > 0)
    )
    .map((pile) =>
      cardIds
        ? {
            ...pile,
            cards: pile.cards.filter(({ id }) => cardIds.includes(id)),
          }
        : pile
    );
  const size =
    source.size ??
    studySize(piles.reduce((sum, { cards }) => sum + cards.length, 0));
  const dealtCards = dealCards(piles, size, profile);
  if (dealtCards.length === size) return dealtCards;
  return fillHand(
    dealtCards,
    await loadPile(store, ESSENTIALS_ID, language),
    size,
    profile
  );
}

/**
 * Returns null if a remaining card was deleted. Falls back to English, which has
 * every Essentials card, so that changing `language` does not restart the round.
 */
async function resumeRound(
  store: Store,
  round: Round,
  language: string
): Promise<OpenRound | null> {
  const remainingCards = round.cardQueue.slice(round.results.length);
  for (const cardLanguage of [language, 'en']) {
    const loadedRound = await loadRoundCards(store, round, cardLanguage);
    if (remainingCards.every((ref) => cardOf(loadedRound, ref)))
      return loadedRound;
  }
  return null;
}

/** Resumes the source's round or deals a new one. Null if that was not saved. */
export async function openRound(
  store: Store,
  source: RoundSource,
  language: string
): Promise<OpenRound | null> {
  const { owner } = source;
  const savedRound = roundOf(store.settled().profile, owner);
  const resumedRound =
    savedRound && (await resumeRound(store, savedRound, language));
  if (resumedRound) return resumedRound;

  const cards = await dealRoundCards(store, source, language);
  if (cards.length === 0) return null;
  const outcome = await store.change(({ profile }) => {
    const present = roundOf(profile, owner);
    const startedMeanwhile = present && present.id !== savedRound?.id;
    return startedMeanwhile
      ? null
      : startRound(profile, { id: store.newId(), owner, cards });
  });
  const round = roundOf(store.state.getState().profile, owner);
  return round && outcome !== 'failed'
    ? loadRoundCards(store, round, language)
    : null;
}

/** Saves the answer to the present card. `stale`: the round has moved on or ended. */
export async function saveAnswer(
  store: Store,
  open: OpenRound,
  right: boolean
): Promise<OpenRound | 'failed' | 'stale'> {
  const { round } = open;
  const showing = round.results.length;
  const ref = round.cardQueue[showing];
  if (!ref) return 'stale';

  let stub: Stub | undefined;
  const outcome = await store.change(async ({ profile, read }) => {
    const reviews = await read(`reviews/${ref.deckId}`).catch(() => []);
    const review = reviews.findLast(({ cardId }) => cardId === ref.cardId);
    const change = answerCard(profile, {
      roundId: round.id,
      showing,
      right,
      review,
    });
    stub = change?.append?.stubs?.[0];
    return change;
  });
  if (outcome === 'saved')
    return { ...open, round: advanceRound(round, right), stub };
  return outcome === 'failed' ? 'failed' : 'stale';
}
