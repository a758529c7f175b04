import { BUNDLED_PICTURE } from '@earnstile/core';
import { parsePackLanguage, type PackLanguage } from './pack-languages';

export interface PackCover {
  /** The name of the pack's language in that language. */
  nativeName: string;
  imageUri: string;
}

/** `picture` is never a flag, because a language is not tied to one country. */
export const COVERS: Record<
  PackLanguage,
  { nativeName: string; picture: string }
> = {
  en: { nativeName: 'English', picture: 'teapot' },
  es: { nativeName: 'Español', picture: 'shallow-pan-of-food' },
  fr: { nativeName: 'Français', picture: 'croissant' },
  de: { nativeName: 'Deutsch', picture: 'pretzel' },
  it: { nativeName: 'Italiano', picture: 'pizza' },
  'pt-BR': { nativeName: 'Português', picture: 'parrot' },
  ru: { nativeName: 'Русский', picture: 'nesting-dolls' },
  'zh-Hans': { nativeName: '中文', picture: 'red-paper-lantern' },
  ja: { nativeName: '日本語', picture: 'bento-box' },
  ko: { nativeName: '한국어', picture: 'hibiscus' },
  hi: { nativeName: 'हिन्दी', picture: 'auto-rickshaw' },
  tr: { nativeName: 'Türkçe', picture: 'nazar-amulet' },
};

export function getPackCover(language: string): PackCover {
  const { nativeName, picture } = COVERS[parsePackLanguage(language)];
  return { nativeName, imageUri: BUNDLED_PICTURE + picture };
}
