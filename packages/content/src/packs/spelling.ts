import { foldText } from '@earnstile/core';
import type { PackEntry } from './entries';

const unaccented = (text: string): string =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');

/** Whether showing the word or its meaning would spell out the other. */
export function looksLikeItsMeaning({
  word,
  headword,
  meaning,
}: PackEntry): boolean {
  const plain = unaccented(meaning);
  return [word.text, word.reading ?? headword]
    .map(unaccented)
    .some((shown) => shown.includes(plain) || plain.includes(shown));
}

/**
 * Only someone who reads a Latin-script language is sure to have a Latin
 * keyboard. Marking forgives a missing accent, but ß, ı and œ are letters.
 */
export function canBeTyped({ word, meaning }: PackEntry): boolean {
  return (
    /[a-z]/.test(unaccented(meaning)) && /^[a-z]+$/.test(unaccented(word.text))
  );
}
