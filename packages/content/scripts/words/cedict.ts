import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Source } from './source';

type Row = [
  traditional: string,
  simplified: string,
  pinyin: string,
  senses: string | string[],
];

/** Confirms a Chinese word whose senses, under its pinyin, use the English word. */
export async function cedict(packageFolder: string): Promise<Source> {
  const file = pathToFileURL(resolve(packageFolder, 'data/all.js'));
  const rows: Row[] = (await import(file.href)).default.all;
  return (english, { text, spoken }) =>
    rows.some(
      ([traditional, simplified, pinyin, senses]) =>
        (text === simplified || text === traditional) &&
        (!spoken || spoken === pinyin.replace('u:', 'v')) &&
        new RegExp(`\\b${english}\\b`, 'i').test(String(senses))
    );
}
