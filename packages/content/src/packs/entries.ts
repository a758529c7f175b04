import { BUNDLED_PICTURE } from '@earnstile/core';
import { CONCEPTS, type Question } from './concepts';
import { meaningLanguage } from './meaning-language';
import { packCardId, type PackLanguage } from './pack-languages';
import { withArticle, wordIn, type Word } from './word';
import { loadWordList } from './word-lists';

/** One of a pack's words, explained in the learner's language. */
export interface PackEntry {
  cardId: string;
  question: Question;
  word: Word;
  /** The word as it is learnt and spoken: with its article, if it has one. */
  headword: string;
  meaning: string;
  topic: string;
  imageUri?: string;
}

export async function loadEntries(
  language: PackLanguage,
  uiLanguage: string
): Promise<PackEntry[]> {
  const explainedIn = meaningLanguage(language, uiLanguage);
  if (!explainedIn) return [];
  const [words, meanings] = await Promise.all([
    loadWordList(language),
    loadWordList(explainedIn),
  ]);
  return CONCEPTS.map(({ id, topic, question, picture }) => {
    const word = wordIn(words, id);
    return {
      cardId: packCardId(language, id),
      question,
      word,
      headword: withArticle(word),
      meaning: wordIn(meanings, id).text,
      topic: meanings.topics[topic],
      imageUri: picture && BUNDLED_PICTURE + picture,
    };
  });
}
