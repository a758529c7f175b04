import { Spotlight, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';

interface HeadlineProps {
  deckTitle: string;
  title: string;
  detail?: string;
}

export function Headline({
  deckTitle,
  title,
  detail,
}: HeadlineProps): ReactNode {
  return (
    <Spotlight tw="w-full gap-1.5">
      <Text
        variant="overline"
        color="accent-ink"
        numberOfLines={2}
        tw="text-center"
      >
        {deckTitle}
      </Text>
      <Text role="heading" variant="title" tw="text-center">
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" color="muted" tw="text-center">
          {detail}
        </Text>
      )}
    </Spotlight>
  );
}
