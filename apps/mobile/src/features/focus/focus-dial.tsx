import { Text, useIsShortWindow } from '@earnstile/ui';
import { Ring } from '@earnstile/ui/ring';
import type { ComponentProps, ReactNode } from 'react';

const FULL_SIZE = 272;
const COMPACT_SIZE = 176;
const THICKNESS = 10;

interface FocusDialProps extends Pick<
  ComponentProps<typeof Ring>,
  'share' | 'from' | 'duration' | 'color'
> {
  figure: string;
  caption: string;
  /** Uses `COMPACT_SIZE` in a short window, to keep the content below in view. */
  shrinkable?: boolean;
}

export function FocusDial({
  figure,
  caption,
  shrinkable,
  ...ring
}: FocusDialProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const compact = shrinkable && isShortWindow;
  return (
    <Ring
      size={compact ? COMPACT_SIZE : FULL_SIZE}
      thickness={THICKNESS}
      {...ring}
    >
      <Text variant={compact ? 'figure' : 'display'}>{figure}</Text>
      <Text
        variant={compact ? 'caption' : 'detail'}
        color="muted"
        tw="px-8 text-center"
      >
        {caption}
      </Text>
    </Ring>
  );
}
