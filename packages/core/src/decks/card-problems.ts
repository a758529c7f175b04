import { GAP, MAX_PAIRS, MIN_PAIRS, type CardContent } from '../model/card';

export type CardProblem =
  | 'no-prompt'
  | 'no-answer'
  | 'no-gap'
  | 'not-true-or-false'
  | 'pair-count'
  | 'half-pair';

const isBlank = (text: string): boolean => text.trim() === '';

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
  return problems;
}
