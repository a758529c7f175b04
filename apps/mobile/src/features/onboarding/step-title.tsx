import {
  Box,
  IconTile,
  Text,
  useAnnouncement,
  useIsShortWindow,
  type Glyph,
} from '@earnstile/ui';
import type { ReactNode } from 'react';

interface StepTitleProps {
  title: string;
  detail: string;
  icon?: Glyph;
}

export function StepTitle({ title, detail, icon }: StepTitleProps): ReactNode {
  const isShortWindow = useIsShortWindow();

  // All steps share one route, so no navigation event announces `title`.
  useAnnouncement(title);

  return (
    <>
      {icon && !isShortWindow && (
        <IconTile icon={icon} tone="solid" size="lg" />
      )}
      <Box tw="gap-2 pb-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{detail}</Text>
      </Box>
    </>
  );
}
