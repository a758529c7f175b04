import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/use-announcement';
import { Box } from './box';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Box role="alert" tw="flex-row gap-1.5">
      <Box tw="pt-0.5">
        <Icon glyph={CircleAlert} size={16} color="wrong" />
      </Box>
      <Text variant="detail" color="wrong" tw="flex-1">
        {message}
      </Text>
    </Box>
  );
}
