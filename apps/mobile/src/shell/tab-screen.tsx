import { Box, Screen, Text, type ScreenProps } from '@earnstile/ui';
import type { ReactNode } from 'react';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'aboveTabs'> {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** A tab's own screen, under a large title. */
export function TabScreen({
  title,
  overline,
  actions,
  ...props
}: TabScreenProps): ReactNode {
  const header = (
    <Box tw="min-h-20 flex-row flex-wrap items-center justify-between gap-x-3 px-5 pb-2 pt-4">
      <Box tw="shrink">
        {!!overline && (
          <Text variant="overline" color="muted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Box>
      <Box tw="flex-row items-center gap-2">{actions}</Box>
    </Box>
  );
  return <Screen aboveTabs header={header} {...props} />;
}
