import {
  cardProblems,
  countSchema,
  deckTitleSchema,
  duelSchema,
  idSchema,
  MAX_DUEL_TIME_MS,
  normalizeDuelTime,
  toDuelCard,
  type CardContent,
  type DuelChallenge,
  type DuelResult,
} from '@earnstile/core';
import { z } from 'zod';
import { MAX_CARDS, MAX_LINK_LENGTH } from '../limits';
import { reasonFor, type Outcome, type UnpackRefusal } from '../outcome';
import { withKnownPicture } from '../pictures';
import { packPayload, unpackPayload } from './link-payload';
import { contentOf, openEnvelope, type SharedDeck } from './shared-deck';

export type { SharedDeck } from './shared-deck';

const FORMAT = 1;
const MAX_DUEL_ID_LENGTH = 64;

/** Covers the variation in compressed length between values of `ownerTimeMs`. */
const TIME_RESERVE_LENGTH = 32;

export type LinkContent =
  | { kind: 'deck'; deck: SharedDeck }
  | { kind: 'duel'; duel: DuelChallenge }
  | { kind: 'duel-result'; result: DuelResult };

/** `link-too-long` is over `MAX_LINK_LENGTH`: such a deck goes as a file. */
export type LinkRefusal = UnpackRefusal | 'not-a-link' | 'link-too-long';
export type MadeLink = Outcome<{ link: string }, 'link-too-long'>;

const kindSchema = z.object({ kind: z.enum(['deck', 'duel', 'duel-result']) });
const duelTimeSchema = countSchema.transform(normalizeDuelTime);
const duelHeaderSchema = z.object({
  id: idSchema.max(MAX_DUEL_ID_LENGTH),
  title: deckTitleSchema,
  ownerTimeMs: duelTimeSchema,
});
const challengeSchema = duelHeaderSchema.extend({
  // Duel cards skip Review import, so an unanswerable card would block the attempt.
  deckSnapshot: duelSchema.shape.deckSnapshot.refine((cards) =>
    cards.every((card) => cardProblems(card).length === 0)
  ),
});
const resultSchema = duelHeaderSchema.extend({
  receiverTimeMs: duelTimeSchema,
});

const linkCard = (card: unknown): CardContent =>
  withKnownPicture(contentOf(card));

function makeLink(address: string, content: object): MadeLink {
  const payload = packPayload(content);
  const link = `${address}#${FORMAT}.${payload}`;
  return payload === null || link.length > MAX_LINK_LENGTH
    ? { ok: false, reason: 'link-too-long' }
    : { ok: true, link };
}

/** `base` ends in a slash. The learner's own pictures do not travel in links. */
export function deckLink(base: string, deck: SharedDeck): MadeLink {
  if (deck.cards.length > MAX_CARDS) {
    return { ok: false, reason: 'link-too-long' };
  }
  return makeLink(`${base}deck`, {
    kind: 'deck',
    title: deck.title,
    language: deck.language,
    cards: deck.cards.map(linkCard),
  });
}

function parseChallenge(value: unknown): DuelChallenge {
  const duel = challengeSchema.parse(value);
  const deckSnapshot = duel.deckSnapshot.map(linkCard).map(toDuelCard);
  return { ...duel, deckSnapshot };
}

export function duelLink(base: string, duel: DuelChallenge): MadeLink {
  return makeLink(`${base}duel`, { kind: 'duel', ...parseChallenge(duel) });
}

/** Whether `duelLink` will succeed for `duel` with any `ownerTimeMs`. */
export function fitsDuelLink(
  base: string,
  duel: Omit<DuelChallenge, 'ownerTimeMs'>
): boolean {
  const outcome = duelLink(base, { ...duel, ownerTimeMs: MAX_DUEL_TIME_MS });
  return (
    outcome.ok && outcome.link.length + TIME_RESERVE_LENGTH <= MAX_LINK_LENGTH
  );
}

/** Opens the same `duel` route as the challenge. */
export function duelResultLink(base: string, result: DuelResult): MadeLink {
  return makeLink(`${base}duel`, {
    kind: 'duel-result',
    ...resultSchema.parse(result),
  });
}

function linkContent(value: unknown): LinkContent {
  const { kind } = kindSchema.parse(value);
  if (kind === 'duel') return { kind, duel: parseChallenge(value) };
  if (kind === 'duel-result') {
    return { kind, result: resultSchema.parse(value) };
  }
  const deck = openEnvelope(value);
  return { kind, deck: { ...deck, cards: deck.cards.map(linkCard) } };
}

/** A bare fragment is known by the "eN" that zlib's header becomes. */
const FRAGMENT = /(?:#|%23|^(?=\d+\.eN))(\d{1,3})\.([\w-]*)/g;

/** The longest, since a message may also say "my #1." */
function findFragment(text: string): string[] {
  let longest: string[] = [];
  for (const match of text.trim().matchAll(FRAGMENT)) {
    if (match[0].length > (longest[0]?.length ?? 0)) longest = match;
  }
  return longest;
}

/** The `<format>.<payload>` fragment of the link in `text`, or '' if none. */
export function extractFragment(text: string): string {
  return findFragment(text).slice(1).join('.');
}

/**
 * Reads a link under any base, a message that holds one, or just the fragment.
 * The payload, not the path, says what kind it is.
 */
export function readLink(text: string): Outcome<LinkContent, LinkRefusal> {
  const [, format, payload = ''] = findFragment(text);
  if (format === undefined) return { ok: false, reason: 'not-a-link' };
  if (Number(format) > FORMAT) return { ok: false, reason: 'newer-version' };
  if (payload.length > MAX_LINK_LENGTH) {
    return { ok: false, reason: 'link-too-long' };
  }
  try {
    return { ok: true, ...linkContent(unpackPayload(payload)) };
  } catch (error) {
    return { ok: false, reason: reasonFor(error) as UnpackRefusal };
  }
}
