import type { CardContent, Pair } from '../model/card';
import type { Random } from '../model/primitives';
import { acceptedForms } from './accepted-forms';
import { foldText } from './fold-text';
import { shuffle } from './shuffle';

const DRAWN_CHOICES = 3;
const MOST_AUTHORED = 5;

/** Drawn from this many of the likest answers, so that they vary by showing. */
const SHORTLIST = 8;

/** An answer's kind is the first of these that it matches. */
const KINDS = [
  /^[-+\d\s.,:/%]+$/,
  /^\d/,
  /[\u0370-\u052F]/, // Greek, Cyrillic
  /[\u0590-\u06FF]/, // Hebrew, Arabic
  /[\u0900-\u0E7F]/, // South Asian scripts, Thai
  /[\u3040-\uD7AF]/, // Chinese, Japanese, Korean
  /^to /,
];

interface Entry {
  text: string;
  answer: string;
  question: string;
  kind: number;
}

const entries = new WeakMap<CardContent, Entry>();

function entryOf(card: CardContent): Entry {
  let entry = entries.get(card);
  if (!entry) {
    const answer = foldText(card.answer);
    entry = {
      text: card.answer,
      answer,
      question: `${foldText(card.prompt)}\n${card.imageUri ?? ''}`,
      kind: KINDS.findIndex((kind) => kind.test(answer)),
    };
    entries.set(card, entry);
  }
  return entry;
}

function byLikeness(
  own: Entry,
  others: readonly Entry[],
  random: Random
): string[] {
  const distance = (other: Entry): number =>
    Math.abs(Math.log((other.answer.length + 1) / (own.answer.length + 1))) +
    random() / 10;
  const alike = others.filter(({ kind }) => kind === own.kind);
  const enough =
    new Set(alike.map(({ answer }) => answer)).size >= DRAWN_CHOICES;
  return (enough ? alike : others)
    .map((other) => ({ text: other.text, distance: distance(other) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ text }) => text);
}

/** The first `count` texts that share no form with those taken, or each other. */
function distinct(
  texts: readonly string[],
  taken: readonly string[],
  count: number,
  formsOf: (text: string) => string[]
): string[] {
  const seen = new Set(taken.flatMap(formsOf).map(foldText));
  const picked: string[] = [];
  for (const text of texts) {
    const forms = formsOf(text).map(foldText);
    if (text.trim() === '' || forms.some((form) => seen.has(form))) continue;
    forms.forEach((form) => seen.add(form));
    if (picked.push(text) === count) break;
  }
  return picked;
}

/**
 * A card's options in a fresh order: its answer, with its own wrong choices or
 * else with answers of the deck that resemble it. Exactly one is right.
 */
export function dealChoices(
  card: CardContent,
  deck: readonly CardContent[],
  random: Random
): string[] {
  const own = entryOf(card);
  const all = deck
    .filter(({ mode }) => mode !== 'match' && mode !== 'truefalse')
    .map(entryOf);
  const rightAnswers = [
    own,
    ...all.filter(({ question }) => question === own.question),
  ].map(({ text }) => text);

  let wrong = distinct(
    shuffle(card.choices ?? [], random),
    rightAnswers,
    MOST_AUTHORED,
    (text) => [text]
  );
  if (wrong.length === 0) {
    const others = all.filter(
      ({ question, answer }) =>
        question !== own.question && answer !== own.answer
    );
    const shortlist = distinct(
      byLikeness(own, others, random),
      rightAnswers,
      SHORTLIST,
      acceptedForms
    );
    wrong = shuffle(shortlist, random).slice(0, DRAWN_CHOICES);
  }
  return shuffle([card.answer, ...wrong], random);
}

/** Judged by the words, so that two tiles which read the same are both right. */
export function isPair(pairs: readonly Pair[], { left, right }: Pair): boolean {
  return pairs.some(
    (pair) =>
      foldText(pair.left) === foldText(left) &&
      foldText(pair.right) === foldText(right)
  );
}
