function count(mark: string, text: string): number {
  let found = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) {
    found += 1;
  }
  return found;
}

export const countLineBreaks = (text: string): number => count('\n', text);

export const endsInQuotes = (text: string): boolean =>
  count('"', text) % 2 === 1;

export function lineStart(text: string, at: number): number {
  return at <= 0 ? 0 : text.lastIndexOf('\n', at - 1) + 1;
}

export function lineEnd(text: string, at: number): number {
  const end = text.indexOf('\n', at);
  return end < 0 ? text.length : end;
}

export const FENCE = /^ {0,3}(?:```|~~~)/;

const BOLD = /(^|\W)\*\*(?=\S)([^*\n]+)\*\*(?!\w)/g;

/** Without the bold and code marks that chatbots add. */
export function withoutMarkdown(text: string): string {
  return text.replace(BOLD, '$1$2').replace(/^`([^`]+)`$/, '$1');
}
