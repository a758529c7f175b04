import { jsonrepair } from 'jsonrepair';
import { Refused } from '../outcome';
import { isHeader } from '../table/roles';

/** A stretch of text that is one JSON value, or the start of one. */
interface JsonSpan {
  start: number;
  end: number;
  /** How many brackets are left open where it ends. */
  open: number;
}

const KEY = String.raw`\{\s*(?:"[^"\n]*"|['“][^'”\n]{0,80}['”]|\w{1,40}) ?:(?!:)`;
const LIST = String.raw`\[\s*(?:\/\/.*\s*)?(?:\{\s*["'“\w}]|\[\s*["'\d]|")`;
const OPENING = `${LIST}|${KEY}`;
/** Around a value that has its lines to itself, unlike one in a table's cell. */
const ALONE_BEFORE = /(?:^|\n|```\w*)[ \t]*$/;
const ALONE_AFTER = /^[,;]? *(?:$|\n|```)/;
const MARGIN = 40;
const KEY_NAME = /[^\s"'“”{},:]{1,40}(?=["'”]? ?:)/g;
const KEYS_LENGTH = 1000;

/**
 * A bracket, a closing fence, or a string. A string ends only at a quote that
 * JSON could go on from, since chatbots leave inner quotes unescaped.
 */
const TOKEN = /[[\]{}"]|\n {0,3}```/g;
const STRING_END = /\\[^]|"(?= *(?:[,:\]}\n]|\/\/|$))|(?=\n {0,3}```)/g;

function stringEnd(text: string, from: number): number {
  STRING_END.lastIndex = from;
  for (let end; (end = STRING_END.exec(text));) {
    if (end[0][0] !== '\\') return STRING_END.lastIndex;
  }
  return text.length;
}

function spanFrom(text: string, start: number): JsonSpan {
  let open = 0;
  TOKEN.lastIndex = start;
  for (let token; (token = TOKEN.exec(text));) {
    const [mark] = token;
    if (mark === '"') TOKEN.lastIndex = stringEnd(text, TOKEN.lastIndex);
    else if (mark.length > 1) return { start, end: token.index, open };
    else open += '[{'.includes(mark) ? 1 : -1;
    if (open === 0) return { start, end: TOKEN.lastIndex, open };
  }
  return { start, end: text.length, open };
}

function hasCardKeys(text: string, { start, end }: JsonSpan): boolean {
  const first = text.slice(start, Math.min(end, start + KEYS_LENGTH));
  return isHeader([...new Set(first.match(KEY_NAME))]);
}

/** The JSON in a text. Given the prose too, jsonrepair would make items of it. */
export function* jsonSpans(text: string): Generator<JsonSpan> {
  const opening = new RegExp(OPENING, 'g');
  for (let match; (match = opening.exec(text));) {
    const span = spanFrom(text, match.index);
    const standsAlone =
      ALONE_BEFORE.test(text.substring(span.start - MARGIN, span.start)) &&
      ALONE_AFTER.test(text.slice(span.end, span.end + MARGIN));
    if (standsAlone || hasCardKeys(text, span)) yield span;
    opening.lastIndex = span.end;
  }
}

/** Where a JSON deck begins, or -1. A list may just quote a little JSON. */
export function jsonStart(text: string): number {
  for (const span of jsonSpans(text)) {
    const isMost = (span.end - span.start) * 3 > text.trim().length;
    if (span.start === 0 || isMost || hasCardKeys(text, span))
      return span.start;
  }
  return -1;
}

/** Repair is slow on long text, and no chatbot's reply is longer. */
const MAX_REPAIRED_LENGTH = 200_000;

const STRING = /"[^"\\\n]*(?:\\.[^"\\\n]*)*"/g;
/** An escape that JSON lacks, or LaTeX that only looks like one. */
const BARE_BACKSLASH =
  /\\(?:[^"'\\/bfnrtu_]|u(?![\da-fA-F]{4})|[bf][a-z]{2}|times|theta|text\w{0,2}\{|neq|nabla|right|rho\b)/;

/** Keeps `\frac` from being read as a form feed and "rac". */
function withBackslashesKept(json: string): string {
  if (!BARE_BACKSLASH.test(json)) return json;
  return json.replace(STRING, (string) =>
    BARE_BACKSLASH.test(string.replace(/\\\\/g, ''))
      ? string.replace(
          /(\\(?:["\\/]|u[\da-fA-F]{4}|n(?![a-z])))|\\/g,
          (_, escape?: string) => escape ?? '\\\\'
        )
      : string
  );
}

export function parseSpan(text: string, span: JsonSpan): unknown {
  const json = withBackslashesKept(text.slice(span.start, span.end));
  try {
    return JSON.parse(json);
  } catch {
    const refusal = new Refused(span.open > 0 ? 'cut-off' : 'damaged');
    if (json.length > MAX_REPAIRED_LENGTH) throw refusal;
    try {
      return JSON.parse(jsonrepair(json));
    } catch {
      throw refusal;
    }
  }
}
