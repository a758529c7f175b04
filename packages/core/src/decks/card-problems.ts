import { GAP, MAX_PAIRS, MIN_PAIRS, type CardContent } from '../model/card';

export type CardProblem =
  | 'no-prompt'
  | 'no-answer'
  | 'no-gap'
  | 'not-true-or-false'
  | 'pair-count'
  | 'half-pair'
  | 'too-long';

/** In characters. A card is stored whole, and Android cannot read a huge row. */
export const MAX_CARD_LENGTH = 50_000;

const isBlank = (text: string): boolean => text.trim() === '';

/** The total length of the card's text fields. */
function countCharacters(card: CardContent): number {
  const { prompt, answer, hint = '', explanation = '', choices, pairs } = card;
  let count = prompt.length + answer.length + hint.length + explanation.length;
  choices?.forEach((choice) => (count += choice.length));
  pairs?.forEach(({ left, right }) => (count += left.length + right.length));
  return count;
}

/** What keeps a card from being saved, wherever it came from. */
export function cardProblems(card: CardContent): CardProblem[] {
  const problems: CardProblem[] = [];
  if (isBlank(card.prompt)) problems.push('no-prompt');
  else if (card.mode === 'gap' && !card.prompt.includes(GAP)) {
    problems.push('no-gap');
  }

  if (card.mode === 'match') {
    const pairs = card.pairs ?? [];
    if (pairs.length < MIN_PAIRS || pairs.length > MAX_PAIRS) {
      problems.push('pair-count');
    }
    if (pairs.some(({ left, right }) => isBlank(left) || isBlank(right))) {
      problems.push('half-pair');
    }
  } else if (isBlank(card.answer)) problems.push('no-answer');
  else if (card.mode === 'truefalse' && !/^(true|false)$/.test(card.answer)) {
    problems.push('not-true-or-false');
  }

  if (countCharacters(card) > MAX_CARD_LENGTH) problems.push('too-long');
  return problems;
}
