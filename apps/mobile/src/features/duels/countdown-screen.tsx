import { SECOND } from '@earnstile/core';
import { Box, Text, Ticket, useAnnouncement } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useHaptics } from '../../shell/use-haptics';
import { DuelFrame } from './duel-frame';
import { Headline } from './headline';
import { Tilted } from './tilted';

/** One ticket lands on the stack each second. */
const STEPS = [
  { seconds: 3, degrees: -9 },
  { seconds: 2, degrees: 8 },
  { seconds: 1, degrees: -2 },
];

const hole = cva('h-6 w-6 rounded-full border-2 border-navy', {
  variants: { punched: { true: 'bg-navy' } },
});

interface CountdownTicketProps {
  seconds: number;
  current: boolean;
}

function CountdownTicket({
  seconds,
  current,
}: CountdownTicketProps): ReactNode {
  const formats = useFormats();
  return (
    <Ticket
      shape="upright"
      tone={current ? 'accent' : 'paper'}
      end={
        <Box tw="flex-row justify-center gap-4">
          {STEPS.map((step) => (
            <Box
              key={step.seconds}
              tw={hole({ punched: step.seconds >= seconds })}
            />
          ))}
        </Box>
      }
    >
      <Box tw="h-36 w-36 items-center justify-center rounded-full bg-navy">
        <Text variant="display">{formats.number(seconds)}</Text>
      </Box>
    </Ticket>
  );
}

interface CountdownScreenProps {
  title: string;
  onEnd: () => void;
}

export function CountdownScreen({
  title,
  onEnd,
}: CountdownScreenProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const playHaptic = useHaptics();
  const [remainingSeconds, setRemainingSeconds] = useState(STEPS.length);

  const endCountdown = useEffectEvent(onEnd);
  useAnnouncement(formats.number(remainingSeconds));
  useEffect(() => {
    playHaptic('tick');
    const timeout = setTimeout(() => {
      if (remainingSeconds === 1) endCountdown();
      else setRemainingSeconds(remainingSeconds - 1);
    }, SECOND);
    return () => clearTimeout(timeout);
  }, [remainingSeconds, playHaptic]);

  const visibleSteps = STEPS.filter(
    ({ seconds }) => seconds >= remainingSeconds
  );
  return (
    <DuelFrame testID="duel-countdown">
      <Box tw="grow items-center justify-center gap-7 pb-14">
        <Headline deckTitle={title} title={t('duels.intro.getReady')} />
        <Box aria-hidden tw="h-72 w-52">
          {visibleSteps.map(({ seconds, degrees }) => (
            <Tilted key={seconds} degrees={degrees} tw="absolute top-3 w-full">
              <CountdownTicket
                seconds={seconds}
                current={seconds === remainingSeconds}
              />
            </Tilted>
          ))}
        </Box>
      </Box>
    </DuelFrame>
  );
}
