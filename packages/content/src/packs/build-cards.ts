import { GAP, type Card, type CardContent } from '@earnstile/core';
import { createChoicePicker, type PickChoices } from './choices';
import type { Question } from './concepts';
import type { PackEntry } from './entries';
import { canBeTyped, looksLikeItsMeaning } from './spelling';
import { withArticle, withReading } from './word';

const BOARD_SIZE = 4;

interface Surroundings {
  /** The entries of the same topic, this one included. */
  peers: readonly PackEntry[];
  /** The others that must be known to be paired: same topic and nearest first. */
  neighbours: readonly PackEntry[];
  pickChoices: PickChoices;
}

const claim = (entry: PackEntry, { meaning }: PackEntry): CardContent => ({
  mode: 'truefalse',
  prompt: `${entry.headword} = ${meaning}`,
  hint: entry.word.reading,
  answer: String(meaning === entry.meaning),
});

const ASK: Record<
  Question,
  (entry: PackEntry, around: Surroundings) => CardContent
> = {
  recognise: ({ word, headword, meaning }, { peers, pickChoices }) => ({
    mode: 'choice',
    prompt: headword,
    hint: word.reading,
    answer: meaning,
    choices: pickChoices(
      meaning,
      peers.map((peer) => peer.meaning)
    ),
  }),
  recall: ({ word, meaning, imageUri }, { peers, pickChoices }) => ({
    mode: imageUri ? 'picture' : 'choice',
    prompt: meaning,
    imageUri,
    answer: withReading(word),
    choices: pickChoices(
      withReading(word),
      peers.map((peer) => withReading(peer.word))
    ),
  }),
  spell: ({ word, headword, meaning }) => ({
    mode: 'typed',
    prompt: meaning,
    answer: word.article ? `${headword} / ${word.text}` : word.text,
  }),
  complete: ({ word, meaning }) => ({
    mode: 'gap',
    prompt: withArticle({ ...word, text: GAP }),
    hint: meaning,
    answer: word.text,
  }),
  confirm: (entry) => claim(entry, entry),
  deny: (entry, { neighbours: [other = entry] }) => claim(entry, other),
  match: (entry, { neighbours }) => {
    const board = [entry, ...neighbours].slice(0, BOARD_SIZE);
    return {
      mode: 'match',
      prompt: [...new Set(board.map(({ topic }) => topic))].join(' · '),
      answer: '',
      pairs: board.map(({ word, meaning }) => ({
        left: withReading(word),
        right: meaning,
      })),
    };
  },
};

function questionFor(entry: PackEntry): Question {
  // Asked alone, `la casa` for `casa` answers itself; a board does not.
  if (looksLikeItsMeaning(entry)) return 'match';
  const { question, word } = entry;
  if (question !== 'spell' && question !== 'complete') return question;
  if (!canBeTyped(entry)) return question === 'spell' ? 'recall' : 'recognise';
  return word.article ? question : 'spell';
}

/** One card for each of a pack's words. */
export function buildCards(
  deckId: string,
  entries: readonly PackEntry[]
): Card[] {
  const pickChoices = createChoicePicker();
  const distinct = entries
    .map((entry, index) => ({ ...entry, index }))
    .filter((entry) => !looksLikeItsMeaning(entry));

  return entries.map((entry, index) => {
    const isPeer = ({ topic }: PackEntry): boolean => topic === entry.topic;
    const neighbours = distinct
      .filter((other) => other.index !== index)
      .sort(
        (a, b) =>
          Number(isPeer(b)) - Number(isPeer(a)) ||
          Math.abs(a.index - index) - Math.abs(b.index - index)
      );
    const around = { peers: entries.filter(isPeer), neighbours, pickChoices };
    return {
      id: entry.cardId,
      deckId,
      ...ASK[questionFor(entry)](entry, around),
      audioText: entry.headword,
      explanation: `${withReading(entry.word)} = ${entry.meaning}`,
    };
  });
}
