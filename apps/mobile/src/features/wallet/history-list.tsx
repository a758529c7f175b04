import { Box, EmptyState, Loading, useTheme } from '@earnstile/ui';
import { FlashList } from '@shopify/flash-list';
import Tickets from 'lucide-react-native/icons/tickets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStudy } from '../round/open-study';

interface HistoryListProps<Item> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  header: ReactElement;
  emptyTitle: string;
  renderItem: (item: Item) => ReactNode;
  onMore: () => void;
}

/** A history that loads older items as it is scrolled, and starts with a round. */
export function HistoryList<Item>({
  items,
  header,
  emptyTitle,
  renderItem,
  onMore,
}: HistoryListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <FlashList
      data={items}
      tabIndex={0}
      contentContainerStyle={tw('px-5 pb-5 pt-2')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        items ? (
          <EmptyState
            icon={Tickets}
            title={emptyTitle}
            message={t('wallet.howToEarn')}
            action={{ label: t('common.study'), onPress: openStudy }}
          />
        ) : (
          <Loading />
        )
      }
      renderItem={({ item }) => <Box tw="pt-3">{renderItem(item)}</Box>}
      onEndReached={onMore}
    />
  );
}
