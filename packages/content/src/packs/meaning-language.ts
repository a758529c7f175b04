import { WORD_LANGUAGES, type WordLanguage } from './word-lists';

const FALLBACK = 'en';

const baseOf = (language: string): string => language.replace(/-.*/, '');

/**
 * The language that explains a pack. No language can explain itself, so
 * someone who has set the app to the language they are learning gets English,
 * and the English pack has no meanings (null) in an English interface.
 */
export function meaningLanguage(
  packLanguage: string,
  uiLanguage: string
): WordLanguage | null {
  const own = WORD_LANGUAGES.find((language) => language === uiLanguage);
  if (own && baseOf(own) !== baseOf(packLanguage)) return own;
  return packLanguage === FALLBACK ? null : FALLBACK;
}
