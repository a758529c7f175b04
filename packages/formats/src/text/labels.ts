import { roleOf, type Role } from '../table/roles';

export interface Label {
  role: Role;
  name: string;
  /** What follows the label on its line. */
  text: string;
}

/** `Q:`, `Answer 2:`, `3. **Q:**`, `### Frage：` and `Q1.` */
const LABELLED =
  /^[\s>#•*-]{0,12}(?:\d{1,4}[.)] *)?(\*\*)?(?:([^\s\d:：*.]{1,12}(?: [a-z]{4,6})?) ?\d{0,4}(\*\*)? ?[:：]|([QA])\d{0,4}[.)](?= ))(\*\*)?/i;
const PARTS: readonly (Role | undefined)[] = [
  'prompt',
  'answer',
  'explanation',
  'hint',
  'choice',
];
/** These more often open a line of an answer than a part of the card. */
const ORDINARY_WORDS = /^(?:example|notes?|description|reading)$/i;
const SAMPLE_LENGTH = 6000;

/** Reads labels, remembering what each name means. */
export function labelReader(): (line: string) => Label | undefined {
  const roles = new Map<string, Role | undefined>();
  return (line) => {
    const match = LABELLED.exec(line);
    if (!match) return undefined;
    const name = (match[2] ?? match[4] ?? '').toLowerCase();
    if (!roles.has(name)) {
      roles.set(name, ORDINARY_WORDS.test(name) ? undefined : roleOf(name));
    }
    const role = roles.get(name);
    if (!role || !PARTS.includes(role)) return undefined;

    const text = line.slice(match[0].length).trim();
    const isAllBold = match[0].includes('**') && !match[3] && !match[5];
    return { role, name, text: isAllBold ? text.replace('**', '') : text };
  };
}

/** The answer's label on its question's line. */
export const INLINE_ANSWER =
  /(?:[,;|/–—-] ?|\s)(?:\*\*)?(?:A|Answer)\d{0,4}:(?:\*\*)?/;

/** Where labelled cards begin, or -1. A list may just hold the word "question". */
export function labelledStart(text: string): number {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n');
  const labels = lines.map(labelReader());
  const first = labels.findIndex((label) => label?.role === 'prompt');
  const name = labels[first]?.name;
  if (name === undefined) return -1;

  const hasAnswer = labels.some(
    (label) => label?.role === 'answer' || INLINE_ANSWER.test(label?.text ?? '')
  );
  const repeats = labels.filter((label) => label?.name === name).length > 1;
  const hasOtherPairs = lines.some(
    (line, at) => !labels[at] && /\S(?:: |\t)\S/.test(line)
  );
  const isLabelled = hasAnswer
    ? repeats || !hasOtherPairs
    : name === 'q' && !hasOtherPairs && /:/.test(lines[first] ?? '');
  return isLabelled ? lines.slice(0, first).join('\n').length : -1;
}
