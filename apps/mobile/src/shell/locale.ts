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

/** Short facts on one line: "3 apps · all day". */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
