import {
  countSubdecks,
  DEFAULT_OPTIONS,
  sampleOf,
  subdeckFilter,
} from '../drafts/source';
import type { Column, Entry, ImportSource } from '../drafts/types';
import type { PictureSet } from '../pictures';
import { MAX_COLUMNS } from '../table/table';
import { pairEntry, templateEntry } from './card-entry';
import type { AnkiCard } from './collection';
import { readSide } from './html';

/** The fields of every note type but cloze, each name once. */
function fieldColumns(cards: readonly AnkiCard[]): Column[] {
  const samples = new Map<string, string>();
  for (const { model, values } of cards) {
    if (model.isCloze) continue;
    model.fields.forEach((name, at) => {
      if (!samples.get(name)) samples.set(name, values[at] ?? '');
    });
  }
  return [...samples].slice(0, MAX_COLUMNS).map(([name, html]) => {
    const { text, pictures } = readSide(html);
    return { name, sample: sampleOf(text || (pictures[0] ?? '')) };
  });
}

/** The deepest deck that holds them all, unless that is Anki's stock one. */
function commonDeck(names: readonly string[]): string {
  const paths = names.map((name) => name.split('::'));
  const [first = []] = paths;
  const fork = first.findIndex((part, at) =>
    paths.some((path) => path[at] !== part)
  );
  const title = (fork < 0 ? first : first.slice(0, fork)).at(-1) ?? '';
  return title === 'Default' ? '' : title;
}

/**
 * Cards from two fields that the learner chose. A note gives one card, and its
 * reverse if it has a card that asks that way. Notes without both fields keep
 * their templates.
 */
function fieldReader(
  names: readonly [prompt: string, answer: string],
  pictures: PictureSet
): (card: AnkiCard, index: number) => Entry[] {
  const reversed = new Set<number>();
  let first: AnkiCard | undefined;

  return (card, index) => {
    const { model, values, noteId } = card;
    const [prompt = -1, answer = -1] = names.map((name) =>
      model.fields.indexOf(name)
    );
    if (model.isCloze || prompt < 0 || answer < 0) {
      return [templateEntry(index + 1, card, pictures)];
    }
    const entry = (front: number, back: number): Entry[] => [
      pairEntry(
        index + 1,
        readSide(values[front] ?? ''),
        readSide(values[back] ?? ''),
        pictures
      ),
    ];
    if (first?.noteId !== noteId) {
      first = card;
      return entry(prompt, answer);
    }
    const asks = ({ ord }: AnkiCard, field: number): boolean =>
      model.templates[ord]?.asked.includes(field) ?? false;
    const lead = first;
    const isReverse = [prompt, answer].some(
      (field) => asks(card, field) && !asks(lead, field)
    );
    if (!isReverse || reversed.has(noteId)) return [];
    reversed.add(noteId);
    return entry(answer, prompt);
  };
}

export function packageSource(
  cards: readonly AnkiCard[],
  pictures: PictureSet
): ImportSource {
  const columns = fieldColumns(cards);
  const decks = cards.map(({ deck }) => deck);
  return {
    title: commonDeck([...new Set(decks)]),
    columns: columns.length > 1 ? columns : [],
    subdecks: countSubdecks(decks),
    defaults: DEFAULT_OPTIONS,
    pictures: pictures.files,
    setAside: [],
    records: {
      count: cards.length,
      reader(options) {
        const isTaken = subdeckFilter(options);
        const nameOf = (at: number): string => columns[at]?.name ?? '';
        const fromFields =
          options.columns &&
          fieldReader(
            [nameOf(options.columns.prompt), nameOf(options.columns.answer)],
            pictures
          );
        return (index) => {
          const card = cards[index];
          if (!card || !isTaken(card.deck)) return [];
          return (
            fromFields?.(card, index) ?? [
              templateEntry(index + 1, card, pictures),
            ]
          );
        };
      },
    },
  };
}
