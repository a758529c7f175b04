/**
 * Looks every word up in CLDR, FreeDict and CC-CEDICT and lists those that
 * none confirms. docs/language-packs.md says what must be on the machine.
 */
import { CONCEPTS } from '../src/packs/concepts';
import { PACK_LANGUAGES } from '../src/packs/pack-languages';
import { wordIn } from '../src/packs/word';
import {
  loadWordList,
  WORD_LANGUAGES,
  type WordLanguage,
} from '../src/packs/word-lists';
import { cedict } from './words/cedict';
import { cldr } from './words/cldr';
import { freedict } from './words/freedict';
import type { Source } from './words/source';

interface Result {
  language: WordLanguage;
  unconfirmed: string[];
  /** A control: words that also pass as the translation of their neighbour. */
  falselyConfirmed: number;
}

async function check(
  language: WordLanguage,
  sources: Source[]
): Promise<Result> {
  const [english, list] = await Promise.all([
    loadWordList('en'),
    loadWordList(language),
  ]);
  const pairs = CONCEPTS.map(({ id }) => ({
    meaning: wordIn(english, id).text.replace(/^to /, ''),
    word: wordIn(list, id),
  }));
  const confirms: Source = (meaning, word) =>
    sources.some((source) => source(meaning, word));
  return {
    language,
    unconfirmed: pairs
      .filter(({ meaning, word }) => !confirms(meaning, word))
      .map(({ meaning, word }) => `${word.text} (${meaning})`),
    falselyConfirmed: pairs.filter(({ word }, index) =>
      confirms(pairs.at(index - 1)?.meaning ?? '', word)
    ).length,
  };
}

function summarise(label: string, results: Result[]): void {
  const total = results.length * CONCEPTS.length;
  const share = (count: number): string =>
    `${count} (${((100 * count) / total).toFixed(1)}%)`;
  const missed = results.flatMap(({ unconfirmed }) => unconfirmed).length;
  const control = results.reduce(
    (sum, result) => sum + result.falselyConfirmed,
    0
  );
  console.log(
    `${label}: of ${total} words, ${share(total - missed)} confirmed; wrongly paired, ${share(control)}`
  );
}

async function checkWords(cedictFolder: string | undefined): Promise<void> {
  if (!cedictFolder)
    throw new Error('Name the folder of the unpacked cc-cedict package.');
  const chinese = await cedict(cedictFolder);
  const results: Result[] = [];
  for (const language of WORD_LANGUAGES.filter((code) => code !== 'en')) {
    const dictionaries = language.startsWith('zh')
      ? [chinese]
      : freedict(language);
    const result = await check(language, [cldr(language), ...dictionaries]);
    results.push(result);
    console.log(
      `${language}: ${result.unconfirmed.length} unconfirmed: ${result.unconfirmed.join(', ')}`
    );
  }
  const isPack = ({ language }: Result): boolean =>
    PACK_LANGUAGES.some((code) => code === language);
  summarise('Pack languages', results.filter(isPack));
  summarise(
    'Other languages',
    results.filter((result) => !isPack(result))
  );
}

checkWords(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
