import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';

interface LegendKey {
  /** The classes that colour its dot. */
  dot: string;
  label: string;
  value?: string;
}

export function Legend({ keys }: { keys: readonly LegendKey[] }): ReactNode {
  return (
    <Box tw="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map(({ dot, label, value }) => (
        <Box key={label} tw="max-w-full flex-row items-center gap-1.5">
          <Box tw={`h-2.5 w-2.5 rounded-full ${dot}`} />
          <Text variant="detail" color="muted" tw="shrink">
            {label} {!!value && <Text variant="label">{value}</Text>}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
