import { jsonrepair } from 'jsonrepair';
import { Refused } from '../outcome';

/** A stretch of text that is one JSON value, or the start of one. */
export interface JsonSpan {
  start: number;
  end: number;
  /** How many brackets are left open where it ends. */
  open: number;
}

const KEY = String.raw`\{\s*(?:"[^"\n]*"|['“][^'”\n]{0,80}['”]|\w{1,40}) ?:(?!:)`;
const LIST = String.raw`\[\s*(?:\/\/.*\s*)?(?:\{\s*["'“\w}]|\[\s*["'\d]|")`;
/** At the start of a line, or after a fence or the colon of an introduction. */
const OPENING = String.raw`(^[ \t]{0,40}|: |\`\`\`\w{0,5} ?)(?:${LIST}|${KEY})`;
/** What may follow a value on its line. After a table's cell comes more. */
const CLOSING = /^[,;.]? *(?:$|\n|```)|^\.? [A-Z]/;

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

/** The JSON in a text. Given the prose too, jsonrepair would make items of it. */
export function* jsonSpans(text: string): Generator<JsonSpan, undefined> {
  if (!text.includes('{') && !text.includes('[')) return;
  const opening = new RegExp(OPENING, 'gm');
  for (let match; (match = opening.exec(text));) {
    const span = spanFrom(text, match.index + (match[1]?.length ?? 0));
    if (CLOSING.test(text.slice(span.end, span.end + 20))) yield span;
    opening.lastIndex = span.end;
  }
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
