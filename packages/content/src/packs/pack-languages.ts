export const PACK_LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt-BR',
  'ru',
  'zh-Hans',
  'ja',
  'ko',
  'hi',
  'tr',
] as const;
export type PackLanguage = (typeof PACK_LANGUAGES)[number];

/** Narrows `code` to a `PackLanguage`, or throws if no pack has that code. */
export function parsePackLanguage(code: string): PackLanguage {
  const language = PACK_LANGUAGES.find((candidate) => candidate === code);
  if (!language) {
    throw new Error(
      `Unknown pack language "${code}"; expected one of: ${PACK_LANGUAGES.join(', ')}`
    );
  }
  return language;
}

export const packId = (language: PackLanguage): string => `pack-${language}`;

export const packCardId = (language: PackLanguage, conceptId: string): string =>
  `${packId(language)}-${conceptId}`;
