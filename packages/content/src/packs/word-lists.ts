import type { WordList } from './word';

/** One file a language serves as a pack's words and as every pack's meanings. */
const WORD_LISTS = {
  en: () => import('./words/en.json'),
  ar: () => import('./words/ar.json'),
  bn: () => import('./words/bn.json'),
  cs: () => import('./words/cs.json'),
  da: () => import('./words/da.json'),
  de: () => import('./words/de.json'),
  el: () => import('./words/el.json'),
  es: () => import('./words/es.json'),
  fa: () => import('./words/fa.json'),
  fi: () => import('./words/fi.json'),
  fr: () => import('./words/fr.json'),
  he: () => import('./words/he.json'),
  hi: () => import('./words/hi.json'),
  hu: () => import('./words/hu.json'),
  id: () => import('./words/id.json'),
  it: () => import('./words/it.json'),
  ja: () => import('./words/ja.json'),
  ko: () => import('./words/ko.json'),
  ms: () => import('./words/ms.json'),
  nb: () => import('./words/nb.json'),
  nl: () => import('./words/nl.json'),
  pl: () => import('./words/pl.json'),
  'pt-BR': () => import('./words/pt-BR.json'),
  ro: () => import('./words/ro.json'),
  ru: () => import('./words/ru.json'),
  sk: () => import('./words/sk.json'),
  sv: () => import('./words/sv.json'),
  th: () => import('./words/th.json'),
  tr: () => import('./words/tr.json'),
  uk: () => import('./words/uk.json'),
  vi: () => import('./words/vi.json'),
  'zh-Hans': () => import('./words/zh-Hans.json'),
  'zh-Hant': () => import('./words/zh-Hant.json'),
} satisfies Record<string, () => Promise<{ default: WordList }>>;

export type WordLanguage = keyof typeof WORD_LISTS;

export const WORD_LANGUAGES = Object.keys(WORD_LISTS) as WordLanguage[];

export async function loadWordList(language: WordLanguage): Promise<WordList> {
  return (await WORD_LISTS[language]()).default;
}
