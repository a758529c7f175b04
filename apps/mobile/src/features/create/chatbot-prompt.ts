import { GAP, type CardContent } from '@earnstile/core';
import { LANGUAGE_NAMES } from '@earnstile/i18n';
import type { TFunction } from 'i18next';
import type { ChatbotRequest } from './tab-props';

const USUAL_COUNT = 20;
const TEXT = '…';

/** A card of each mode that a chatbot can write, in no language. */
const EXAMPLES: readonly CardContent[] = [
  { mode: 'choice', prompt: TEXT, answer: 'A', choices: ['A', 'B', 'C', 'D'] },
  { mode: 'typed', prompt: TEXT, answer: TEXT },
  { mode: 'truefalse', prompt: TEXT, answer: 'true' },
  { mode: 'truefalse', prompt: TEXT, answer: 'false' },
  { mode: 'gap', prompt: `${TEXT} ${GAP} ${TEXT}`, answer: TEXT },
  {
    mode: 'match',
    prompt: TEXT,
    answer: '',
    pairs: Array.from({ length: 3 }, () => ({ left: TEXT, right: TEXT })),
  },
];

const SHAPE = `[\n${EXAMPLES.map((card) => JSON.stringify({ ...card, explanation: TEXT })).join(',\n')}\n]`;

export function chatbotPrompt(
  t: TFunction,
  { material, count = USUAL_COUNT, language }: ChatbotRequest
): string {
  const writeIn = language
    ? [t('ai.writeIn', { name: LANGUAGE_NAMES[language] })]
    : [];
  const task = t('create.chatbot.prompt', { number: count, shape: SHAPE });
  return [...writeIn, task, material.trim()].join('\n');
}
