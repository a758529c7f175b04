import {
  CARDS_PER_ROUND,
  cleanRoundMinutes,
  DAILY_CAP,
  MINUTES_PER_TICKET,
} from '@earnstile/core';
import { Box, Card, Section, Stepper, Text } from '@earnstile/ui';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../shell/locale';
import { useLockField } from './lock-form';

const NO_CAP_SYMBOL = '∞';

function describeRoundEarnings(
  t: TFunction,
  cards: number,
  price: number
): string {
  const minutes = cleanRoundMinutes(cards);
  if (minutes < price) {
    return t('locks.price.rounds', {
      minutes,
      count: Math.ceil(price / minutes),
    });
  }
  const count = Math.floor(minutes / price);
  const spare = minutes % price;
  return spare === 0
    ? t('locks.price.exact', { minutes, count })
    : t('locks.price.spare', { minutes, count, spare });
}

export function PriceSection(): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormats();
  const cards = useLockField('cardsPerRound');
  const minutes = useLockField('minutesPerTicket');
  const cap = useLockField('dailyCap');
  return (
    <Section title={t('locks.price.title')}>
      <Card tw="gap-2 pt-2">
        <Box>
          <Stepper
            {...CARDS_PER_ROUND}
            label={t('locks.price.cards')}
            value={cards.value}
            valueLabel={number(cards.value)}
            onChange={cards.onChange}
          />
          <Stepper
            {...MINUTES_PER_TICKET}
            label={t('locks.price.minutes')}
            value={minutes.value}
            valueLabel={number(minutes.value)}
            onChange={minutes.onChange}
          />
          <Stepper
            {...DAILY_CAP}
            label={t('locks.price.cap')}
            value={cap.value}
            valueLabel={cap.value === 0 ? NO_CAP_SYMBOL : number(cap.value)}
            onChange={cap.onChange}
          />
        </Box>
        <Box tw="border-t border-line pt-3">
          <Text variant="detail" color="muted">
            {describeRoundEarnings(t, cards.value, minutes.value)}
          </Text>
        </Box>
      </Card>
    </Section>
  );
}
