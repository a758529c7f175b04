import { cleanRoundMinutes } from '@earnstile/core';
import { Appear, Box, Icon, motion, Text, Ticket } from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useFormats } from '../../shell/locale';
import { MinutesFigure } from '../wallet/minutes-figure';
import { DEFAULT_LOCK } from './default-lock';

const { cardsPerRound, minutesPerTicket } = DEFAULT_LOCK;
const BONUS_MINUTES = cleanRoundMinutes(cardsPerRound) - cardsPerRound;

const createRotation = (degrees: number): ViewStyle => ({
  transform: [{ rotate: `${degrees}deg` }],
});

/** The three rules (earn, bonus, spend), each on a ticket with its default value. */
export function RuleTickets(): ReactNode {
  const { t } = useTranslation();
  const { number, signed } = useFormats();
  return (
    <Box tw="w-full max-w-96 grow justify-center gap-4 self-center py-1">
      <Appear tw="me-4">
        <Ticket
          accessible
          tone="plain"
          shape="slim"
          style={createRotation(-2)}
          end={<Text variant="figure">{signed(cardsPerRound)}</Text>}
        >
          <Box tw="flex-row gap-1 pb-1.5">
            {Array.from({ length: cardsPerRound }, (_, index) => (
              <Box key={index} tw="rounded-full bg-gold p-1.5">
                <Icon glyph={Check} size={12} color="navy" strokeWidth={3.5} />
              </Box>
            ))}
          </Box>
          <Text variant="label">{t('onboarding.idea.earn')}</Text>
        </Ticket>
      </Appear>
      <Appear delay={motion.quick} tw="ms-6">
        <Ticket
          accessible
          tone="gold"
          shape="slim"
          style={createRotation(1.5)}
          end={
            <Text variant="figure" color="navy">
              {signed(BONUS_MINUTES)}
            </Text>
          }
        >
          <Text variant="label" color="navy">
            {t('onboarding.idea.bonus')}
          </Text>
        </Ticket>
      </Appear>
      <Appear delay={motion.slow} tw="me-2">
        <Ticket
          accessible
          style={createRotation(-1.5)}
          end={<Icon glyph={LockOpen} size={36} color="navy" />}
        >
          <MinutesFigure figure={number(minutesPerTicket)} />
          <Text variant="label" color="navy">
            {t('onboarding.idea.spend')}
          </Text>
        </Ticket>
      </Appear>
    </Box>
  );
}
