import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../theme/theme';
import { Box, type BoxProps } from './box';

/** Lays its children out in the interface's direction, with no restart. */
export function Direction(props: Omit<BoxProps, 'style'>): ReactNode {
  const direction = useTheme().locale.rtl ? 'rtl' : 'ltr';
  const directed: BoxProps & { dir?: string } =
    Platform.OS === 'web' ? { dir: direction } : { style: { direction } };
  return <Box {...directed} {...props} />;
}
