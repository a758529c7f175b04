const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u2060\u2066-\u2069\uFEFF]/g;
const SINGLE_QUOTES = /[‘’‚‛ʼ´]/g;
const DOUBLE_QUOTES = /[“”„‟]/g;

/** Compatibility folding would turn 10² into 102 and 1½ into 11/2. */
const OUTSIDE_RAISED_DIGITS = /[^²³¹\u2070-\u207F]+/g;
const DIGIT_BEFORE_FRACTION = /(\d)([¼-¾⅐-⅞])/g;

/** A leading full stop counts (.5, .NET), and so does the one in 5!. */
const OPENING = /^(?:[¿¡\s]|\.{3})+/;
const CLOSING = /[.!?,;:。、؟،؛۔।॥\s]/;

function trimSentence(text: string): string {
  let end = text.length;
  while (end > 0 && CLOSING.test(text.charAt(end - 1))) end -= 1;
  if (/^\d+$/.test(text.slice(0, end)) && text.charAt(end) === '!') end += 1;
  return text.slice(0, end).replace(OPENING, '');
}

/** Text with every difference that marking ignores taken out. */
export function foldText(text: string): string {
  const plain = text
    .replace(INVISIBLE, '')
    // Before NFKC, which decomposes ´ into a space and an accent.
    .replace(SINGLE_QUOTES, "'")
    .replace(DIGIT_BEFORE_FRACTION, '$1 $2')
    .replace(OUTSIDE_RAISED_DIGITS, (run) => run.normalize('NFKC'))
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(DOUBLE_QUOTES, '"')
    .replace(/[−‐–]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
  return trimSentence(plain) || plain;
}
