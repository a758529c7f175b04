/** Each interface language by its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  bn: 'বাংলা',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  es: 'Español',
  fa: 'فارسی',
  fi: 'Suomi',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function isRightToLeft(language: Language): boolean {
  return ['ar', 'fa', 'he'].includes(language);
}

export function getScript(
  language: Language
): 'cased' | 'uncased' | 'tall' | 'arabic' {
  if (['ar', 'fa'].includes(language)) return 'arabic';
  if (['bn', 'hi', 'th'].includes(language)) return 'tall';
  // Native `textTransform` ignores the uppercase rules of these two languages.
  if (['el', 'tr'].includes(language)) return 'uncased';
  return /^(he|ja|ko|zh)/.test(language) ? 'uncased' : 'cased';
}

/** Codes that devices report for a language that we keep under another. */
const ALIASES: Record<string, Language> = {
  pt: 'pt-BR',
  no: 'nb',
  nn: 'nb',
  iw: 'he',
  in: 'id',
};

function matchLanguage(tag: string): Language | undefined {
  const [base = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  if (base !== 'zh')
    return ALIASES[base] ?? LANGUAGES.find((language) => language === base);
  return ['hant', 'tw', 'hk', 'mo'].includes(rest[0] ?? '')
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** The first of the wanted language tags that the interface speaks. */
export function chooseLanguage(tags: readonly string[]): Language {
  return tags.map(matchLanguage).find(Boolean) ?? 'en';
}
