import { BUNDLED_PICTURE } from '@earnstile/core';
import type { PackLanguage } from './pack-languages';

/** Not flags: a language belongs to no one country. */
export const COVERS: Readonly<Record<string, string>> = {
  en: 'teapot',
  es: 'shallow-pan-of-food',
  fr: 'croissant',
  de: 'pretzel',
  it: 'pizza',
  'pt-BR': 'parrot',
  ru: 'nesting-dolls',
  'zh-Hans': 'red-paper-lantern',
  ja: 'sushi',
  ko: 'hibiscus',
  hi: 'auto-rickshaw',
  tr: 'nazar-amulet',
} satisfies Record<PackLanguage, string>;

/** The `imageUri` of the picture that stands for a pack's language. */
export const packCover = (language: string): string =>
  BUNDLED_PICTURE + COVERS[language];
