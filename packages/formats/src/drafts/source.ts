import type { CardContent } from '@earnstile/core';
import { withKnownPicture } from '../pictures';
import type { DraftOptions, ImportSource } from './types';

export const DEFAULT_OPTIONS: DraftOptions = {
  columns: null,
  swap: false,
  ask: 'auto',
  subdecks: null,
};

/** A source of finished cards, such as an AI deck or a received one. */
export function sourceFromCards(
  cards: readonly CardContent[],
  about: Partial<Pick<ImportSource, 'title' | 'language' | 'pictures'>> = {}
): ImportSource {
  const { title = '', language, pictures = new Map() } = about;
  const entries = cards.map((card, index) => ({
    row: index + 1,
    card: withKnownPicture(card, (name) =>
      pictures.has(name) ? name : undefined
    ),
  }));
  return {
    title,
    language,
    columns: [],
    subdecks: [],
    defaults: DEFAULT_OPTIONS,
    pictures,
    setAside: [],
    records: {
      count: entries.length,
      reader: () => (index) => entries.slice(index, index + 1),
    },
  };
}
