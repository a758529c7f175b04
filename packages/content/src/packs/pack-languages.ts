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

export const packId = (language: PackLanguage): string => `pack-${language}`;

export const packCardId = (language: PackLanguage, conceptId: string): string =>
  `${packId(language)}-${conceptId}`;
