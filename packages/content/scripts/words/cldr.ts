import { readFileSync } from 'node:fs';
import { plain, type Source } from './source';

const CLDR = '/usr/share/unicode/cldr/common';
const LOCALES: Record<string, string> = {
  nb: 'no',
  'pt-BR': 'pt',
  'zh-Hans': 'zh',
  'zh-Hant': 'zh_Hant',
};
/** CLDR spells no numbers in these. */
const NO_NUMBERS = ['bn'];

/** A thing that CLDR names in every language, and one of its names. */
type Name = [thing: string, name: string];

const read = (folder: string, language: string): string =>
  readFileSync(
    `${CLDR}/${folder}/${LOCALES[language] ?? language}.xml`,
    'utf8'
  );

function emojiKeywords(language: string): Name[] {
  const rows = read('annotations', language).matchAll(
    /<annotation cp="([^"]+)"[^>]*>([^<]+)/g
  );
  return [...rows].flatMap(([, emoji = '', keywords = '']) =>
    keywords.split('|').map((keyword): Name => [emoji, keyword])
  );
}

function spelledNumbers(language: string): Name[] {
  if (NO_NUMBERS.includes(language)) return [];
  const rows = read('rbnf', language).matchAll(
    /<rbnfrule value="(\d+)">([^;]+);/g
  );
  return [...rows].map(([, value = '', name = '']) => [value, name]);
}

function relativeDates(language: string): Name[] {
  const relative = new Intl.RelativeTimeFormat(language, { numeric: 'auto' });
  return [
    ['now', relative.format(0, 'second')],
    ['today', relative.format(0, 'day')],
    ['tomorrow', relative.format(1, 'day')],
  ];
}

function thingsByName(language: string): Map<string, string[]> {
  const things = new Map<string, string[]>();
  const names = [emojiKeywords, spelledNumbers, relativeDates].flatMap((list) =>
    list(language)
  );
  for (const [thing, name] of names) {
    things.set(plain(name), [...(things.get(plain(name)) ?? []), thing]);
  }
  return things;
}

/** Confirms two words that name the same emoji, number or day. */
export function cldr(language: string): Source {
  const inEnglish = thingsByName('en');
  const inLanguage = thingsByName(language);
  return (english, { text }) =>
    (inLanguage.get(plain(text)) ?? []).some((thing) =>
      inEnglish.get(english)?.includes(thing)
    );
}
