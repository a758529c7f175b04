/** A semicolon, or a spaced slash that is not between digits. */
const EITHER = /[;；؛]|(?<!\d)\s[/／]\s|\s[/／]\s(?!\d)/;
const BRACKETS = /([(（[][^()（）[\]]*[)）\]])/;

/** Bracketed words standing apart: `(to) run`, but not `f(x)` or `(a + b)`. */
const OPTIONAL_WORDS =
  /((?<![\w)\]])[(（[][^()（）[\]\d+*=<>^×÷−]+[)）\]](?![\w([²³^]))/;

/** Beyond this many, bracketed words are all kept or all left out. */
const MOST_COMBINED = 4;

/** `to go; to leave` and `car / automobile` each hold two answers. */
export function alternativesOf(answer: string): string[] {
  const parts = [''];
  answer.split(BRACKETS).forEach((piece, index) => {
    const [first = '', ...rest] = index % 2 ? [piece] : piece.split(EITHER);
    parts.push(`${parts.pop()}${first}`, ...rest);
  });
  return parts.map((part) => part.trim()).filter(Boolean);
}

/** An answer as written, without its brackets, and without what is in them. */
function withOptionalWords(answer: string): string[] {
  const pieces = answer
    .split(OPTIONAL_WORDS)
    .map((piece, index) =>
      index % 2 && !piece.includes(' - ')
        ? [piece, piece.slice(1, -1), '']
        : [piece]
    );
  if (pieces.length > 2 * MOST_COMBINED + 1) {
    return [0, 1, 2].map((way) =>
      pieces.map((ways) => ways[way] ?? ways[0]).join('')
    );
  }
  return pieces.reduce(
    (forms, ways) => forms.flatMap((form) => ways.map((way) => form + way)),
    ['']
  );
}

/** Every way of typing an answer that is right, the whole of it first. */
export function acceptedForms(answer: string): string[] {
  const forms = [answer, ...alternativesOf(answer)].flatMap(withOptionalWords);
  return [...new Set(forms.map((form) => form.trim()))].filter(Boolean);
}
