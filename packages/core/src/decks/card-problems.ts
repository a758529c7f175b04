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

/** Everything that is written on a card. */
function textsOf(card: CardContent): string[] {
  const { prompt, answer, hint = '', explanation = '', choices = [] } = card;
  const pairs = card.pairs?.flatMap(({ left, right }) => [left, right]) ?? [];
  return [prompt, answer, hint, explanation, ...choices, ...pairs];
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

  const length = textsOf(card).reduce((sum, text) => sum + text.length, 0);
  if (length > MAX_CARD_LENGTH) problems.push('too-long');
  return problems;
}
