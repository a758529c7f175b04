import { Box, Text } from '@earnstile/ui';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

interface StepTitleProps {
  title: string;
  detail: string;
}

export function StepTitle({ title, detail }: StepTitleProps): ReactNode {
  // All steps share one route, so no navigation event announces `title`.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Box tw="gap-2 pb-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{detail}</Text>
    </Box>
  );
}
