import { PixelRatio, type TextStyle } from 'react-native';

/** How much larger than usual the learner wants text. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** The phone scales text itself, and finds fonts for other scripts. */
export function platformType(
  style: { fontFamily: string; fontSize: number; lineHeight: number },
  _options: { bold: boolean; maxScale: number }
): TextStyle {
  return style;
}
