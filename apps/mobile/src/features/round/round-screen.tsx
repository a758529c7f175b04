import { allows, scoreOf, type Card } from '@earnstile/core';
import { Badge, Box, Text } from '@earnstile/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { useDeckTitle } from '../library/use-library';
import { CardScreen } from './card-screen';
import { cardOf, type OpenRound } from './open-round';
import { PunchStrip } from './punch-strip';

/** A deck smaller than this cannot fill a card's choices by itself. */
const ENOUGH_FOR_CHOICES = 3;

interface RoundScreenProps {
  open: OpenRound;
  showing: number;
  card: Card;
  onAnswer: (right: boolean) => Promise<boolean>;
  onNext: () => void;
  onClose: () => void;
}

export function RoundScreen({
  open,
  showing,
  card,
  onAnswer,
  onNext,
  onClose,
}: RoundScreenProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const titleOf = useDeckTitle();
  const explain = useApp((state) => allows(state.profile, 'explanations'));
  const { round } = open;
  const { earned, bonus } = scoreOf(round);
  const deck = open.decks.get(card.deckId) ?? [];

  const header = (
    <>
      <CloseBar
        title={t('common.outOf', {
          part: showing + 1,
          total: round.cardQueue.length,
        })}
        end={
          <Box
            accessible
            role="img"
            aria-label={t('round.earnedSoFar', { minutes: earned })}
          >
            <Text variant="strong" color="accent-ink">
              {formats.signed(earned)}
            </Text>
          </Box>
        }
        onClose={onClose}
      />
      <PunchStrip
        size={round.size}
        results={round.results}
        showing={showing}
        gold={bonus > 0}
      >
        {bonus > 0 ? (
          <Badge
            tone="gold"
            icon={Sparkles}
            label={t('round.atStake', { minutes: bonus })}
          />
        ) : (
          <Badge label={t('round.noBonus')} />
        )}
      </PunchStrip>
    </>
  );

  return (
    <CardScreen
      header={header}
      showing={showing}
      card={card}
      deck={
        deck.length >= ENOUGH_FOR_CHOICES
          ? deck
          : round.cardQueue.flatMap((ref) => cardOf(open, ref) ?? [])
      }
      deckTitle={titleOf(card.deckId)}
      explain={explain}
      rightNote={showing < round.size ? t('round.minuteEarned') : undefined}
      missNote={
        earned > 0
          ? t('round.returnsAndSafe', { count: earned })
          : t('round.returns')
      }
      onAnswer={onAnswer}
      onNext={onNext}
    />
  );
}
