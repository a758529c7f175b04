import { Box, Card, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useFormats } from '../../shell/locale';

interface StepCardProps {
  step: number;
  title: string;
  children: ReactNode;
}

export function StepCard({ step, title, children }: StepCardProps): ReactNode {
  const formats = useFormats();
  return (
    <Card>
      <Box tw="flex-row items-center gap-3">
        <Box tw="min-h-7 min-w-7 items-center justify-center rounded-full bg-indigo">
          <Text variant="caption" color="white">
            {formats.number(step)}
          </Text>
        </Box>
        <Text role="heading" aria-level={2} variant="strong" tw="flex-1">
          {title}
        </Text>
      </Box>
      {children}
    </Card>
  );
}
