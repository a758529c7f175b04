import type { Deck } from '@earnstile/core';
import { Box, Group, Ring, Text, textScale } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useDeckProgress } from '../library/use-library';
import { ExamRow } from './exam-row';
import { masteryOf } from './mastery';

const RING_SIZE = 68;

/** How much of a deck is mastered and due, and its exam. */
export function DeckStanding({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const progress = useDeckProgress()(deck.id);
  const { part, total, share } = masteryOf(deck, progress);
  return (
    <Group>
      <Box accessible tw="flex-row items-center gap-4 py-3">
        <Box tw="flex-1 gap-0.5">
          <Text variant="subheading">
            {progress.due > 0
              ? t('decks.cardsDue', { count: progress.due })
              : t('decks.noneDue')}
          </Text>
          <Text variant="detail" color="muted">
            {t('decks.mastered', { part, total })}
          </Text>
        </Box>
        <Ring
          size={RING_SIZE}
          thickness={7}
          from={0}
          share={share}
          color="progress"
        >
          <Text variant={textScale() > 1 ? 'caption' : 'label'}>
            {formats.percent(Math.floor((100 * part) / total) / 100)}
          </Text>
        </Ring>
      </Box>
      <ExamRow deckId={deck.id} unmastered={total - part} />
    </Group>
  );
}
