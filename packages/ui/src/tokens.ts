/** Colours that are the same in both themes. */
export const brand = {
  navy: '#020035',
  royal: '#02066F',
  indigo: '#2000B1',
  white: '#FFFFFF',
  /** A fill: what stands on it is navy. */
  accent: '#ED4B00',
  'accent-light': '#FF7A33',
  /** Means a clean round and nothing else. What stands on it is navy. */
  gold: '#FBBF24',
  'gold-light': '#FDE08A',
  paper: '#D6D5EE',
  'paper-light': '#F2F3F4',
  scrim: '#020035B3',
  transparent: 'transparent',
} as const;

const light = {
  ...brand,
  page: '#F2F3F4',
  ink: '#020035',
  card: '#FFFFFF',
  quiet: '#EBEAED',
  muted: '#52517A',
  line: '#DEDDE3',
  /** The edge of a control, which must stand out more than a line. */
  edge: '#8584A3',
  'accent-ink': '#B83A00',
  'accent-soft': '#FDEDE5',
  right: '#12703A',
  'right-soft': '#E3F4EA',
  wrong: '#C01F1F',
  'wrong-soft': '#FCEBEB',
  progress: '#2000B1',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...brand,
  page: '#020035',
  ink: '#F2F3F4',
  card: '#0D0C4D',
  quiet: '#02066F',
  muted: '#B4B4D6',
  line: '#26267A',
  edge: '#6666B3',
  'accent-ink': '#FF8A52',
  'accent-soft': '#351445',
  right: '#4ADE80',
  'right-soft': '#0C2F47',
  wrong: '#FF8585',
  'wrong-soft': '#35134D',
  progress: '#A99BFF',
};

export type Scheme = 'light' | 'dark';
export const palettes: Record<Scheme, Palette> = { light, dark };

/** From the first colour, through the perforation's, to the last. */
export const ticketGradients = {
  accent: [brand['accent-light'], '#F4580D', brand.accent],
  gold: [brand['gold-light'], '#FCCA46', brand.gold],
  paper: [brand['paper-light'], '#DFDFF0', brand.paper],
} as const;

export const radii = {
  none: 0,
  sm: 6,
  md: 12,
  lg: 16,
  xl: 24,
  full: 9999,
} as const;

/** Milliseconds. */
export const motion = { quick: 150, base: 220, slow: 300 } as const;

/** Content is no wider than this on a tablet. */
export const CONTENT_WIDTH = 600;
