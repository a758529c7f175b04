/**
 * Looks up every word in CLDR, FreeDict, CC-CEDICT and Kengdic, and prints the
 * words that no source confirms. docs/language-packs.md lists the inputs.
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
import { loadKengdic } from './words/kengdic';
import type { Source } from './words/source';

interface LanguageResult {
  language: WordLanguage;
  unconfirmedWords: string[];
  /** Negative control: words accepted for the previous concept's meaning. */
  falsePositiveCount: number;
}

async function checkLanguage(
  language: WordLanguage,
  sources: Source[]
): Promise<LanguageResult> {
  const [englishList, wordList] = await Promise.all([
    loadWordList('en'),
    loadWordList(language),
  ]);
  const pairs = CONCEPTS.map(({ id }) => ({
    meaning: wordIn(englishList, id).text.replace(/^to /, ''),
    word: wordIn(wordList, id),
  }));
  const isConfirmed: Source = (meaning, word) =>
    sources.some((source) => source(meaning, word));
  return {
    language,
    unconfirmedWords: pairs
      .filter(({ meaning, word }) => !isConfirmed(meaning, word))
      .map(({ meaning, word }) => `${word.text} (${meaning})`),
    falsePositiveCount: pairs.filter(({ word }, index) =>
      isConfirmed(pairs.at(index - 1)?.meaning ?? '', word)
    ).length,
  };
}

function printSummary(label: string, results: LanguageResult[]): void {
  const wordCount = results.length * CONCEPTS.length;
  const formatCount = (count: number): string =>
    `${count} (${((100 * count) / wordCount).toFixed(1)}%)`;
  const confirmedCount =
    wordCount - results.flatMap((result) => result.unconfirmedWords).length;
  const falsePositiveCount = results.reduce(
    (sum, result) => sum + result.falsePositiveCount,
    0
  );
  console.log(
    `${label}: ${wordCount} words, ${formatCount(confirmedCount)} confirmed, ${formatCount(falsePositiveCount)} false positives in the control`
  );
}

function isPackResult({ language }: LanguageResult): boolean {
  return PACK_LANGUAGES.some((code) => code === language);
}

async function checkWords(args: readonly string[]): Promise<void> {
  const [cedictDirectory, kengdicPath] = args;
  if (!cedictDirectory || !kengdicPath) {
    throw new Error('Usage: check-words <cc-cedict directory> <kengdic.tsv>');
  }
  const chineseDictionary = await cedict(cedictDirectory);
  const dictionaries: Partial<Record<WordLanguage, Source[]>> = {
    'zh-Hans': [chineseDictionary],
    'zh-Hant': [chineseDictionary],
    ko: [loadKengdic(kengdicPath)],
  };
  const results: LanguageResult[] = [];
  for (const language of WORD_LANGUAGES.filter((code) => code !== 'en')) {
    const result = await checkLanguage(language, [
      cldr(language),
      ...(dictionaries[language] ?? freedict(language)),
    ]);
    results.push(result);
    const { unconfirmedWords } = result;
    console.log(
      `${language}: ${unconfirmedWords.length} unconfirmed: ${unconfirmedWords.join(', ')}`
    );
  }
  printSummary('Pack languages', results.filter(isPackResult));
  printSummary(
    'Other languages',
    results.filter((result) => !isPackResult(result))
  );
}

checkWords(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
