import { FREE_LIMITS, freeRoomIn, limitOnSaving } from '@earnstile/core';
import { Box, Icon, Press, Text, type Action } from '@earnstile/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import type { Saving } from './use-saving';

const NOTE =
  'min-h-11 flex-row items-center gap-2 rounded-md bg-accent-soft px-4 py-2';

interface FreeOfferProps {
  count: number;
  saving: Saving;
  onKeepSome: () => void;
}

/** The free limit that saving would meet, and the way to stay within it. */
export function FreeOffer({
  count,
  saving,
  onKeepSome,
}: FreeOfferProps): ReactNode {
  const { t } = useTranslation();
  const limit = useApp((state) => limitOnSaving(state, saving.into, count));
  const roomy = useApp(({ decks }) =>
    decks.find((deck) => freeRoomIn(deck) > 0)
  );
  if (!limit) return null;

  const room = freeRoomIn(saving.into);
  let way: Action | undefined;
  if (limit === 'cards' && room > 0) {
    way = {
      label: t('create.check.keep', { count: room }),
      onPress: onKeepSome,
    };
  } else if (limit === 'decks' && roomy) {
    way = {
      label: t('create.addTo', { title: roomy.title }),
      onPress: () => saving.aimAt(roomy),
    };
  }

  const words = (
    <Box tw="flex-1">
      <Text variant="detail">
        {limit === 'decks'
          ? t('create.check.deckLimit')
          : t('create.check.cardLimit', { number: FREE_LIMITS.cards })}
      </Text>
      {way && (
        <Text variant="label" color="accent-ink" numberOfLines={2}>
          {way.label}
        </Text>
      )}
    </Box>
  );
  return way ? (
    <Press tw={NOTE} onPress={way.onPress}>
      {words}
      <Icon directional glyph={ChevronRight} size={18} color="accent-ink" />
    </Press>
  ) : (
    <Box tw={NOTE}>{words}</Box>
  );
}
