import { daysBetween, findNearestExam } from '@earnstile/core';
import { Box, card, Press, ProgressBar, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { useDeckProgress, useLibrary } from '../library/use-library';
import { masteryOf } from './mastery';
import { openDeck } from './open-deck';
import { PaceBadge } from './pace-badge';

/** The nearest exam and its pace, for Home. Without one it draws nothing. */
export function ExamCard(): ReactNode {
  const { t } = useTranslation();
  const today = useApp((state) => state.profile.clock.date);
  const exam = findNearestExam(
    useApp((state) => state.profile.examDates),
    today
  );
  const deck = useLibrary().find(({ id }) => id === exam?.deckId);
  const progressOf = useDeckProgress();
  if (!exam || !deck) return null;

  const { title } = deck;
  const { part, total, share } = masteryOf(deck, progressOf(deck.id));
  const count = daysBetween(today, exam.date);
  return (
    <Press tw={card()} onPress={() => openDeck(deck.id)}>
      <Box tw="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <Text variant="strong" tw="shrink grow basis-36">
          {count > 0 && t('decks.exam.in', { title, count })}
          {count === 0 && t('decks.exam.today', { title })}
          {count < 0 && title}
        </Text>
        <PaceBadge date={exam.date} unmastered={total - part} />
      </Box>
      <ProgressBar share={share} />
      <Text variant="detail" color="muted">
        {t('decks.mastered', { part, total })}
      </Text>
    </Press>
  );
}
