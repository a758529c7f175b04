import type { ReactNode } from 'react';
import { Box } from './box';
import { Press } from './press';
import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Box tw="gap-2.5 pt-1">
      <Box tw="flex-row items-center justify-between gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          color="muted"
          tw="shrink"
        >
          {title}
        </Text>
        {action && (
          <Press
            tw="-my-3.5 min-h-11 min-w-11 shrink justify-center"
            onPress={action.onPress}
          >
            <Text variant="label" color="accent-ink" tw="text-end">
              {action.label}
            </Text>
          </Press>
        )}
      </Box>
      {children}
    </Box>
  );
}
