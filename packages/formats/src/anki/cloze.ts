import { GAP } from '@earnstile/core';
import type { FoundCard } from '../drafts/types';
import { MAX_FILE_BYTES } from '../limits';
import { Refused } from '../outcome';
import { checkTagCount } from './tag-limit';

interface Gap {
  numbers: number[];
  parts: Part[];
  hint?: string;
}
type Part = string | Gap;

const OPENING = /\{\{c\d[\d,]*::/i;
const TOKEN = /(\{\{c\d[\d,]*::|\}\})/i;

export const hasCloze = (text: string): boolean =>
  text.includes('{{') && OPENING.test(text);

function close(gap: Gap): Gap {
  const last = gap.parts.at(-1);
  if (typeof last !== 'string' || !last.includes('::')) return gap;
  const at = last.indexOf('::');
  return {
    numbers: gap.numbers,
    parts: [...gap.parts.slice(0, -1), last.slice(0, at)],
    hint: last.slice(at + 2).trim(),
  };
}

/** A gap that is never closed is just its words. */
function parse(text: string): { parts: Part[]; numbers: Set<number> } {
  checkTagCount(text, '{{');
  const root: Gap = { numbers: [], parts: [] };
  const open: Gap[] = [];
  const numbers = new Set<number>();
  text.split(TOKEN).forEach((token, index) => {
    const closed = token === '}}' ? open.pop() : undefined;
    if (closed) {
      closed.numbers.forEach((number) => numbers.add(number));
      (open.at(-1) ?? root).parts.push(close(closed));
    } else if (index % 2 === 1 && token !== '}}') {
      const listed = token.slice(3, -2).split(',').filter(Boolean);
      open.push({ numbers: listed.map(Number), parts: [] });
    } else (open.at(-1) ?? root).parts.push(token);
  });
  const parts = root.parts.concat(open.flatMap((gap) => gap.parts));
  return { parts, numbers };
}

function show(parts: readonly Part[], hide?: (gap: Gap) => boolean): string {
  let text = '';
  for (const part of parts) {
    if (typeof part === 'string') text += part;
    else text += hide?.(part) ? GAP : show(part.parts, hide);
  }
  return text;
}

function cardFor(
  parts: readonly Part[],
  number: number,
  extra: string
): FoundCard {
  const answers: string[] = [];
  const hints: string[] = [];
  const prompt = show(parts, (gap) => {
    if (!gap.numbers.includes(number)) return false;
    answers.push(show(gap.parts).trim());
    if (gap.hint) hints.push(gap.hint);
    return true;
  });
  const [first = ''] = answers;
  const areSame = answers.every((answer) => answer === first);
  const card: FoundCard = {
    prompt,
    answer: areSame ? first : answers.join(', '),
  };
  if (hints.length > 0) card.hint = hints.join(', ');
  if (extra && extra !== card.answer) card.explanation = extra;
  return card;
}

/** The card that hides every gap of one number, and whether there is any. */
export function clozeCard(
  text: string,
  number: number,
  extra: string
): { card: FoundCard; hasGap: boolean } {
  const { parts, numbers } = parse(text);
  return { card: cardFor(parts, number, extra), hasGap: numbers.has(number) };
}

/** One card a number. A text with no whole gap stays one card, to be flagged. */
export function clozeCards(text: string, extra: string): FoundCard[] {
  const { parts, numbers } = parse(text);
  if (numbers.size === 0) return [{ prompt: text, answer: extra, mode: 'gap' }];
  if (numbers.size * text.length > MAX_FILE_BYTES) {
    throw new Refused('unpacks-too-big');
  }
  return [...numbers]
    .sort((a, b) => a - b)
    .map((number) => cardFor(parts, number, extra));
}
