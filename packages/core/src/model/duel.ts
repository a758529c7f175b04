import { z } from 'zod';
import { cardContentSchema } from './card';
import { clockStateSchema } from './clock';
import { countSchema, idSchema, instantSchema } from './primitives';

export const DUEL_CARDS = 10;

const duelAttemptSchema = z.object({
  /** Whether each showing so far was answered correctly. */
  results: z.array(z.boolean()),
  /** Time from the start until `clock`, without miss penalties. */
  elapsedMs: z.number().nonnegative(),
  /** The clock at the latest answer, or at the start if there is none. */
  clock: clockStateSchema,
});
export type DuelAttempt = z.infer<typeof duelAttemptSchema>;

export const duelSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Whether this device made the duel or was sent it. */
  role: z.enum(['owner', 'receiver']),
  deckSnapshot: z.array(cardContentSchema).length(DUEL_CARDS),
  ownerTimeMs: countSchema.optional(),
  receiverTimeMs: countSchema.optional(),
  /** `draft` has no time yet, `sent` has `ownerTimeMs`, `played` has both. */
  state: z.enum(['draft', 'sent', 'played']),
  /** This device's only attempt. Stored before the first card is shown. */
  attempt: duelAttemptSchema.optional(),
  createdAt: instantSchema,
});
export type Duel = z.infer<typeof duelSchema>;

/** The fields that a receiver needs in order to play. */
export type DuelChallenge = Required<
  Pick<Duel, 'id' | 'title' | 'deckSnapshot' | 'ownerTimeMs'>
>;

/** The fields that a receiver sends back. `id` is the challenge's id. */
export type DuelResult = Required<
  Pick<Duel, 'id' | 'title' | 'ownerTimeMs' | 'receiverTimeMs'>
>;
