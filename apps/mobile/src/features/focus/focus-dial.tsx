import { Ring, Text } from '@earnstile/ui';
import type { ComponentProps, ReactNode } from 'react';

const SIZE = 272;
const THICKNESS = 10;

interface FocusDialProps extends Pick<
  ComponentProps<typeof Ring>,
  'share' | 'from' | 'duration' | 'color'
> {
  figure: string;
  caption: string;
}

export function FocusDial({
  figure,
  caption,
  ...ring
}: FocusDialProps): ReactNode {
  return (
    <Ring size={SIZE} thickness={THICKNESS} {...ring}>
      <Text variant="display">{figure}</Text>
      <Text variant="detail" color="muted" tw="px-10 text-center">
        {caption}
      </Text>
    </Ring>
  );
}
