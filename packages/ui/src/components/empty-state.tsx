import type { ReactNode } from 'react';
import { Box } from './box';
import { Button } from './button';
import type { Glyph } from './icon';
import { IconTile } from './icon-tile';
import type { Action } from './section';
import { Text } from './text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Box tw="grow items-center justify-center gap-4 px-2 py-6">
      <IconTile icon={icon} tone={tone} size="lg" />
      <Box tw="w-full max-w-80 gap-1">
        <Text role="heading" aria-level={2} variant="lead" tw="text-center">
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" color="muted" tw="text-center">
            {message}
          </Text>
        )}
      </Box>
      {action && <Button size="sm" tw="max-w-full px-6" {...action} />}
    </Box>
  );
}
