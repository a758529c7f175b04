import { z } from 'zod';

/** How long the app waits for one request. */
export const TIMEOUT_MS = 20_000;

/** The most that one request may hold. Text is counted in characters. */
export const REQUEST_LIMITS = {
  count: 50,
  topic: 200,
  text: 20_000,
  images: 4,
  knownPrompts: 50,
  knownPromptLength: 200,
} as const;

const words = (most: number): z.ZodString => z.string().trim().min(1).max(most);

const order = {
  language: z
    .string()
    .regex(/^[a-z][a-z\d -]{1,34}$/i, 'Expected a tag such as pt-BR'),
  count: z.int().min(1).max(REQUEST_LIMITS.count),
  /** Prompts from earlier parts of the same deck, not to be asked again. */
  knownPrompts: z
    .array(words(REQUEST_LIMITS.knownPromptLength))
    .max(REQUEST_LIMITS.knownPrompts)
    .optional(),
};

/** The picture itself, never an address for the relay or the model to fetch. */
const imageSchema = z
  .string()
  .regex(
    /^data:image\/(?:jpeg|png|webp);base64,[A-Za-z\d+/]+={0,2}$/,
    'Expected a JPEG, PNG or WebP as a base64 data URI'
  );

const exactlyOne = (a: unknown, b: unknown): boolean =>
  (a === undefined) !== (b === undefined);

export const deckRequestSchema = z
  .strictObject({
    ...order,
    topic: words(REQUEST_LIMITS.topic).optional(),
    notes: words(REQUEST_LIMITS.text).optional(),
  })
  .refine(
    ({ topic, notes }) => exactlyOne(topic, notes),
    'Expected either topic or notes'
  );
export type DeckRequest = z.infer<typeof deckRequestSchema>;

export const scanRequestSchema = z
  .strictObject({
    ...order,
    images: z.array(imageSchema).min(1).max(REQUEST_LIMITS.images).optional(),
    text: words(REQUEST_LIMITS.text).optional(),
  })
  .refine(
    ({ images, text }) => exactlyOne(images, text),
    'Expected either images or text'
  );
export type ScanRequest = z.infer<typeof scanRequestSchema>;
