import type { CardContent } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { CardPicture } from '../round/card-picture';

const THUMBNAIL = 44;

/** More than two lines can show. Laying out the rest would only cost time. */
const EXCERPT_LENGTH = 240;

export function excerpt(text: string): string {
  return text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
}

function answerOf({ mode, answer, pairs }: CardContent, t: TFunction): string {
  if (mode === 'match') {
    return joinWithDots(
      ...(pairs ?? []).map((pair) => `${pair.left} – ${pair.right}`)
    );
  }
  return mode === 'truefalse' && (answer === 'true' || answer === 'false')
    ? t(`decks.card.${answer}`)
    : answer;
}

interface CardSummaryProps {
  card: CardContent;
  /** Further lines, below the answer. */
  children?: ReactNode;
}

/** A card in a few lines, for the row of a list. */
export function CardSummary({ card, children }: CardSummaryProps): ReactNode {
  const { t } = useTranslation();
  const prompt = excerpt(card.prompt);
  const answer = excerpt(answerOf(card, t));
  return (
    <>
      {!!card.imageUri && (
        <CardPicture imageUri={card.imageUri} height={THUMBNAIL} />
      )}
      <Box tw="flex-1">
        {!!prompt && (
          <Text variant="strong" numberOfLines={2}>
            {prompt}
          </Text>
        )}
        {!!answer && (
          <Text variant="detail" color="muted" numberOfLines={2}>
            {answer}
          </Text>
        )}
        {children}
      </Box>
    </>
  );
}
