import { Box, useTheme } from '@earnstile/ui';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** Anchoring would change the scroll offset whenever a filter changes `data`. */
const NO_SCROLL_ANCHORING = { disabled: true };

const Gap = (): ReactNode => <Box tw="h-2.5" />;

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A full-screen virtualised list. */
export function CardList<Item>(props: CardListProps<Item>): ReactNode {
  const { tw } = useTheme();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={tw('px-5 pb-3')}
      ItemSeparatorComponent={Gap}
      {...props}
    />
  );
}
