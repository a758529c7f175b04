/** Where a cut does least harm: a paragraph, a sentence, a line, a word. */
const BREAKS = [/\n\s*\n/g, /[.!?؟।]\s|[。！？]/g, /\n/g, /\s/g];

/** How far back from an even cut a better one is looked for, as a share. */
const LEEWAY = 0.25;

const SECOND_HALF_OF_CHARACTER = /[\uDC00-\uDFFF]/;

function cutBefore(text: string, even: number, leeway: number): number {
  const start = even - leeway;
  for (const pattern of BREAKS) {
    const last = [...text.slice(start, even).matchAll(pattern)].at(-1);
    if (last) return start + last.index + last[0].length;
  }
  return SECOND_HALF_OF_CHARACTER.test(text.charAt(even)) ? even - 1 : even;
}

/** All of a text, in pieces of like length that average `length` or less. */
export function splitText(text: string, length: number): string[] {
  const count = Math.ceil(text.length / length);
  const size = Math.ceil(text.length / count);
  const starts = Array.from({ length: count }, (_, index) =>
    index === 0 ? 0 : cutBefore(text, index * size, Math.floor(size * LEEWAY))
  );
  return starts
    .map((start, index) => text.slice(start, starts[index + 1]).trim())
    .filter(Boolean);
}
