import {
  cardModeSchema,
  cardProblems,
  GAP,
  MIN_PAIRS,
  pairSchema,
  type CardContent,
  type CardMode,
  type CardProblem,
} from '@earnstile/core';
import { z } from 'zod';

/** Every mode's fields at once, so that trying another mode loses nothing. */
const valuesSchema = z.object({
  mode: cardModeSchema,
  prompt: z.string(),
  answer: z.string(),
  truth: z.string(),
  wrong: z.array(z.object({ text: z.string() })),
  pairs: z.array(pairSchema),
  imageUri: z.string(),
  audioText: z.string(),
  hint: z.string(),
  explanation: z.string(),
});
export type CardValues = z.infer<typeof valuesSchema>;

export const BLANK_PAIR = { left: '', right: '' };

export function hasChoices(mode: CardMode): boolean {
  return mode === 'choice' || mode === 'picture';
}

export function toValues(card: CardContent): CardValues {
  const { mode, prompt, answer, choices = [], pairs = [] } = card;
  const isVerdict = mode === 'truefalse' && /^(true|false)$/.test(answer);
  return {
    mode,
    prompt,
    answer: isVerdict ? '' : answer,
    truth: isVerdict ? answer : '',
    wrong: choices.filter((text) => text !== answer).map((text) => ({ text })),
    pairs: Array.from(
      { length: Math.max(pairs.length, MIN_PAIRS) },
      (_, index) => pairs[index] ?? BLANK_PAIR
    ),
    imageUri: card.imageUri ?? '',
    audioText: card.audioText ?? '',
    hint: card.hint ?? '',
    explanation: card.explanation ?? '',
  };
}

/** The card that the values make: only its own mode's fields, none blank. */
export function toCard(values: CardValues): CardContent {
  const { mode } = values;
  const card: CardContent = {
    mode,
    prompt: values.prompt.trim(),
    answer: mode === 'truefalse' ? values.truth : values.answer.trim(),
  };
  if (mode === 'gap') card.prompt = card.prompt.replace(/_{3,}/g, GAP);
  if (mode === 'match') {
    card.answer = '';
    card.pairs = values.pairs
      .map(({ left, right }) => ({ left: left.trim(), right: right.trim() }))
      .filter(({ left, right }) => left || right);
  }
  const wrong = values.wrong.map(({ text }) => text.trim()).filter(Boolean);
  if (hasChoices(mode) && wrong.length > 0) card.choices = wrong;

  for (const key of ['imageUri', 'audioText', 'hint', 'explanation'] as const) {
    if (values[key].trim()) card[key] = values[key].trim();
  }
  return card;
}

export type FormProblem = CardProblem | 'no-picture';

const FIELD_OF: Record<FormProblem, keyof CardValues> = {
  'no-prompt': 'prompt',
  'no-gap': 'prompt',
  'too-long': 'prompt',
  'no-answer': 'answer',
  'not-true-or-false': 'truth',
  'pair-count': 'pairs',
  'half-pair': 'pairs',
  'no-picture': 'imageUri',
};

function formProblems(card: CardContent): FormProblem[] {
  const problems = cardProblems(card).map((problem): FormProblem =>
    problem === 'no-answer' && card.mode === 'truefalse'
      ? 'not-true-or-false'
      : problem
  );
  if (card.mode === 'picture' && !card.imageUri) problems.push('no-picture');
  return problems;
}

/** Each issue's message is a `FormProblem`, on the field that can fix it. */
export const cardFormSchema = valuesSchema.superRefine((values, context) => {
  for (const message of formProblems(toCard(values))) {
    context.addIssue({ code: 'custom', message, path: [FIELD_OF[message]] });
  }
});

/**
 * Puts the gap at a selection, whose words become the answer. A gap that was
 * there before gets its answer back.
 */
export function makeGap(
  { prompt, answer }: Pick<CardValues, 'prompt' | 'answer'>,
  { start, end }: { start: number; end: number }
): Pick<CardValues, 'prompt' | 'answer'> {
  const filled = (text: string): string => text.replaceAll(GAP, () => answer);
  const selected = filled(prompt.slice(start, end));
  const words = selected.trim();
  return {
    prompt:
      filled(prompt.slice(0, start)) +
      selected.replace(words, GAP) +
      filled(prompt.slice(end)),
    answer: words || answer,
  };
}
