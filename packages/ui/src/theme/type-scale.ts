import { StyleSheet, type TextStyle } from 'react-native';
import { fontName, type Script, type Weight } from './fonts';
import { platformType } from './platform-type';

interface Face {
  size: number;
  line: number;
  weight: Weight;
  tracking?: number;
  capitals?: boolean;
  tabular?: boolean;
  /** Type that is large already grows less under the large-text setting. */
  maxScale?: number;
}

const FACES = {
  display: {
    size: 60,
    line: 66,
    weight: 'heavy',
    tracking: -2,
    tabular: true,
    maxScale: 1.1,
  },
  title: { size: 30, line: 36, weight: 'heavy', tracking: -0.8, maxScale: 1.3 },
  figure: {
    size: 24,
    line: 30,
    weight: 'heavy',
    tracking: -0.5,
    tabular: true,
    maxScale: 1.3,
  },
  heading: {
    size: 24,
    line: 30,
    weight: 'heavy',
    tracking: -0.5,
    maxScale: 1.5,
  },
  subheading: {
    size: 20,
    line: 28,
    weight: 'semibold',
    tracking: -0.3,
    maxScale: 1.7,
  },
  lead: {
    size: 18,
    line: 26,
    weight: 'semibold',
    tracking: -0.2,
    maxScale: 1.8,
  },
  strong: { size: 16, line: 22, weight: 'semibold' },
  body: { size: 16, line: 24, weight: 'regular' },
  label: { size: 14, line: 20, weight: 'semibold' },
  detail: { size: 14, line: 20, weight: 'regular' },
  caption: { size: 12, line: 16, weight: 'semibold', maxScale: 1.5 },
  overline: {
    size: 12,
    line: 16,
    weight: 'semibold',
    tracking: 0.9,
    capitals: true,
    maxScale: 1.5,
  },
  tab: { size: 12, line: 16, weight: 'semibold', tracking: -0.2, maxScale: 1 },
} satisfies Record<string, Face>;

export type TextVariant = keyof typeof FACES;

/** The least line height, in ems, at which nothing of a script is cut off. */
const LEAST_LEADING: Record<Script, number> = {
  cased: 1,
  uncased: 1.3,
  tall: 1.5,
  arabic: 1.6,
};

export function maxScaleOf(variant: TextVariant): number {
  const face: Face = FACES[variant];
  return face.maxScale ?? 2;
}

function styleOf(variant: TextVariant, script: Script): TextStyle {
  const face: Face = FACES[variant];
  const leading =
    face.tabular && script !== 'arabic' ? 1 : LEAST_LEADING[script];
  return {
    ...platformType(
      {
        fontFamily: fontName(script, face.weight),
        fontSize: face.size,
        lineHeight: Math.max(face.line, Math.round(face.size * leading)),
      },
      { bold: face.weight !== 'regular', maxScale: maxScaleOf(variant) }
    ),
    ...(face.tabular && { fontVariant: ['tabular-nums'] }),
    ...(script === 'cased' && {
      letterSpacing: face.tracking,
      textTransform: face.capitals ? 'uppercase' : 'none',
    }),
  };
}

const styles: Record<string, TextStyle> = {};

export function typeStyle(variant: TextVariant, script: Script): TextStyle {
  return (styles[`${variant} ${script}`] ??= StyleSheet.create({
    style: styleOf(variant, script),
  }).style);
}
