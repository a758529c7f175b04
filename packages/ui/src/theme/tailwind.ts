import {
  Platform,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { create, plugin } from 'twrnc';
import { CONTENT_WIDTH, palettes, radii, type Scheme } from '../tokens';

/** Turns Tailwind classes into a style. The same classes give the same object. */
export type Tw = (classes: string) => ViewStyle & TextStyle;

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 14];
const LOGICAL = {
  ms: 'marginStart',
  me: 'marginEnd',
  ps: 'paddingStart',
  pe: 'paddingEnd',
  start: 'start',
  end: 'end',
};

/** What twrnc lacks: chiefly the classes that mirror right to left. */
const additions = plugin(({ addUtilities }) => {
  // React Native mirrors `left` by itself; the web needs it spelled `start`.
  const web = Platform.OS === 'web';
  addUtilities({
    ...Object.fromEntries(
      Object.entries(LOGICAL).flatMap(([name, property]) =>
        STEPS.flatMap((step) => [
          [`${name}-${step}`, { [property]: step * 4 }],
          [`-${name}-${step}`, { [property]: step * -4 }],
        ])
      )
    ),
    'text-start': { textAlign: web ? 'start' : 'left' },
    'text-end': { textAlign: web ? 'end' : 'right' },
    'pointer-events-none': { pointerEvents: 'none' },
    'pointer-events-box-none': { pointerEvents: 'box-none' },
    'pointer-events-box-only': { pointerEvents: 'box-only' },
    column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  });
});

/** Adds `color-<token>`, because twrnc parses `text-right` as an alignment. */
function createTextColorPlugin(scheme: Scheme): ReturnType<typeof plugin> {
  const utilities = Object.entries(palettes[scheme]).map(([token, color]) => [
    `color-${token}`,
    { color },
  ]);
  return plugin(({ addUtilities }) => {
    addUtilities(Object.fromEntries(utilities));
  });
}

function createTw(scheme: Scheme): Tw {
  const tailwind = create({
    theme: {
      colors: palettes[scheme],
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, size]) => [name, `${size}px`])
      ),
    },
    plugins: [additions, createTextColorPlugin(scheme)],
  });
  const styles = new Map<string, ReturnType<Tw>>();
  return (classes) => {
    let style = styles.get(classes);
    if (!style) {
      style = StyleSheet.create({ style: tailwind.style(classes) }).style;
      styles.set(classes, style);
    }
    return style;
  };
}

const instances: Partial<Record<Scheme, Tw>> = {};

export function twFor(scheme: Scheme): Tw {
  return (instances[scheme] ??= createTw(scheme));
}
