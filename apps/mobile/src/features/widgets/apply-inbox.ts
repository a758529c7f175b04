import { applyWidgetAnswer, type WidgetAnswer } from '@earnstile/core';
import type { Store } from '../../store';
import { loadCards } from '../library/load-cards';

/** Saves each answer of `inbox` that is not yet applied. False if a save failed. */
export async function applyInbox(
  store: Store,
  inbox: readonly WidgetAnswer[],
  language: string
): Promise<boolean> {
  const { widgetAnswers } = store.state.getState().profile;
  const pending = inbox.filter(({ key }) => !widgetAnswers.includes(key));
  for (const answer of pending) {
    const outcome = await store.change(async ({ profile, read }) => {
      // The answer predates "Delete everything".
      if (!profile.onboarded) return null;
      // An unreadable deck counts as deleted, so that it cannot block the inbox.
      const pile = await Promise.all([
        loadCards(read, answer.deckId, language),
        read(`reviews/${answer.deckId}`),
      ]).then(
        ([cards, reviews]) => ({ cards, reviews }),
        () => ({ cards: [], reviews: [] })
      );
      return applyWidgetAnswer(profile, answer, pile);
    });
    if (outcome === 'failed') return false;
  }
  return true;
}
