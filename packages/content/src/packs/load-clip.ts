import { PACK_LANGUAGES, packId, type PackLanguage } from './pack-languages';

/** A Metro asset: its number on a phone, its address on the web. */
type ClipSource = number | string;

const CLIPS: Record<
  PackLanguage,
  () => Promise<{ clips: Record<string, ClipSource> }>
> = {
  en: () => import('./generated/clips-en'),
  es: () => import('./generated/clips-es'),
  fr: () => import('./generated/clips-fr'),
  de: () => import('./generated/clips-de'),
  it: () => import('./generated/clips-it'),
  'pt-BR': () => import('./generated/clips-pt-BR'),
  ru: () => import('./generated/clips-ru'),
  'zh-Hans': () => import('./generated/clips-zh-Hans'),
  ja: () => import('./generated/clips-ja'),
  ko: () => import('./generated/clips-ko'),
  hi: () => import('./generated/clips-hi'),
  tr: () => import('./generated/clips-tr'),
};

/** The clip of a language pack's card, or null for any other card. */
export async function loadClip(cardId: string): Promise<ClipSource | null> {
  const language = PACK_LANGUAGES.find((code) =>
    cardId.startsWith(packId(code))
  );
  if (!language) return null;
  const { clips } = await CLIPS[language]();
  return clips[cardId] ?? null;
}
