import { cardProblems, cardSchema, type Card } from '@earnstile/core';
import { z } from 'zod';
import { REQUEST_LIMITS } from './requests';

/** A reply names no picture, so it can never point the app at a file. */
export const replyCardSchema = cardSchema
  .omit({ imageUri: true, audioText: true })
  .refine((card) => cardProblems(card).length === 0);

export const cardsReplySchema = z.object({
  cards: z.array(replyCardSchema).min(1).max(REQUEST_LIMITS.count),
});
export type CardsReply = z.infer<typeof cardsReplySchema>;

const errorCodeSchema = z.enum([
  'invalid-request',
  'forbidden-origin',
  'not-found',
  'too-large',
  'rate-limited',
  'daily-limit',
  'relay-daily-limit',
  'relay-busy',
  'relay-failed',
  'refused',
  'cut-off',
  'empty',
  'unreadable',
  'model-busy',
  'model-failed',
  'timeout',
]);
export type RelayErrorCode = z.infer<typeof errorCodeSchema>;

export const errorReplySchema = z.object({
  error: errorCodeSchema,
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

export interface RelayFailure {
  outcome: 'failed';
  reason: RelayErrorCode | 'unreachable';
  retryAfterSeconds?: number;
}

export type RelayResult =
  { outcome: 'cards'; cards: Card[] } | { outcome: 'cancelled' } | RelayFailure;
