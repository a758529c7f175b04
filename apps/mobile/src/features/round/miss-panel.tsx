import { showDifference, type CardContent } from '@earnstile/core';
import { Box, card as cardClasses, Icon, Spotlight, Text } from '@earnstile/ui';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerText } from '../library/use-answer-text';
import { sizeFor } from './modes/mode';

interface MissPanelProps {
  card: CardContent;
  typed?: string;
  explain?: boolean;
  note?: string;
}

function RightAnswer({ card, typed = '' }: MissPanelProps): ReactNode {
  const answer = useAnswerText()(card);
  if (card.mode === 'match') {
    return card.pairs?.map(({ left, right }, index) => (
      <Box key={index} tw="flex-row items-center gap-2">
        <Text variant="strong" tw="shrink">
          {left}
        </Text>
        <Icon directional glyph={ArrowRight} size={16} color="right" />
        <Text variant="strong" tw="shrink">
          {right}
        </Text>
      </Box>
    ));
  }
  const variant = sizeFor(answer, 24);
  return (
    <Text testID="right-answer" variant={variant}>
      {showDifference(answer, typed).map(({ text, differs }, index) =>
        differs ? (
          <Text
            key={index}
            testID="differs"
            variant={variant}
            color="right"
            tw="underline"
          >
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </Text>
  );
}

/** A calm word after a miss: what was right, why, and that nothing is lost. */
export function MissPanel(props: MissPanelProps): ReactNode {
  const { t } = useTranslation();
  const { card, explain, note } = props;
  return (
    <Spotlight
      testID="miss"
      tw={cardClasses({ variant: 'quiet', className: 'gap-2' })}
    >
      <Text variant="strong" color="wrong">
        {t('round.notQuite')}
      </Text>
      <Box tw="gap-1">
        <Text variant="overline" color="muted">
          {t('decks.card.rightAnswer')}
        </Text>
        <RightAnswer {...props} />
      </Box>
      {explain && !!card.explanation && (
        <Box tw="flex-row gap-2">
          <Icon glyph={Lightbulb} size={18} color="progress" />
          <Text variant="detail" tw="flex-1">
            {card.explanation}
          </Text>
        </Box>
      )}
      {!!note && (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      )}
    </Spotlight>
  );
}
