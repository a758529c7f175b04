import { BUNDLED_PICTURE, type CardContent } from '../model/card';
import { DUEL_CARDS, type Duel, type DuelChallenge } from '../model/duel';
import type { Instant, Random } from '../model/primitives';
import { dealChoices } from '../rounds/choices';
import { shuffle } from '../rounds/shuffle';

export type DealDuelRefusal = 'too-few-cards' | 'cards-too-long';

/** Whether `imageUri` names a stored file, which a link cannot carry. */
export function hasStoredPicture({ imageUri }: CardContent): boolean {
  return imageUri !== undefined && !imageUri.startsWith(BUNDLED_PICTURE);
}

/** Keeps only the fields that a duel displays. */
export function toDuelCard(card: CardContent): CardContent {
  const { mode, prompt, answer, choices, pairs, imageUri, hint } = card;
  return { mode, prompt, answer, choices, pairs, imageUri, hint };
}

/** Draws the choices now, because the receiver does not have `deck`. */
function freezeChoices(
  card: CardContent,
  deck: readonly CardContent[],
  random: Random
): CardContent {
  const hasChoices = card.mode === 'choice' || card.mode === 'picture';
  return hasChoices
    ? { ...card, choices: dealChoices(card, deck, random) }
    : card;
}

function sortByLength(cards: readonly CardContent[]): CardContent[] {
  return cards
    .map((card) => ({ card, length: JSON.stringify(card).length }))
    .sort((a, b) => a.length - b.length)
    .map(({ card }) => card);
}

/**
 * Deals `DUEL_CARDS` random cards, or the shortest ones if `fitsInLink` rejects
 * the random deal. Cards with a stored picture are never dealt.
 */
export function dealDuelCards(
  deck: readonly CardContent[],
  random: Random,
  fitsInLink: (cards: CardContent[]) => boolean
): CardContent[] | DealDuelRefusal {
  const eligibleCards = shuffle(
    deck.filter((card) => !hasStoredPicture(card)).map(toDuelCard),
    random
  );
  if (eligibleCards.length < DUEL_CARDS) return 'too-few-cards';

  const dealFrom = (cards: CardContent[]): CardContent[] =>
    cards.slice(0, DUEL_CARDS).map((card) => freezeChoices(card, deck, random));

  const randomCards = dealFrom(eligibleCards);
  if (fitsInLink(randomCards)) return randomCards;
  const shortestCards = dealFrom(sortByLength(eligibleCards));
  return fitsInLink(shortestCards) ? shortestCards : 'cards-too-long';
}

/** The duel is not stored until `startDuel` is applied to it. */
export function createOwnDuel(
  content: Pick<Duel, 'id' | 'title' | 'deckSnapshot'>,
  createdAt: Instant
): Duel {
  return { ...content, role: 'owner', state: 'draft', createdAt };
}

/** The duel is not stored until `startDuel` is applied to it. */
export function createReceivedDuel(
  challenge: DuelChallenge,
  createdAt: Instant
): Duel {
  return { ...challenge, role: 'receiver', state: 'sent', createdAt };
}
