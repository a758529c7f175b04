import type { ConceptId, Topic } from './concepts';

export interface Word {
  text: string;
  article?: string;
  /** The word in Latin letters, where its script is another. */
  reading?: string;
  /** What the synthesiser is given when it would misread the word itself. */
  spoken?: string;
}

export interface WordList {
  topics: Record<Topic, string>;
  words: Record<ConceptId, string | Word>;
}

export function wordIn(list: WordList, id: ConceptId): Word {
  const word = list.words[id];
  return typeof word === 'string' ? { text: word } : word;
}

/** `la pomme`, but `l’eau`. */
export function withArticle({ article, text }: Word): string {
  if (!article) return text;
  return article.endsWith('’') ? article + text : `${article} ${text}`;
}

/** The word on one line, for places that have no room for a hint. */
export function withReading(word: Word): string {
  return word.reading ? `${word.text} (${word.reading})` : withArticle(word);
}
