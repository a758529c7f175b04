import {
  advanceRound,
  allows,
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
  language: string
): boolean {
  const source = bundledDecks(language).find(({ id }) => id === deckId)?.source;
  return source !== 'pro_pack' || allows(profile, 'themedDecks');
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

async function withCards(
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

async function dealHand(
  store: Store,
  source: RoundSource,
  language: string
): Promise<Card[]> {
  const { profile } = store.settled();
  const { cardIds } = source;
  const deckIds = source.deckIds.filter((id) =>
    mayStudy(profile, id, language)
  );
  const piles = (await loadPiles(store, deckIds, language)).map((pile) =>
    cardIds
      ? { ...pile, cards: pile.cards.filter(({ id }) => cardIds.includes(id)) }
      : pile
  );
  const size =
    source.size ??
    studySize(piles.reduce((sum, { cards }) => sum + cards.length, 0));
  const hand = dealCards(piles, size, profile);
  if (hand.length === size) return hand;
  return fillHand(
    hand,
    await loadPile(store, ESSENTIALS_ID, language),
    size,
    profile
  );
}

/** Resumes the source's round or deals a new one. Null if that was not saved. */
export async function openRound(
  store: Store,
  source: RoundSource,
  language: string
): Promise<OpenRound | null> {
  const { owner } = source;
  const left = roundOf(store.settled().profile, owner);
  if (left) {
    const resumed = await withCards(store, left, language);
    const toCome = left.cardQueue.slice(left.results.length);
    if (toCome.every((ref) => cardOf(resumed, ref))) return resumed;
  }

  const cards = await dealHand(store, source, language);
  if (cards.length === 0) return null;
  const outcome = await store.change(({ profile }) => {
    const present = roundOf(profile, owner);
    const startedMeanwhile = present && present.id !== left?.id;
    return startedMeanwhile
      ? null
      : startRound(profile, { id: store.newId(), owner, cards });
  });
  const round = roundOf(store.state.getState().profile, owner);
  return round && outcome !== 'failed'
    ? withCards(store, round, language)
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
