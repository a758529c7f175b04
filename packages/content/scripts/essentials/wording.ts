/** Phrases by key, with `{name}` where a value goes. */
export type Phrases = Readonly<Record<string, string>>;

export interface Wording {
  say(key: string, values?: Record<string, string>): string;
  /** CLDR's name for a country or continent, a language or a currency. */
  name(type: NameType, code: string): string;
  /** The same name standing alone, as on a choice. */
  label(type: NameType, code: string): string;
  list(items: readonly string[]): string;
}

type NameType = 'region' | 'language' | 'currency';

/** Where CLDR's name has a slip of grammar or is not the everyday one. */
const CORRECTED_NAMES: Record<string, Record<string, string>> = {
  ar: { INR: 'روبية هندية', LBP: 'ليرة لبنانية' },
  ja: { '003': '北アメリカ' },
};

export function createWording(locale: string, phrases: Phrases): Wording {
  const lacking = (what: string): never => {
    throw new Error(`${locale} has no ${what}`);
  };
  const name: Wording['name'] = (type, code) =>
    CORRECTED_NAMES[locale]?.[code] ??
    new Intl.DisplayNames(locale, { type, fallback: 'none' }).of(code) ??
    lacking(`name for ${code}`);

  return {
    say: (key, values = {}) =>
      (phrases[key] ?? lacking(`phrase ${key}`)).replace(
        /\{(\w+)\}/g,
        (_, slot: string) => values[slot] ?? lacking(`${slot} for ${key}`)
      ),
    name,
    label: (type, code) =>
      name(type, code).replace(/^./u, (first) =>
        first.toLocaleUpperCase(locale)
      ),
    list: (items) => new Intl.ListFormat(locale).format(items),
  };
}
