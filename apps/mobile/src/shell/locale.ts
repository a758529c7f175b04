import type { Formats, Language, Translator } from '@earnstile/i18n';
import { createContext, use } from 'react';

export const TranslatorContext = createContext<Translator | null>(null);

function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (!translator)
    throw new Error('A language must be provided above this component.');
  return translator;
}

export function useLanguage(): Language {
  return useTranslator().language;
}

export function useFormats(): Formats {
  return useTranslator().formats;
}

const RTL_CHARACTER = /[\u0590-\u06FF]/;
/** The zero of these digits looks like a middle dot. */
const EASTERN_ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/;
const RTL_MARK = '\u200F';

/** Joins the non-empty `parts` on one line, as in "3 apps · all day". */
export function joinWithDots(
  ...parts: (string | false | null | undefined)[]
): string {
  const texts = parts.filter(Boolean);
  // The marks keep right-to-left order around a part in Latin letters.
  const mark = RTL_CHARACTER.test(texts.join()) ? RTL_MARK : '';
  const separator = EASTERN_ARABIC_DIGIT.test(texts.join()) ? '، ' : ' · ';
  return texts.map((text) => mark + text).join(separator);
}
