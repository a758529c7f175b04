import { Parser, type Handler } from 'htmlparser2';
import { checkTagCount } from './tag-limit';

/** One side of an Anki card, without its markup. */
export interface Side {
  text: string;
  /** The `src` of each picture. */
  pictures: readonly string[];
  hasSound: boolean;
}

const UNSEEN = new Set([
  'script',
  'style',
  'head',
  'title',
  'rp',
  'svg',
  'button',
]);
const BLOCKS = new Set(
  'div p li ul ol dl dt dd tr table hr pre blockquote section details summary h1 h2 h3 h4 h5 h6'.split(
    ' '
  )
);
const HIDING_STYLE = /display\s*:\s*none/i;
const SOUND = /\[sound:[^[\]]*\]/g;
const ANKI_TAG = /\[\/?(?:anki:tts[^[\]]*|latex|\$\$?)\]/g;
const NEEDS_WORK = /[<&[\n\t\r\u00A0]| {2}/;
const ODD_SPACING = /[ \t\r\n\u00A0]{2,}|[\t\r\n\u00A0]/g;
const NO_PICTURES: readonly string[] = [];

const ON_THE_LINE = '0123456789+-−=()n';
const SHIFTED = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ', mark: '^' },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ', mark: '_' },
};

/** 10<sup>2</sup> must not become 102. */
function shift(text: string, tag: keyof typeof SHIFTED): string {
  const { characters, mark } = SHIFTED[tag];
  const shifted = [...text].map(
    (each) => characters[ON_THE_LINE.indexOf(each)]
  );
  if (shifted.every(Boolean)) return shifted.join('');
  if (/^(?:st|nd|rd|th|er?|\[.*|\s*)$/.test(text)) return text;
  return text.length > 1 ? `${mark}(${text})` : mark + text;
}

let text = '';
let pictures: string[] = [];
let hasPlayer = false;
/** For each open element, where its text begins and whether it is seen. */
let open: { start: number; isHidden: boolean; isPre: boolean }[] = [];
/** Spacing that is written only if more text follows. */
let pending = '';

function write(words: string): void {
  text += text ? pending + words : words;
  pending = '';
}

function breakLine(): void {
  if (pending[0] !== '\n') pending = '\n';
}

const handler: Partial<Handler> = {
  onopentag(name, { style, src, hidden }) {
    const parent = open.at(-1);
    const isHidden =
      parent?.isHidden ||
      UNSEEN.has(name) ||
      hidden !== undefined ||
      (style !== undefined && HIDING_STYLE.test(style));
    const isPre = parent?.isPre || name === 'pre';
    const start = text ? text.length + pending.length : 0;
    open.push({ start, isHidden, isPre });
    if (isHidden) return;

    if (name === 'br') pending = pending[0] === '\n' ? '\n\n' : '\n';
    else if (name === 'img' && src) pictures.push(src);
    else if (name === 'audio' || name === 'video') hasPlayer = true;
    else if (name === 'td' || name === 'th') {
      if (pending[0] !== '\n') pending = ' | ';
    } else if (BLOCKS.has(name)) breakLine();
  },
  ontext(raw) {
    const parent = open.at(-1);
    if (parent?.isHidden) return;
    if (parent?.isPre) return write(raw);
    const spaced = raw.replace(ODD_SPACING, ' ');
    const words = spaced.trim();
    if (spaced[0] === ' ') pending ||= ' ';
    if (words) write(words);
    if (spaced.endsWith(' ')) pending ||= ' ';
  },
  onclosetag(name) {
    const element = open.pop();
    if (!element || element.isHidden) return;
    if (BLOCKS.has(name)) breakLine();
    else if (name === 'sup' || name === 'sub' || name === 'rt') {
      const inner = text.slice(element.start);
      text = text.slice(0, element.start);
      text += name === 'rt' ? inner && `(${inner})` : shift(inner, name);
    }
  },
};

/**
 * Shared by all fields, because constructing a parser costs more than parsing
 * one. `detachStrings` would copy each text node out of a field that is kept.
 */
const parser = new Parser(handler, { detachStrings: false });

function resetParserState(): void {
  text = '';
  pictures = [];
  hasPlayer = false;
  open = [];
  pending = '';
}

export function readSide(html: string): Side {
  if (!NEEDS_WORK.test(html)) {
    return { text: html.trim(), pictures: NO_PICTURES, hasSound: false };
  }
  checkTagCount(html, '<');
  const silent = html.includes('[') ? html.replace(SOUND, '') : html;
  resetParserState();
  parser.parseComplete(
    html.includes('[') ? silent.replace(ANKI_TAG, '') : html
  );
  return {
    text: text.trim(),
    pictures,
    hasSound: hasPlayer || silent.length < html.length,
  };
}
