import { GAP, type CardContent, type CardMode } from '@earnstile/core';
import type { DraftOptions, FoundCard } from './types';

const MAX_TYPED_LENGTH = 30;
const MAX_GAP_LENGTH = 60;

/**
 * What nobody would type back exactly: a list, a formula, five words or more,
 * or a sentence in a script that has no spaces.
 */
const HARD_TO_TYPE =
  /[\n\\、，。→]|,\s|(?:\s\S+){4}|[\u3040-\u30FF\u4E00-\u9FFF]{11}/;
const TRUE_OR_FALSE = /^(?:true|false)$/i;
/** Tells a claim from the word "wahr" in a vocabulary list. */
const STATEMENT = /\s\S+\s|[.?。？=<>]/;

function suitedMode({ prompt, answer, choices, pairs }: FoundCard): CardMode {
  if (pairs) return 'match';
  if (TRUE_OR_FALSE.test(answer)) {
    const isClaim = choices
      ? choices.every((choice) => TRUE_OR_FALSE.test(choice))
      : STATEMENT.test(prompt);
    if (isClaim) return 'truefalse';
  }
  if (choices) return 'choice';
  if (prompt.includes(GAP)) {
    const isShort = answer.length <= MAX_GAP_LENGTH && !answer.includes('\n');
    return isShort ? 'gap' : 'choice';
  }
  return answer.length > MAX_TYPED_LENGTH || HARD_TO_TYPE.test(answer)
    ? 'choice'
    : 'typed';
}

/** Gives a card its mode and its sides under the learner's options. */
export function finishCard(
  found: FoundCard,
  { swap, ask, stockPrompts }: DraftOptions
): CardContent {
  const mode = found.mode ?? suitedMode(found);
  // Several times faster in V8 than a spread followed by a new property.
  const card: CardContent = Object.assign({}, found, { mode });

  if (mode === 'picture' || mode === 'match') {
    card.prompt ||= stockPrompts?.[mode] ?? '';
  } else if (mode === 'truefalse' && !found.mode) {
    card.answer = card.answer.toLowerCase();
    delete card.choices;
  } else if ((mode === 'typed' || mode === 'choice') && !card.choices?.length) {
    if (swap && !card.prompt.includes(GAP)) {
      card.prompt = found.answer;
      card.answer = found.prompt;
      card.mode = suitedMode(card);
      // A hint to the old prompt would give the new answer away.
      delete card.hint;
    }
    if (ask !== 'auto') card.mode = ask;
  }
  return card;
}
