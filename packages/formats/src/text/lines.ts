export function countLineBreaks(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    count += 1;
  }
  return count;
}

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
