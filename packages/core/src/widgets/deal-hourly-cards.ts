import type { Card } from '../model/card';
import type { Instant, Random } from '../model/primitives';
import type { Profile } from '../model/profile';
import { dealChoices } from '../rounds/choices';
import { dealCards, type DeckPile } from '../rounds/deal';
import { foldText } from '../rounds/fold-text';
import { shuffle } from '../rounds/shuffle';
import { HOUR } from '../time/calendar';
import { getHourStart } from './timeline';
import type { HourlyCard } from './widget-snapshot';

export const HOURLY_CARD_COUNT = 24;

/** What fits on a medium widget. Lengths are in characters. */
export const WIDGET_LIMITS = {
  promptLength: 80,
  /** A longer prompt is set in the smaller font size. */
  largePromptLength: 28,
  choiceLength: 28,
  choiceCount: 3,
} as const;

const MAX_DEAL_AGE = 4 * HOUR;
const CHOICE_POOL_SIZE = 150;

export interface HourlyDeal {
  profile: Profile;
  /** In order of preference: each pile fills the shortfall of those before. */
  piles: readonly DeckPile[];
  sourceId: string;
  /** The card on display, and its stored card, which is undefined if deleted. */
  current?: { published: HourlyCard; stored: Card | undefined };
  getDeckTitle(deckId: string): string;
  /** The choices of a true/false card, in the interface language. */
  truthLabels: readonly [trueLabel: string, falseLabel: string];
  random: Random;
}

type Question = Pick<
  HourlyCard,
  'deckId' | 'cardId' | 'prompt' | 'caption' | 'choices' | 'answerIndex'
>;

/** Whether `cards` must be dealt again, which loads a deck. */
export function isDealStale(
  cards: readonly HourlyCard[],
  sourceId: string,
  now: Instant
): boolean {
  const lastCard = cards.at(-1);
  if (lastCard?.sourceId !== sourceId) return true;
  const dealtAt = lastCard.at - (HOURLY_CARD_COUNT - 1) * HOUR;
  return now < dealtAt || now >= dealtAt + MAX_DEAL_AGE;
}

function fitsWidget({ mode, imageUri, prompt, answer }: Card): boolean {
  return (
    mode !== 'match' &&
    imageUri === undefined &&
    prompt.length <= WIDGET_LIMITS.promptLength &&
    answer.length <= WIDGET_LIMITS.choiceLength
  );
}

function getAnswerText(card: Card, { truthLabels }: HourlyDeal): string {
  if (card.mode !== 'truefalse') return card.answer;
  return card.answer === 'true' ? truthLabels[0] : truthLabels[1];
}

/**
 * A bounded sample of `deck` to draw wrong choices from. It includes every card
 * that shares a prompt with `dealtCards`, so that `dealChoices` can exclude its answer.
 */
function sampleChoicePool(
  deck: readonly Card[],
  dealtCards: readonly Card[]
): Card[] {
  const stride = Math.ceil(deck.length / CHOICE_POOL_SIZE);
  const prompts = new Set(dealtCards.map(({ prompt }) => foldText(prompt)));
  return deck.filter(
    ({ prompt }, index) => index % stride === 0 || prompts.has(foldText(prompt))
  );
}

function pickChoices(
  card: Card,
  pool: readonly Card[],
  { truthLabels, random }: HourlyDeal
): string[] {
  if (card.mode === 'truefalse') return [...truthLabels];
  const wrongChoices = dealChoices(card, pool, random)
    .filter((choice) => choice !== card.answer)
    .filter((choice) => choice.length <= WIDGET_LIMITS.choiceLength)
    .slice(0, WIDGET_LIMITS.choiceCount - 1);
  return shuffle([card.answer, ...wrongChoices], random);
}

function dealQuestions(pile: DeckPile, deal: HourlyDeal): Question[] {
  const dealtCards = dealCards(
    [{ ...pile, cards: pile.cards.filter(fitsWidget) }],
    HOURLY_CARD_COUNT,
    deal.profile
  );
  const pool = sampleChoicePool(pile.cards, dealtCards);
  return dealtCards
    .map((card) => {
      const choices = pickChoices(card, pool, deal);
      return {
        deckId: card.deckId,
        cardId: card.id,
        prompt: card.prompt,
        caption: card.hint || deal.getDeckTitle(card.deckId),
        choices,
        answerIndex: choices.indexOf(getAnswerText(card, deal)),
      };
    })
    .filter(({ choices }) => choices.length > 1);
}

/** The card on display, unless it has been edited or deleted. */
function findRetainedCard(deal: HourlyDeal): HourlyCard | undefined {
  if (!deal.current?.stored) return undefined;
  const { published, stored } = deal.current;
  const isUnchanged =
    stored.prompt === published.prompt &&
    getAnswerText(stored, deal) === published.choices[published.answerIndex];
  return isUnchanged ? published : undefined;
}

/**
 * A card for each hour from the current one, in the order that rounds deal
 * them. The card on display stays, and an answered hour gets no second card.
 */
export function dealHourlyCards(deal: HourlyDeal): HourlyCard[] {
  const { profile, piles, sourceId } = deal;
  const retained = findRetainedCard(deal);
  const questions = piles
    .flatMap((pile) => dealQuestions(pile, deal))
    .filter(({ cardId }) => cardId !== retained?.cardId);
  const firstHour = getHourStart(profile.clock.at);
  const isAnswered = (hour: Instant): boolean =>
    profile.widgetAnswers.some((key) => key.startsWith(`${hour}:`));

  return (retained ? [retained, ...questions] : questions)
    .slice(0, HOURLY_CARD_COUNT)
    .map((question, index) => {
      const at = firstHour + index * HOUR;
      const key = `${at}:${question.cardId}`;
      return { ...question, key, at, sourceId };
    })
    .filter(({ key, at }) => key === retained?.key || !isAnswered(at));
}
