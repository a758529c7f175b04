import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme';
import { Box } from './box';

export function Loading(): ReactNode {
  const { colors, locale } = useTheme();
  return (
    <Box tw="grow items-center justify-center p-8">
      <ActivityIndicator
        aria-label={locale.words.loading}
        color={colors.muted}
      />
    </Box>
  );
}
