import { interleave } from '../../src/authored/interleave';
import type { AuthoredCard } from '../../src/authored/to-cards';
import { currencyCards } from './currency-cards';
import type { Notation } from './notation';
import { conversionCards, equalValueCards, numberCards } from './number-cards';
import { continentCards, flagCards, languageCards } from './place-cards';
import arithmetic from './questions/arithmetic.json';
import figures from './questions/figures.json';
import fractions from './questions/fractions.json';
import percentages from './questions/percentages.json';
import statements from './questions/statements.json';
import type { Wording } from './wording';

/** A newcomer's first three rounds: five easy taps, then every other mode. */
const OPENING = [
  'flag-ca',
  'percent-10-250',
  'continent-ke',
  'language-eg',
  'flag-jp',
  'sun-is-star',
  '99-plus-47',
  'hour-to-minute',
  'discount-20-50',
  'match-percent',
  'flag-br',
  '7-times-8',
  'antibiotics',
  'roman-14',
  'language-at',
];

const statementCards = ({ say }: Wording): AuthoredCard[] =>
  statements.map(({ id, phrase, answer }) => ({
    id,
    mode: 'truefalse',
    prompt: say(phrase),
    answer: String(answer),
    explanation: say(`${phrase}Why`),
  }));

/** The Essentials cards that every language has, in dealing order. */
export function worldwideCards(
  wording: Wording,
  notation: Notation
): AuthoredCard[] {
  const topics = [
    flagCards(wording),
    continentCards(wording),
    languageCards(wording),
    statementCards(wording),
    currencyCards(wording, notation),
    conversionCards(wording, notation),
    equalValueCards(wording, notation),
    ...[percentages, arithmetic, fractions, figures].map((questions) =>
      numberCards(questions, wording, notation)
    ),
  ];
  const cards = topics.flat();
  return [
    ...OPENING.flatMap((id) => cards.filter((card) => card.id === id)),
    ...interleave(
      topics.map((topic) => topic.filter(({ id }) => !OPENING.includes(id)))
    ),
  ];
}
