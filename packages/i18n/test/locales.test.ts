import { LANGUAGES, type Language } from '../src/languages';
import { loadStrings } from '../src/load-strings';
import { createTranslator } from '../src/translator';
import loanwords from './loanwords.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const INTERNATIONAL_WORDS = ['earnstile', 'pro', 'ok', 'min', 'pdf', 'hindi'];
/** Words that a language spells as English does. */
const LOANWORDS: Partial<Record<Language, string[]>> = loanwords;

function flattenEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`)
  );
}

async function loadLocale(language: Language): Promise<Map<string, string>> {
  return new Map(flattenEntries(await loadStrings(language)));
}

function listLatinWords(text: string): string[] {
  return (
    text
      .replace(PLACEHOLDER, '')
      .toLowerCase()
      .match(/[a-z]{2,}/g) ?? []
  );
}

/** `{{count}}` is optional in a plural form that covers only one number. */
function listRequiredPlaceholders(
  text: string,
  key: string,
  rules: Intl.PluralRules
) {
  const placeholders = new Set(text.match(PLACEHOLDER));
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  if (category) {
    const matchingCounts = [...Array(200).keys()].filter(
      (count) => rules.select(count) === category
    );
    if (matchingCounts.length === 1) placeholders.delete('{{count}}');
  }
  return [...placeholders].sort().join();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s',
  (language) => {
    const pluralRules = new Intl.PluralRules(language);
    let english: Map<string, string>;
    let locale: Map<string, string>;

    function getEnglishText(key: string): string {
      return english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
    }

    beforeAll(async () => {
      english = await loadLocale('en');
      locale = await loadLocale(language);
    });

    test('has every key, in each of its plural forms', () => {
      const { pluralCategories } = pluralRules.resolvedOptions();
      const expectedKeys = [...english.keys()].flatMap((key) =>
        pluralCategories.map((category) =>
          key.replace(PLURAL_SUFFIX, `_${category}`)
        )
      );
      expect([...locale.keys()].sort()).toEqual(
        [...new Set(expectedKeys)].sort()
      );
    });

    test('has no empty string', () => {
      expect([...locale].filter(([, text]) => text.trim() === '')).toEqual([]);
    });

    test('has the placeholders of the English strings', () => {
      const mismatches = [...locale].filter(
        ([key, text]) =>
          listRequiredPlaceholders(text, key, pluralRules) !==
          listRequiredPlaceholders(getEnglishText(key), key, pluralRules)
      );
      expect(mismatches).toEqual([]);
    });

    test('leaves no string in English', () => {
      const allowedWords = [
        ...INTERNATIONAL_WORDS,
        ...(LOANWORDS[language] ?? []),
      ];
      const untranslated = [...locale]
        .filter(
          ([key, text]) => text === (english.get(key) ?? getEnglishText(key))
        )
        .filter(([, text]) =>
          listLatinWords(text).some((word) => !allowedWords.includes(word))
        );
      expect(untranslated).toEqual([]);
    });

    // Expo writes these into InfoPlist.strings without escaping.
    test.each(['permissions.camera', 'permissions.photos'])(
      'has no straight quote in %s',
      (key) => {
        expect(locale.get(key)).not.toContain('"');
      }
    );
  }
);

test.each([
  [1, '1 день'],
  [3, '3 дня'],
  [5, '5 дней'],
  [21, '21 день'],
])('selects the Russian plural form for %d', async (count, expected) => {
  const { i18n } = await createTranslator('ru', []);
  expect(i18n.t('common.days', { count })).toBe(expected);
});

test('uses the device language when none is chosen', async () => {
  const { language } = await createTranslator(null, ['ja-JP']);
  expect(language).toBe('ja');
});
