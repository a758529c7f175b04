import type { TextStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;
let scale: number | undefined;

export function textScale(): number {
  return (scale ??=
    parseFloat(getComputedStyle(document.documentElement).fontSize) /
    USUAL_ROOT_SIZE);
}

/** Follows the browser's text size, and names a font for other scripts. */
export function platformType(
  style: { fontFamily: string; fontSize: number; lineHeight: number },
  { bold, maxScale }: { bold: boolean; maxScale: number }
): TextStyle & { fontSynthesis: string } {
  const by = Math.min(textScale(), maxScale);
  return {
    fontFamily: `${style.fontFamily}, system-ui, sans-serif`,
    // Our own files are bold already; only the system's font needs the weight.
    fontWeight: bold ? '700' : '400',
    fontSynthesis: 'none',
    fontSize: style.fontSize * by,
    lineHeight: style.lineHeight * by,
  };
}
