import { createContext, use, useMemo, type ReactNode } from 'react';
import { palettes, type Palette, type Scheme } from '../tokens';
import type { Script } from './fonts';
import { twFor, type Tw } from './tailwind';

/** The few words that the components say themselves. */
interface UiWords {
  close: string;
  cancel: string;
  loading: string;
  less: (what: string) => string;
  more: (what: string) => string;
}

export interface UiLocale {
  script: Script;
  rtl: boolean;
  words: UiWords;
}

interface Theme {
  scheme: Scheme;
  colors: Palette;
  tw: Tw;
  locale: UiLocale;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('A ThemeProvider must be above this component.');
  return theme;
}

interface ThemeProviderProps {
  scheme: Scheme;
  locale: UiLocale;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  locale,
  children,
}: ThemeProviderProps): ReactNode {
  const theme = useMemo(
    () => ({ scheme, locale, colors: palettes[scheme], tw: twFor(scheme) }),
    [scheme, locale]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
