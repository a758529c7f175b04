import type { AuthoredCard } from '../../src/authored/to-cards';
import { choice } from './choice';
import type { Notation } from './notation';
import conversions from './questions/conversions.json';
import equalValues from './questions/equal-values.json';
import type { Wording } from './wording';

/** Asked as a bare sum, or through a phrase and its values. */
type Asking =
  { sum: string } | { ask: string; values: Record<string, string | undefined> };

/** True or false, a choice if it has wrong answers, and otherwise typed. */
type NumberQuestion = Asking & {
  id: string;
  answer: string | boolean;
  wrong?: string[];
  picture?: string;
  rule: string;
  working: string;
};

function promptOf(
  question: Asking,
  { say }: Wording,
  { sum, figures }: Notation
): string {
  if ('sum' in question) return sum(question.sum);
  const values = Object.entries(question.values).map(([slot, value = '']) => [
    slot,
    // A degree sign would slip to the other side of its number in Arabic.
    value.endsWith('°') ? sum(value) : figures(value),
  ]);
  return say(question.ask, Object.fromEntries(values));
}

function answerOf(
  { answer, wrong, picture }: NumberQuestion,
  { figures }: Notation
): Omit<AuthoredCard, 'id' | 'prompt'> {
  if (typeof answer === 'boolean') {
    return { mode: 'truefalse', answer: String(answer) };
  }
  return wrong
    ? choice({ answer, wrong, picture }, figures)
    : { mode: 'typed', answer };
}

export function numberCards(
  questions: readonly NumberQuestion[],
  wording: Wording,
  notation: Notation
): AuthoredCard[] {
  return questions.map((question) => ({
    id: question.id,
    prompt: promptOf(question, wording, notation),
    ...answerOf(question, notation),
    explanation: `${wording.say(question.rule)}\n${notation.sum(question.working)}`,
  }));
}

export function equalValueCards(
  { say }: Wording,
  { sum, figures }: Notation
): AuthoredCard[] {
  return equalValues.map(({ id, pairs, rule, working }) => ({
    id,
    mode: 'match',
    prompt: say('matchEqual'),
    answer: '',
    pairs: pairs.map(({ left, right }) => ({
      left: figures(left),
      right: figures(right),
    })),
    explanation: `${say(rule)}\n${sum(working)}`,
  }));
}

/**
 * The only gap cards. A gap splits its prompt in two, which would tear a
 * left-to-right sum apart in Arabic; these have a word on each side, so they
 * flow with the language.
 */
export function conversionCards(
  { say }: Wording,
  notation: Notation
): AuthoredCard[] {
  return conversions.map(({ amount, from, to, factor }) => {
    const result = amount * factor;
    return {
      id: `${from}-to-${to}`,
      mode: 'gap',
      prompt: `${notation.amount(amount, from)} = ${notation.amountWithGap(result, to)}`,
      answer: String(result),
      explanation: [
        say('unitRule'),
        `${notation.amount(1, from)} = ${notation.amount(factor, to)}`,
        notation.sum(`${amount} × ${factor} = ${result}`),
      ].join('\n'),
    };
  });
}
