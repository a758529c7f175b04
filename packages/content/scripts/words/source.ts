import type { Word } from '../../src/packs/word';

/** Whether a reference work gives `word` for the English word. */
export type Source = (english: string, word: Word) => boolean;

/** Stress and vowel marks that dictionaries add or leave off as they please. */
const OPTIONAL_MARKS = /[\u0301\u05B0-\u05C2\u064B-\u0652\u093C]/g;

export const plain = (text: string): string =>
  text
    .normalize('NFC')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[’ʼ]/g, "'")
    .toLowerCase()
    .trim();
