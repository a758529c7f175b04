import type { FoundCard } from '../drafts/types';

const LETTERS = 'abcdefgh';
const LABEL = /^\(?([a-h])[.):]\s+/i;
const LETTER_ANSWER = /^(?:option )?\(?([a-h])(?:[.):](?:\s.*)?)?$/i;
const PLACE = /^\d$/;

const givesPlace = ({ answer, choices }: FoundCard): boolean =>
  PLACE.test(answer) &&
  choices !== undefined &&
  !choices.includes(answer) &&
  choices.some((choice) => Number.isNaN(Number(choice)));

/** Whether a quiz counts its options from 0 or 1, if its answers show that. */
export function firstPlace(cards: readonly FoundCard[]): number | undefined {
  const placed = cards.filter(givesPlace);
  if (placed.some(({ answer }) => answer === '0')) return 0;
  return placed.some((card) => Number(card.answer) === card.choices?.length)
    ? 1
    : undefined;
}

/**
 * Turns an answer such as "B" or 2 into that option. A number that could mean
 * either of two options gives no answer, so the card is flagged.
 */
export function withOptionAsAnswer(
  card: FoundCard,
  first: number | undefined
): FoundCard {
  if (!card.choices) return card;
  const isLabelled = card.choices.every(
    (choice, at) =>
      LABEL.exec(choice)?.[1]?.toLowerCase() === LETTERS.charAt(at)
  );
  const choices = isLabelled
    ? card.choices.map((choice) => choice.replace(LABEL, ''))
    : card.choices;
  if (choices.includes(card.answer)) return { ...card, choices };

  if (givesPlace(card)) {
    const at = first === undefined ? -1 : Number(card.answer) - first;
    return { ...card, choices, answer: choices[at] ?? '' };
  }
  const letter = LETTER_ANSWER.exec(card.answer)?.[1]?.toLowerCase();
  const named =
    letter && choices.some((choice) => !/^[a-z]$/i.test(choice))
      ? choices[LETTERS.indexOf(letter)]
      : undefined;
  return { ...card, choices, answer: named ?? card.answer };
}
