import {
  answerDuelCard,
  createOwnDuel,
  createReceivedDuel,
  DUEL_CARDS,
  newProfile,
  startDuel,
  type Change,
  type Duel,
  type DuelContext,
} from '../..';
import { createCards } from '../../decks/test/deck-fixture';

export const START_AT = new Date('2027-01-13T12:00').getTime();

const CONTENT = {
  id: 'duel-1',
  title: 'Verbs',
  deckSnapshot: createCards(DUEL_CARDS),
};
export const OWN_DUEL = createOwnDuel(CONTENT, START_AT);
export const RECEIVED_DUEL = createReceivedDuel(
  { ...CONTENT, ownerTimeMs: 20_000 },
  START_AT
);
export const ALL_CORRECT = Array<boolean>(DUEL_CARDS).fill(true);

export function createContext(
  duels: Duel[],
  { at = START_AT, pro = false } = {}
): DuelContext {
  const { clock, entitlement } = newProfile({ at });
  return { duels, profile: { clock, entitlement: { ...entitlement, pro } } };
}

/** Returns the first duel that `change` stores. */
export function getStoredDuel(change: Change | string | null): Duel {
  const stored =
    typeof change === 'object' && (change?.append ?? change?.replace);
  const duel = stored && stored.duels?.[0];
  if (!duel) {
    throw new Error(`Expected a stored duel; got ${JSON.stringify(change)}`);
  }
  return duel;
}

/** Starts `duel` at `START_AT` and gives one of `results` every `intervalMs`. */
export function playDuel(
  duel: Duel,
  results: readonly boolean[],
  intervalMs = 1000
): Duel {
  let stored = getStoredDuel(startDuel(createContext([], { pro: true }), duel));
  results.forEach((correct, queueIndex) => {
    const at = START_AT + (queueIndex + 1) * intervalMs;
    const answer = { duelId: duel.id, queueIndex, correct };
    stored = getStoredDuel(
      answerDuelCard(createContext([stored], { at }), answer)
    );
  });
  return stored;
}
