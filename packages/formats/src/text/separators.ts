import { hasCloze } from '../anki/cloze';
import { isHeader } from '../table/roles';

interface Separator {
  pattern: RegExp;
  /** How sure it is that a line which has this is split by it. */
  weight: number;
  /** Set if it separates any number of cells, as in a spreadsheet's files. */
  delimiter?: string;
}

/** Prose puts a space after a comma or semicolon; a program does not. */
const SEPARATORS: readonly Separator[] = [
  { pattern: /\t/, weight: 1.1, delimiter: '\t' },
  { pattern: / \| /, weight: 1.05, delimiter: '|' },
  { pattern: /;(?! )| ; /, weight: 0.96, delimiter: ';' },
  { pattern: /\|/, weight: 0.94, delimiter: '|' },
  { pattern: /(?<!\d),(?! )|,(?![ \d])| , /, weight: 0.92, delimiter: ',' },
  { pattern: /[→⇒↔]| (?:<?[-=]{1,2}>|::) /, weight: 0.82 },
  { pattern: /\s(?:--?|[–—−])(?:\s|$)/, weight: 0.8 },
  { pattern: /\s=(?:\s|$)/, weight: 0.75 },
  { pattern: /:\s|：/, weight: 0.7 },
  { pattern: /;/, weight: 0.62, delimiter: ';' },
  { pattern: /[；＝؛]/, weight: 0.6 },
  { pattern: / {2}|\u3000/, weight: 0.55 },
  { pattern: /[=–—](?!>)|[-=]>|::/, weight: 0.52 },
  { pattern: /,/, weight: 0.5, delimiter: ',' },
  { pattern: /[，、،]/, weight: 0.45 },
  { pattern: /:(?!$)|-\s|\s-/, weight: 0.3 },
];

/** Trusted only where every line is two words with this between them. */
const LAST_RESORTS = [/-/, / /];

/** A separator of this weight is a program's, and text like that is a table. */
export const TABLE_WEIGHT = 0.9;
/** Settles `go,gehen;laufen` against `gehen;go,walk`. */
const COMES_FIRST = 0.06;
const SAMPLE_LENGTH = 6000;
const SAMPLE_LINES = 50;
export const MAX_LINES_ABOVE_HEADER = 6;

const QUOTED = /(^|[\t;|,] *)"[^"]*(?:""[^"]*)*"(?= *(?:[\t;|,]|$))/gm;
const ENCLOSED = /\([^()\n]*\)|&#?\w{2,8};/g;
const NO_BREAK_SPACE = /\u00A0/g;
const CLOZE = /\{\{c\d.*\}\}/g;

/** The first lines, with all that shields a separator blotted out. */
function sampleLines(text: string): string[] {
  return text
    .trimStart()
    .slice(0, SAMPLE_LENGTH)
    .replace(NO_BREAK_SPACE, ' ')
    .replace(QUOTED, '$1x')
    .replace(ENCLOSED, 'x')
    .replace(CLOZE, '{{c1::x}}')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .slice(0, SAMPLE_LINES);
}

function weightsIn(line: string): number[] {
  const isSentence = hasCloze(line);
  const places = SEPARATORS.map(({ pattern, weight }) =>
    isSentence && weight < TABLE_WEIGHT ? -1 : line.search(pattern)
  );
  const first = Math.min(
    ...places.filter(
      (at, n) => at >= 0 && (SEPARATORS[n]?.weight ?? 0) >= TABLE_WEIGHT
    )
  );
  return SEPARATORS.map(({ weight }, n) =>
    places[n] === -1 ? 0 : weight + (places[n] === first ? COMES_FIRST : 0)
  );
}

interface SeparatorChoice extends Separator {
  /** The part of the lines that it splits. */
  share: number;
}

/**
 * What splits most lines most surely, or a header. `weight` is then the mean
 * over the lines. In a file named as a table, a dash or colon counts for less.
 */
export function chooseSeparator(
  text: string,
  namedAsTable = false
): SeparatorChoice {
  const lines = sampleLines(text);
  const all = lines.map(weightsIn);
  // A title has no say.
  const weights = all.slice(all.length > 1 && !all[0]?.some(Boolean) ? 1 : 0);
  const top = text
    .slice(0, SAMPLE_LENGTH)
    .trim()
    .split(/\n+/, MAX_LINES_ABOVE_HEADER + 1);
  let best: SeparatorChoice = { pattern: /\t/, weight: 0, share: 0 };

  for (const separator of SEPARATORS) {
    const { delimiter } = separator;
    const isSame = SEPARATORS.map((other) =>
      delimiter ? other.delimiter === delimiter : other === separator
    );
    if (SEPARATORS[isSame.lastIndexOf(true)] !== separator) continue;
    const found = weights
      .map((line) => Math.max(...line.filter((_, n) => isSame[n])))
      .filter(Boolean);
    if (found.length === 0) continue;

    const splitsHeader = top.some(
      (line) => delimiter && isHeader(line.split(delimiter))
    );
    const share = found.length / weights.length;
    const mean = found.reduce((sum, each) => sum + each) / weights.length;
    const weight =
      mean * (splitsHeader ? 2 : namedAsTable && !delimiter ? 0.5 : 1);
    if (weight > best.weight) {
      best = { ...separator, weight, share: splitsHeader ? 1 : share };
    }
  }
  if (best.weight > 0) return best;
  const pattern = LAST_RESORTS.find((mark) =>
    lines.every((line) => line.split(mark).length === 2)
  );
  return pattern && lines.length > 1 ? { pattern, weight: 0, share: 1 } : best;
}

const CLEAR_PATTERNS = SEPARATORS.filter(({ weight }) => weight >= 0.45).map(
  ({ pattern }) => pattern
);

/** Cuts a line in two at the first of these marks that it has, if any. */
export function splitPair(
  text: string,
  patterns: readonly RegExp[] = CLEAR_PATTERNS
): string[] {
  const line = text.replace(/^ +/, '');
  if (hasCloze(line)) return line.split('\t');
  const maskedLine = line
    .replace(NO_BREAK_SPACE, ' ')
    .replace(ENCLOSED, (part) => 'x'.repeat(part.length));
  for (const pattern of patterns) {
    const mark = pattern.exec(maskedLine);
    if (mark) {
      return [
        line.slice(0, mark.index),
        line.slice(mark.index + mark[0].length),
      ];
    }
  }
  return [line];
}
