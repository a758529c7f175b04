import type { CardContent, Random } from '@earnstile/core';
import { BIOLOGY_CARDS, FRENCH_CARDS } from './sample-cards';
import type { DeckSeed } from './seed';

const MAX_CARDS_PER_DECK = 5000;

export const EXAM_DECK_ID = 'deck-1';

const SYLLABLES = [...'bdfgklmnprstv'].flatMap((consonant) =>
  [...'aeiou'].map((vowel) => consonant + vowel)
);

function generateWord(random: Random): string {
  const syllableCount = 2 + Math.floor(random() * 3);
  let word = '';
  for (let index = 0; index < syllableCount; index += 1) {
    word += SYLLABLES[Math.floor(random() * SYLLABLES.length)];
  }
  return word;
}

function generateText(wordCount: number, random: Random): string {
  return Array.from({ length: wordCount }, () => generateWord(random)).join(
    ' '
  );
}

function generateCard(random: Random): CardContent {
  return {
    mode: random() < 0.5 ? 'choice' : 'typed',
    prompt: `${generateText(5, random)}?`,
    answer: generateText(2, random),
  };
}

/** The two sample decks, plus decks of random words up to `cardCount` cards. */
export function generateDecks(cardCount: number, random: Random): DeckSeed[] {
  const decks: DeckSeed[] = [
    { id: EXAM_DECK_ID, title: 'Cell biology', cards: BIOLOGY_CARDS },
    {
      title: 'French, unit 4',
      source: 'import',
      language: 'fr',
      cards: FRENCH_CARDS,
    },
  ];
  let remainingCount = cardCount - BIOLOGY_CARDS.length - FRENCH_CARDS.length;
  while (remainingCount > 0) {
    const length = Math.min(remainingCount, MAX_CARDS_PER_DECK);
    decks.push({
      title: `Word list ${decks.length - 1}`,
      source: 'import',
      cards: Array.from({ length }, () => generateCard(random)),
    });
    remainingCount -= length;
  }
  return decks;
}
