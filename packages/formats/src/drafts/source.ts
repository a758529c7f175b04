import type { CardContent } from '@earnstile/core';
import { withKnownPicture } from '../pictures';
import type { DraftOptions, Entry, ImportSource, Subdeck } from './types';

export const DEFAULT_OPTIONS: DraftOptions = {
  columns: null,
  swap: false,
  ask: 'auto',
  subdecks: null,
};

const SAMPLE_LENGTH = 60;

/** The start of a text, on one line. */
export function sampleOf(text: string): string {
  const start = text.trim().slice(0, SAMPLE_LENGTH * 2);
  return [...start.replace(/\s+/g, ' ')]
    .slice(0, SAMPLE_LENGTH)
    .join('')
    .trim();
}

/** From each card's subdeck name, which is empty for a card in none. */
export function countSubdecks(names: readonly string[]): Subdeck[] {
  const counts = new Map<string, number>();
  for (const name of names) {
    if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  if (counts.size < 2) return [];
  return [...counts.keys()]
    .sort()
    .map((name) => ({ name, cardCount: counts.get(name) ?? 0 }));
}

/** A card that is in no subdeck is always taken. */
export function subdeckFilter({
  subdecks,
}: DraftOptions): (name: string) => boolean {
  const chosen = subdecks && new Set(subdecks);
  return (name) => !chosen || !name || chosen.has(name);
}

type About = Partial<
  Pick<ImportSource, 'title' | 'language' | 'pictures' | 'setAside'>
>;

export function sourceFromEntries(
  entries: readonly Entry[],
  { title = '', language, pictures = new Map(), setAside = [] }: About
): ImportSource {
  return {
    title,
    language,
    columns: [],
    subdecks: [],
    defaults: DEFAULT_OPTIONS,
    pictures,
    setAside,
    records: {
      count: entries.length,
      reader: () => (index) => entries.slice(index, index + 1),
    },
  };
}

/** A source of finished cards, such as an AI deck or a received one. */
export function sourceFromCards(
  cards: readonly CardContent[],
  about: About = {}
): ImportSource {
  const ifPresent = (name: string): string | undefined =>
    about.pictures?.has(name) ? name : undefined;
  return sourceFromEntries(
    cards.map((card, index) => ({
      row: index + 1,
      card: withKnownPicture(card, ifPresent),
    })),
    about
  );
}
