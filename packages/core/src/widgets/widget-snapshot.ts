import { z } from 'zod';
import { cardRefSchema } from '../model/card';
import { countSchema, instantSchema } from '../model/primitives';

const hourlyCardSchema = cardRefSchema.extend({
  /** Identifies the hour and the card. An answer counts once per key. */
  key: z.string(),
  /** The start of the card's hour. */
  at: instantSchema,
  /** Identifies the deck, language and time zone of the deal. */
  sourceId: z.string(),
  prompt: z.string(),
  /** The card's hint, or else its deck's title. */
  caption: z.string(),
  choices: z.array(z.string()),
  answerIndex: countSchema,
});
export type HourlyCard = z.infer<typeof hourlyCardSchema>;

const cardEntrySchema = z.object({
  at: instantSchema,
  /** Absent once the dealt cards have run out, or the hour's card is deleted. */
  card: hourlyCardSchema.optional(),
  /** Says when the next card comes. Shown while there is nothing to answer. */
  nextCardText: z.string(),
});
export type CardEntry = z.infer<typeof cardEntrySchema>;

const cardLabelsSchema = z.object({
  title: z.string(),
  right: z.string(),
  wrong: z.string(),
});
export type CardLabels = z.infer<typeof cardLabelsSchema>;

const figureTextSchema = z.object({
  title: z.string(),
  figure: z.string(),
  unit: z.string(),
  accessibilityLabel: z.string(),
});
export type FigureText = z.infer<typeof figureTextSchema>;

const walletEntrySchema = figureTextSchema.extend({
  at: instantSchema,
  earnedToday: z.string(),
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

const streakEntrySchema = figureTextSchema.extend({
  at: instantSchema,
  /** Monday to Sunday. */
  week: z.array(
    z.object({
      label: z.string(),
      mark: z.enum(['played', 'forgiven', 'missed', 'open', 'future']),
    })
  ),
});
export type StreakEntry = z.infer<typeof streakEntrySchema>;

const focusCountdownSchema = z.object({
  startedAt: instantSchema,
  endsAt: instantSchema,
  title: z.string(),
  until: z.string(),
  doneTitle: z.string(),
});
export type FocusCountdown = z.infer<typeof focusCountdownSchema>;

/**
 * Everything that the widgets show, already localised. `wallet`, `streak` and
 * `cards` are timelines in ascending order of `at`. No value is null, because
 * iOS stores the entries in a property list.
 */
export const widgetSnapshotSchema = z.object({
  rtl: z.boolean(),
  wallet: z.array(walletEntrySchema),
  streak: z.array(streakEntrySchema),
  cards: z.array(cardEntrySchema),
  cardLabels: cardLabelsSchema,
  focus: focusCountdownSchema.optional(),
  /** Acknowledges these inbox answers: the app has saved them. */
  appliedKeys: z.array(z.string()),
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
