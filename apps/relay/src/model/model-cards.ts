import { randomUUID } from 'node:crypto';
import { cardModeSchema, GAP, type CardContent } from '@earnstile/core';
import { replyCardSchema, type CardsReply } from '@earnstile/relay-client';
import { z } from 'zod';
import { RelayError } from '../relay-error';

const MAX_TEXT_LENGTH = 1_000;
const MAX_CHOICES = 8;

/** What the model is asked for. Strict endpoints allow no optional field. */
export const askedSchema = z.object({
  declined: z.boolean(),
  cards: z.array(
    z.object({
      mode: cardModeSchema.exclude(['match', 'picture']),
      prompt: z.string(),
      answer: z.string(),
      choices: z.array(z.string()),
      explanation: z.string(),
    })
  ),
});

const text = z
  .union([z.string(), z.number(), z.boolean()])
  .transform(String)
  .pipe(z.string().trim().max(MAX_TEXT_LENGTH));

/** What is accepted, since many endpoints take a schema only as advice. */
const givenCardSchema = z.object({
  mode: cardModeSchema.exclude(['picture']).optional().catch(undefined),
  prompt: text,
  answer: text.nullish(),
  choices: z.array(text).max(MAX_CHOICES).nullish(),
  pairs: z.array(z.object({ left: text, right: text })).nullish(),
  explanation: text.nullish(),
});
type GivenCard = z.infer<typeof givenCardSchema>;

const givenSchema = z.union([
  z.object({ declined: z.literal(true) }).transform(() => 'declined' as const),
  z.object({ cards: z.array(z.unknown()) }).transform(({ cards }) => cards),
  z.array(z.unknown()),
]);

/** An answer of "B" among worded choices is a label, which shuffling breaks. */
function answersByLabel({ answer, choices }: CardContent): boolean {
  return (
    /^[A-D][.)]?$/.test(answer) &&
    choices !== undefined &&
    choices.every((choice) => choice.length > 'B12'.length)
  );
}

function contentOf(given: GivenCard): CardContent {
  const { mode, prompt } = given;
  const answer = given.answer ?? '';
  const card = { prompt, answer, explanation: given.explanation || undefined };
  if (mode === 'match') {
    return { ...card, mode, answer: '', pairs: given.pairs ?? [] };
  }
  if (mode === 'truefalse' || (!mode && /^(true|false)$/i.test(answer))) {
    return { ...card, mode: 'truefalse', answer: answer.toLowerCase() };
  }
  if (mode === 'gap') {
    return { ...card, mode, prompt: prompt.replace(/_{3,}/g, GAP) };
  }
  const choices = [...new Set(given.choices)].filter(Boolean);
  return mode !== 'typed' && choices.length > 1
    ? { ...card, mode: 'choice', choices }
    : { ...card, mode: 'typed' };
}

/** The first `count` cards of a model's reply that the app could save. */
export function readModelCards(output: unknown, count: number): CardsReply {
  const given = givenSchema.safeParse(output).data;
  if (!given) throw new RelayError('unreadable');
  if (given === 'declined') throw new RelayError('refused');
  if (given.length === 0) throw new RelayError('empty');

  const deckId = randomUUID();
  const cards = given
    .flatMap((card) => givenCardSchema.safeParse(card).data ?? [])
    .map((card) => ({ ...contentOf(card), id: randomUUID(), deckId }))
    .filter((card) => !answersByLabel(card))
    .flatMap((card) => replyCardSchema.safeParse(card).data ?? []);
  if (cards.length === 0) throw new RelayError('unreadable');
  return { cards: cards.slice(0, count) };
}
