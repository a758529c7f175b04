const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?';

/** What a spreadsheet would run, or turn into a number, date, time or flag. */
const NOT_TEXT = new RegExp(
  `^'*(?:[\\t\\r\\n]|\\s*(?:${[
    '[=+\\-@＝＋－＠]',
    '[$€£(.]?\\d[\\d\\s.,:/%)$€£-]*(?:e[+-]?\\d+|[ap]m?)?$',
    `(?:\\d+[ /-])?${MONTH}[ /-]?\\d[\\d ,/-]*$`,
    `\\d+[ /-]${MONTH}$`,
    '(?:true|false)$',
  ].join('|')}))`,
  'i'
);

/** An apostrophe in front makes every spreadsheet keep a cell as text. */
export function guardCell(text: string): string {
  return NOT_TEXT.test(text) ? `'${text}` : text;
}

/** Undoes `guardCell`, and leaves the apostrophe of 'tis alone. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && NOT_TEXT.test(cell) ? cell.slice(1) : cell;
}
