import { Box, Icon, Press, Text, textScale } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const SHORTCUTS = [
  { words: 'common.study', icon: GraduationCap, href: '/study' },
  { words: 'home.focus', icon: Timer, href: '/focus' },
  { words: 'common.tabs.decks', icon: Layers, href: '/decks' },
  { words: 'common.tabs.locks', icon: Lock, href: '/locks' },
] as const;

/** With more letters than this in all, four do not fit across a small phone. */
const MOST_LETTERS_IN_A_ROW = 25;

const shortcut = cva(
  'shrink grow items-center justify-center rounded-lg border px-1.5 py-2',
  {
    variants: {
      main: { true: 'border-ink bg-ink', false: 'border-line bg-card' },
      across: {
        4: 'min-h-19 min-w-14 gap-1',
        2: 'min-h-14 min-w-[40%] flex-row gap-2',
      },
    },
  }
);

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const letters = SHORTCUTS.map(({ words }) => t(words)).join('').length;
  const across = letters * textScale() > MOST_LETTERS_IN_A_ROW ? 2 : 4;
  return (
    <Box tw="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ words, icon, href }, index) => {
        const main = index === 0;
        const ink = main ? 'page' : 'ink';
        return (
          <Press
            key={href}
            tw={shortcut({ main, across })}
            onPress={() => router.navigate(href)}
          >
            <Icon glyph={icon} size={22} color={ink} />
            <Text variant="label" color={ink} tw="shrink text-center">
              {t(words)}
            </Text>
          </Press>
        );
      })}
    </Box>
  );
}
