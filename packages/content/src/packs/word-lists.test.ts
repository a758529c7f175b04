import { foldText } from '@earnstile/core';
import { LANGUAGES } from '@earnstile/i18n';
import { CONCEPTS } from './concepts';
import { withArticle, wordIn } from './word';
import { loadWordList, WORD_LANGUAGES, type WordLanguage } from './word-lists';

const HAN = '\\p{sc=Han}';
const SCRIPTS: Partial<Record<WordLanguage, string>> = {
  ar: '\\p{scx=Arabic}',
  fa: '\\p{scx=Arabic}\\u200C',
  bn: '\\p{sc=Bengali}',
  el: '\\p{sc=Greek}',
  he: '\\p{sc=Hebrew}',
  hi: '\\p{sc=Devanagari}',
  ja: `${HAN}\\p{sc=Hiragana}\\p{scx=Katakana}`,
  ko: '\\p{sc=Hangul}',
  ru: '\\p{sc=Cyrillic}',
  uk: '\\p{sc=Cyrillic}',
  th: '\\p{sc=Thai}',
  'zh-Hans': HAN,
  'zh-Hant': HAN,
};

const writtenIn = (script = '\\p{sc=Latin}') =>
  new RegExp(`^[${script} ’-]+$`, 'u');

async function wordsOf(language: WordLanguage) {
  const list = await loadWordList(language);
  return CONCEPTS.map(({ id, topic }) => ({ topic, ...wordIn(list, id) }));
}

it('has a word list for every interface language', () => {
  expect(WORD_LANGUAGES).toEqual(LANGUAGES);
});

describe.each(WORD_LANGUAGES)('the words of %s', (language) => {
  it('are the 120 concepts, no two alike', async () => {
    const { words, topics } = await loadWordList(language);
    expect(Object.keys(words)).toEqual(CONCEPTS.map(({ id }) => id));
    const folded = (await wordsOf(language)).map(({ text }) => foldText(text));
    expect(new Set(folded).size).toBe(120);
    expect(new Set(Object.values(topics)).size).toBe(11);
  });

  it('are in its own script', async () => {
    for (const { text } of await wordsOf(language)) {
      expect(text).toMatch(writtenIn(SCRIPTS[language]));
    }
  });
});

it.each(['ru', 'zh-Hans', 'ja', 'ko', 'hi'] as const)(
  'gives every word of %s a reading in Latin letters',
  async (language) => {
    for (const { reading } of await wordsOf(language))
      expect(reading).toMatch(writtenIn());
  }
);

it.each(['es', 'fr', 'de', 'it', 'pt-BR'] as const)(
  'gives the nouns of %s their articles',
  async (language) => {
    const nouns = (await wordsOf(language)).filter(({ topic }) =>
      ['people', 'food', 'home', 'travel', 'nature'].includes(topic)
    );
    expect(nouns.filter(({ article }) => article)).toHaveLength(62);
  }
);

it('joins an elided article without a space', () => {
  expect(withArticle({ article: 'l’', text: 'eau' })).toBe('l’eau');
  expect(withArticle({ article: 'la', text: 'pomme' })).toBe('la pomme');
});
