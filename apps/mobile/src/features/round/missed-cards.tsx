import { Box, Group, Section, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerText } from '../library/use-answer-text';
import { cardOf, type OpenRound } from './open-round';

export function MissedCards({ open }: { open: OpenRound }): ReactNode {
  const { t } = useTranslation();
  const answerOf = useAnswerText();
  const { cardQueue, results, size } = open.round;
  const missed = cardQueue
    .slice(0, size)
    .flatMap((ref, index) => (results[index] ? [] : (cardOf(open, ref) ?? [])));
  if (missed.length === 0) return null;

  return (
    <Section title={t('round.missed')}>
      <Group testID="missed-cards">
        {missed.map((card) => (
          <Box key={card.id} accessible tabIndex={0} tw="gap-0.5 py-3">
            <Text variant="detail" color="muted" numberOfLines={3}>
              {card.prompt}
            </Text>
            <Text variant="strong" numberOfLines={6}>
              {answerOf(card)}
            </Text>
          </Box>
        ))}
      </Group>
    </Section>
  );
}
