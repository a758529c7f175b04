export const MAX_PAGES = 50;
const USUAL_PAGES = 10;

/** The zeros of the digits that keypads type in the interface's languages. */
const ZEROS = [...'0٠۰०০๐０'].map((zero) => zero.charCodeAt(0));

export interface TypedRange {
  from: string;
  to: string;
}

export function firstPages(pageCount: number): TypedRange {
  return { from: '1', to: String(Math.min(pageCount, USUAL_PAGES)) };
}

function typedNumber(text: string): number {
  return [...text.trim()].reduce((number, character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code < first + 10);
    return number * 10 + code - (zero ?? NaN);
  }, 0);
}

/** The numbers of the pages that a range takes in, or why it cannot be used. */
export function pagesIn(
  range: TypedRange,
  pageCount: number
): number[] | 'outside' | 'too-many-pages' {
  const from = typedNumber(range.from);
  const to = typedNumber(range.to);
  if (!(from >= 1 && from <= to && to <= pageCount)) return 'outside';
  const length = to - from + 1;
  if (length > MAX_PAGES) return 'too-many-pages';
  return Array.from({ length }, (_, index) => from + index);
}
