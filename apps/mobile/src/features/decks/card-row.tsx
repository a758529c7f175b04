import type { Card, Standing } from '@earnstile/core';
import { Badge, card as cardClasses, Press, type Tone } from '@earnstile/ui';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSummary } from './card-summary';

const TONES: Record<Exclude<Standing, 'new'>, Tone> = {
  due: 'accent',
  learning: 'quiet',
  mastered: 'right',
};

interface CardRowProps {
  card: Card;
  standing: Standing;
  onPress: (card: Card) => void;
}

export const CardRow = memo(function CardRow({
  card,
  standing,
  onPress,
}: CardRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Press
      testID="card-row"
      tw={cardClasses({ className: 'flex-row items-center py-3' })}
      onPress={() => onPress(card)}
    >
      <CardSummary card={card} />
      {standing !== 'new' && (
        <Badge
          tw="max-w-[40%]"
          tone={TONES[standing]}
          label={t(`decks.standing.${standing}`)}
        />
      )}
    </Press>
  );
});
