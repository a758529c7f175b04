import { cleanRoundMinutes } from '@earnstile/core';
import { Appear, Box, Icon, motion, Text, Ticket } from '@earnstile/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useFormats } from '../../shell/locale';
import { PunchStrip } from '../round/punch-strip';
import { MinutesFigure } from '../wallet/minutes-figure';
import { DEFAULT_LOCK } from './default-lock';

const { cardsPerRound, minutesPerTicket } = DEFAULT_LOCK;
const CLEAN_RESULTS = Array.from({ length: cardsPerRound }, () => true);

const createRotation = (degrees: number): ViewStyle => ({
  transform: [{ rotate: `${degrees}deg` }],
});

/** Decorative: a clean round's punch strip, its stub and a ticket. */
export function IdeaIllustration(): ReactNode {
  const { t } = useTranslation();
  const { number, signed } = useFormats();
  return (
    <Box aria-hidden tw="w-full max-w-88 grow justify-center self-center py-3">
      <Appear tw="-ms-4 me-8">
        <Box style={createRotation(-4)}>
          <PunchStrip
            gold
            size={cardsPerRound}
            results={CLEAN_RESULTS}
            showing={cardsPerRound}
          >
            <Text variant="strong" color="accent-ink">
              {signed(cardsPerRound)}
            </Text>
          </PunchStrip>
        </Box>
      </Appear>
      <Appear delay={motion.quick} tw="me-1 ms-10 mt-2">
        <Ticket
          tone="gold"
          shape="slim"
          style={createRotation(3)}
          end={
            <Text variant="figure" color="navy">
              {signed(cleanRoundMinutes(cardsPerRound))}
            </Text>
          }
        >
          <Box tw="flex-row items-center gap-2">
            <Icon glyph={Sparkles} color="navy" />
            <Text variant="overline" color="navy" tw="shrink">
              {t('wallet.cleanRound')}
            </Text>
          </Box>
        </Ticket>
      </Appear>
      <Appear delay={motion.slow} tw="me-5 ms-1 mt-2">
        <Ticket
          style={createRotation(-3)}
          end={<Icon glyph={LockOpen} size={36} color="navy" />}
        >
          <Text variant="overline" color="navy">
            {t('gate.admitOne')}
          </Text>
          <MinutesFigure figure={number(minutesPerTicket)} />
        </Ticket>
      </Appear>
    </Box>
  );
}
