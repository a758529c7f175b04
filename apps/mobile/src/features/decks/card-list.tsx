import { Box, useTheme } from '@earnstile/ui';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** A new filter or search must not scroll the list after a row that stayed. */
const STAY_PUT = { disabled: true };

const Gap = (): ReactNode => <Box tw="h-2.5" />;

/** A list of any length that fills a screen, drawing only the rows in view. */
export function CardList<Item>(props: FlashListProps<Item>): ReactNode {
  const { tw } = useTheme();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={tw('px-5 pb-3')}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}
