import { Appear, Box, Card, Logo, Text, tile } from '@earnstile/ui';
import type { ReactNode } from 'react';

interface NoticePreviewProps {
  text: string;
  delay?: number;
}

/** An illustration of a system notification with `text`. */
export function NoticePreview({ text, delay }: NoticePreviewProps): ReactNode {
  return (
    <Appear delay={delay}>
      <Card padded={false} tw="flex-row items-center gap-3 p-3">
        <Box tw={tile({ size: 'sm', className: 'bg-navy' })}>
          <Logo size={28} />
        </Box>
        <Text variant="label" tw="flex-1">
          {text}
        </Text>
      </Card>
    </Appear>
  );
}
