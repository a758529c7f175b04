import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/use-announcement';
import { Box } from './box';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import type { Action } from './section';
import { Text } from './text';
import { TONES } from './tones';

interface BannerProps {
  title?: string;
  message: string;
  /** A `wrong` banner is announced as soon as it shows. */
  tone?: 'quiet' | 'accent' | 'wrong' | 'right';
  icon?: Glyph;
  action?: Action;
}

export function Banner({
  title,
  message,
  tone = 'quiet',
  icon,
  action,
}: BannerProps): ReactNode {
  const { fill, ink } = TONES[tone];
  const isAlert = tone === 'wrong';
  useAnnouncement(isAlert && message);
  return (
    <Box
      role={isAlert ? 'alert' : undefined}
      tw={`flex-row gap-3 rounded-lg border border-line p-4 bg-${fill}`}
    >
      <Icon glyph={icon ?? (isAlert ? TriangleAlert : Info)} color={ink} />
      <Box tw="flex-1 items-start gap-1">
        {!!title && <Text variant="strong">{title}</Text>}
        <Text variant="detail" color={title ? 'muted' : 'ink'}>
          {message}
        </Text>
        {action && (
          <Button
            size="sm"
            variant="outline"
            tw="mt-2 max-w-full bg-card"
            {...action}
          />
        )}
      </Box>
    </Box>
  );
}
