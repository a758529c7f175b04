import type {
  CardEntry,
  CardLabels,
  FocusCountdown,
  StreakEntry,
  WalletEntry,
  WidgetAnswer,
} from '@earnstile/core';
import type { Palette, Scheme } from '@earnstile/ui/tokens';

// A function marked 'widget' is compiled to a string and evaluated in the
// widget extension. It can use its props and @expo/ui, but no other import or
// module constant. Before the first publish, its props are empty.

type Palettes = Record<Scheme, Palette>;

export interface FigureLayoutProps {
  entry?: WalletEntry | StreakEntry;
  palettes?: Palettes;
}

export interface CardLayoutProps {
  entry?: CardEntry;
  labels?: CardLabels;
  palettes?: Palettes;
  largePromptLength?: number;
  /** This timeline entry's part of the inbox. A button press appends to it. */
  answers?: WidgetAnswer[];
}

export interface FocusLayoutProps {
  focus: FocusCountdown;
  colors: Palette;
}
