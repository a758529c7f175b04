import type { ColorName } from '../tokens';

/** A fill, and the ink that can be read on it. */
export const TONES = {
  quiet: { fill: 'quiet', ink: 'ink' },
  accent: { fill: 'accent-soft', ink: 'accent-ink' },
  solid: { fill: 'accent', ink: 'navy' },
  indigo: { fill: 'indigo', ink: 'white' },
  gold: { fill: 'gold', ink: 'navy' },
  right: { fill: 'right-soft', ink: 'right' },
  wrong: { fill: 'wrong-soft', ink: 'wrong' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;
