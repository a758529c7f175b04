import { Box, IconTile, Text, type Glyph } from '@earnstile/ui';
import type { ReactNode } from 'react';

interface HeadlineProps {
  icon: Glyph;
  title: string;
}

export function Headline({ icon, title }: HeadlineProps): ReactNode {
  return (
    <Box tw="items-center gap-3 py-2">
      <IconTile icon={icon} tone="indigo" size="lg" />
      <Text role="heading" aria-level={2} variant="heading" tw="text-center">
        {title}
      </Text>
    </Box>
  );
}
