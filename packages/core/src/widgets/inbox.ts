import { z } from 'zod';
import { cardRefSchema } from '../model/card';
import { instantSchema, type Instant } from '../model/primitives';
import type { HourlyCard, WidgetSnapshot } from './widget-snapshot';

export const widgetAnswerSchema = cardRefSchema.extend({
  /** The `key` of the answered `HourlyCard`. */
  key: z.string(),
  right: z.boolean(),
  answeredAt: instantSchema,
});
export type WidgetAnswer = z.infer<typeof widgetAnswerSchema>;

export function findAnswer(
  inbox: readonly WidgetAnswer[],
  card: HourlyCard | undefined
): WidgetAnswer | undefined {
  return inbox.find(({ key }) => key === card?.key);
}

/** The inbox after a tap on a choice. Only a card's first answer is kept. */
export function addAnswer(
  inbox: readonly WidgetAnswer[],
  card: HourlyCard,
  choiceIndex: number,
  answeredAt: Instant
): readonly WidgetAnswer[] {
  if (findAnswer(inbox, card)) return inbox;
  const { key, deckId, cardId, answerIndex } = card;
  const right = choiceIndex === answerIndex;
  return [...inbox, { key, deckId, cardId, right, answeredAt }];
}

/**
 * The inbox after `snapshot` is published. An answer stays until the app has
 * applied it and its card, which shows the verdict, has left the timeline.
 */
export function pruneInbox(
  inbox: readonly WidgetAnswer[],
  { appliedKeys, cards }: WidgetSnapshot
): WidgetAnswer[] {
  return inbox.filter(
    ({ key }) =>
      !appliedKeys.includes(key) || cards.some(({ card }) => card?.key === key)
  );
}
