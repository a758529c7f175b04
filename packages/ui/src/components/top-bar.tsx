import type { ReactNode } from 'react';
import { Box } from './box';
import { Text } from './text';

interface TopBarProps {
  title?: string;
  start?: ReactNode;
  end?: ReactNode;
}

/** A centred title between up to two controls. */
export function TopBar({ title, start, end }: TopBarProps): ReactNode {
  return (
    <Box tw="min-h-14 flex-row items-center gap-2 px-2">
      <Box tw="min-w-11 flex-1 flex-row items-center">{start}</Box>
      {!!title && (
        <Text
          role="heading"
          variant="strong"
          numberOfLines={2}
          tw="shrink text-center"
        >
          {title}
        </Text>
      )}
      <Box tw="min-w-11 flex-1 flex-row items-center justify-end">{end}</Box>
    </Box>
  );
}
