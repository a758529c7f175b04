import {
  chooseWidgetDeck,
  dealHourlyCards,
  ESSENTIALS_ID,
  getHourStart,
  isDealStale,
  type HourlyCard,
  type HourlyDeal,
} from '@earnstile/core';
import type { Translator } from '@earnstile/i18n';
import type { ParseKeys } from 'i18next';
import type { Store } from '../../store';
import { loadPiles, mayStudy } from '../round/open-round';

async function loadCurrentCard(
  store: Store,
  publishedCards: readonly HourlyCard[],
  language: string
): Promise<HourlyDeal['current']> {
  const hour = getHourStart(store.services.clock.read().at);
  const published = publishedCards.find(({ at }) => at === hour);
  if (!published) return undefined;
  const [pile] = await loadPiles(store, [published.deckId], language);
  const stored = pile?.cards.find(({ id }) => id === published.cardId);
  return { published, stored };
}

/**
 * The cards to publish. It returns `publishedCards`, and loads no deck, unless
 * they are stale or `libraryChanged` is set.
 */
export async function refreshCards(
  store: Store,
  { language, i18n: { t } }: Translator,
  publishedCards: readonly HourlyCard[],
  libraryChanged: boolean
): Promise<readonly HourlyCard[]> {
  const tallies = await store.read('tallies');
  const { decks, locks } = store.state.getState();
  const { profile } = store.settled();
  const deckId = chooseWidgetDeck(profile, { decks, locks, tallies }, (id) =>
    mayStudy(
      profile,
      id,
      language,
      tallies.some((tally) => tally.deckId === id)
    )
  );
  const now = profile.clock.at;
  const sourceId = [deckId, language, new Date(now).getTimezoneOffset()].join();
  if (!libraryChanged && !isDealStale(publishedCards, sourceId, now))
    return publishedCards;

  return dealHourlyCards({
    profile,
    sourceId,
    current: await loadCurrentCard(store, publishedCards, language),
    piles: await loadPiles(store, [deckId, ESSENTIALS_ID], language),
    getDeckTitle: (id) =>
      decks.find((deck) => deck.id === id)?.title ??
      t(`builtIn.${id}.title` as ParseKeys),
    truthLabels: [t('round.true'), t('round.false')],
    // Not `services.random`: a deal on a timer must not advance the rounds' sequence.
    random: Math.random,
  });
}
