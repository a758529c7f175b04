import type { Stub } from '@earnstile/core';
import { Box, Icon, motion, Text, Ticket, useTheme } from '@earnstile/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormats } from '../../shell/locale';
import { MinutesFigure } from './minutes-figure';
import { useStubCaption } from './use-stub-caption';

const ATTACHED = { opacity: 0, translateY: -64, rotate: '7deg' };
const TORN_OFF = { opacity: 1, translateY: 0, rotate: '-2deg' };

interface TornStubProps {
  stub: Stub;
  /** The minutes counted in so far. */
  counted: number;
}

/** A finished round's stub, tearing off. */
export function TornStub({ stub, counted }: TornStubProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { signed } = useFormats();
  const caption = useStubCaption(stub);
  const still = useReducedMotion();
  const fromAnswers = Math.min(counted, stub.correct);
  const lines = [
    [t('wallet.answers'), fromAnswers],
    [t('wallet.bonus'), counted - fromAnswers],
  ] as const;

  return (
    <MotiView
      from={still ? TORN_OFF : ATTACHED}
      animate={TORN_OFF}
      transition={{ type: 'timing', duration: motion.slow }}
      style={tw('w-full max-w-72')}
    >
      <Ticket
        testID={stub.clean ? 'stub-clean' : 'stub'}
        shape="upright"
        tone={stub.clean ? 'gold' : 'paper'}
        end={lines.map(([name, minutes]) => (
          <Box key={name} tw="flex-row items-center justify-between gap-3">
            <Text color="navy" tw="shrink">
              {name}
            </Text>
            <Text variant="strong" color="navy">
              {signed(minutes)}
            </Text>
          </Box>
        ))}
      >
        <Icon
          glyph={stub.clean ? Sparkles : TicketCheck}
          size={28}
          color="navy"
        />
        <MinutesFigure testID="stub-minutes" figure={signed(counted)} />
        <Text variant="overline" color="navy" tw="text-center">
          {caption}
        </Text>
      </Ticket>
    </MotiView>
  );
}
