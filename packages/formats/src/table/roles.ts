import { LANGUAGE_NAMES, ROLE_NAMES } from './column-names';

export type Role = keyof typeof ROLE_NAMES | 'language';

interface Meaning {
  role: Role;
  /** Lower is preferred. For a language, which one it is. */
  rank: number;
}

const MAX_NAME_LENGTH = 40;

const fold = (name: string): string =>
  name
    .toLowerCase()
    .normalize('NFKD')
    .replace(/ı/g, 'i')
    .replace(/[\u0300-\u036F\uFEFF\s_.:*"-]/g, '');

const words = (list: string): string[] => list.trim().split(/\s+/).map(fold);

const MEANINGS = new Map<string, Meaning>([
  ...Object.entries(ROLE_NAMES).flatMap(([role, list]) =>
    words(list).map((name, rank): [string, Meaning] => [
      name,
      { role: role as Role, rank },
    ])
  ),
  ...LANGUAGE_NAMES.trim()
    .split('\n')
    .flatMap((list, rank) =>
      words(list).map((name): [string, Meaning] => [
        name,
        { role: 'language', rank },
      ])
    ),
]);

/** As in "Front text" and "Word (Spanish)". */
const QUALIFIER = /\s*\(.*\)$|(?:text|side|word|translation|meaning)$/i;
/** As in "Option B" and "choice2". "Question 1" is a card, not a column. */
const ORDINAL = /\d+$|[\s_-][a-h]$/i;
const REPEATING: readonly Role[] = ['choice', 'distractor', 'left', 'right'];

function meaningOf(name: string): Meaning | undefined {
  if (name.length > MAX_NAME_LENGTH) return undefined;
  const without = (part: RegExp): Meaning | undefined =>
    MEANINGS.get(fold(name.trim().replace(part, '')));
  const meaning =
    MEANINGS.get(name) ?? MEANINGS.get(fold(name)) ?? without(QUALIFIER);
  if (meaning) return meaning;
  const counted = without(ORDINAL);
  return counted && REPEATING.includes(counted.role) ? counted : undefined;
}

export function roleOf(name: string): Role | undefined {
  return meaningOf(name)?.role;
}

/** The positions of a role's columns, the likeliest first. */
export function columnsFor(role: Role, header: readonly string[]): number[] {
  return header
    .flatMap((name, at) => {
      const meaning = meaningOf(name);
      return meaning?.role === role ? [{ at, rank: meaning.rank }] : [];
    })
    .sort((a, b) => (role === 'language' ? 0 : a.rank - b.rank) || a.at - b.at)
    .map(({ at }) => at);
}

/**
 * Whether cells name columns. It takes two different parts or languages, since
 * `question,pregunta` is a card.
 */
export function isHeader(cells: readonly string[]): boolean {
  const known = cells.flatMap((cell) => meaningOf(cell) ?? []);
  const roles = new Set(known.map(({ role }) => role));
  const languages = new Set(
    known.filter(({ role }) => role === 'language').map(({ rank }) => rank)
  );
  const sides =
    Number(roles.has('prompt')) + Number(roles.has('answer')) + languages.size;
  if (sides >= 2) return true;
  if (roles.has('prompt') && roles.has('explanation')) return true;
  const filled = cells.filter((cell) => cell.trim() !== '').length;
  return filled > 2 && roles.size >= 2 && known.length * 2 >= filled;
}
