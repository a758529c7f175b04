import { Box, IconTile, Text, type Glyph } from '@earnstile/ui';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

/** Below this window height the icon would push the content out of view. */
const ICON_MIN_WINDOW_HEIGHT = 720;

interface StepTitleProps {
  title: string;
  detail: string;
  icon?: Glyph;
}

export function StepTitle({ title, detail, icon }: StepTitleProps): ReactNode {
  const { height } = useWindowDimensions();

  // All steps share one route, so no navigation event announces `title`.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      {icon && height >= ICON_MIN_WINDOW_HEIGHT && (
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
