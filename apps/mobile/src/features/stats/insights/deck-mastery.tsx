import type { Deck, DeckProgress } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../shell/locale';
import { Legend } from '../chart/legend';

interface DeckMasteryProps {
  deck: Deck;
  progress: DeckProgress;
}

export function DeckMastery({
  deck,
  progress: { seen, mastered },
}: DeckMasteryProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  // A built-in deck can be smaller in this language than in an earlier one.
  const all = Math.max(deck.cardCount, seen);
  const stages = [
    { name: 'mastered', dot: 'bg-progress', cards: mastered },
    { name: 'learning', dot: 'bg-progress opacity-40', cards: seen - mastered },
    { name: 'unseen', dot: 'bg-line', cards: all - seen },
  ] as const;
  return (
    <Box accessible tw="gap-2 py-3">
      <Box tw="flex-row gap-3">
        <Text variant="strong" numberOfLines={2} tw="flex-1">
          {deck.title}
        </Text>
        <Text variant="strong" color="progress">
          {formats.percent(mastered / all)}
        </Text>
      </Box>
      <Box tw="h-2 flex-row overflow-hidden rounded-full">
        {stages.map(({ name, dot, cards }) => (
          <Box key={name} tw={dot} style={{ flexGrow: cards }} />
        ))}
      </Box>
      <Legend
        keys={stages.map(({ name, dot, cards }) => ({
          dot,
          label: t(`stats.mastery.${name}`),
          value: formats.number(cards),
        }))}
      />
    </Box>
  );
}
