import { cardContentSchema } from '@earnstile/core';
import Papa from 'papaparse';
import { sourceFromCards } from '../drafts/source';
import type { ImportSource } from '../drafts/types';
import { checkCardCount } from '../outcome';

export function readText(text: string): ImportSource {
  const json = /\[\s*\{[^]*\]/.exec(text)?.[0];
  const delimiter = ['\t', ';', ' - '].find((mark) => text.includes(mark));
  const cards = json
    ? cardContentSchema.array().parse(JSON.parse(json))
    : Papa.parse<string[]>(text, { delimiter, skipEmptyLines: true }).data.map(
        ([prompt = '', answer = '']) => ({
          mode: 'typed' as const,
          prompt,
          answer,
        })
      );
  checkCardCount(cards.length);
  return sourceFromCards(cards);
}
