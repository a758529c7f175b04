import { cleanRoundMinutes, MINUTE, roundOf } from '@earnstile/core';
import { Box, Button, Icon, Text, Ticket } from '@earnstile/ui';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { MinutesFigure } from '../wallet/minutes-figure';
import { GateFrame } from './gate-frame';
import type { GateProps } from './gate-props';
import { useMissingMinutes } from './use-missing-minutes';
import { useTargetName } from './use-target-name';

interface TicketScreenProps extends GateProps<'shut'> {
  /** Of the round that this gate would resume. */
  owner: string;
  onSpend: () => void;
  onRound: () => void;
}

export function TicketScreen({
  owner,
  onSpend,
  onRound,
  ...gate
}: TicketScreenProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const name = useTargetName(gate.request.target);
  const profile = useApp((state) => state.profile);
  const { minutesPerTicket, cardsPerRound } = gate.decision.lock;
  const missingMinutes = useMissingMinutes(gate.decision.lock);
  const round = roundOf(profile, owner);
  const until = formats.time(profile.clock.at + minutesPerTicket * MINUTE);

  const buttons = (
    <>
      {missingMinutes === 0 && (
        <Button
          testID="spend"
          icon={TicketIcon}
          label={t('gate.spend')}
          onPress={onSpend}
        />
      )}
      <Button
        testID="answer-round"
        variant={missingMinutes === 0 ? 'outline' : 'primary'}
        icon={Layers}
        label={t(round ? 'gate.resume' : 'gate.answer')}
        onPress={onRound}
      />
      <Box tw="flex-row items-center justify-center gap-2">
        {!round && <Icon glyph={Sparkles} size={16} color="gold" />}
        <Text variant="detail" color="muted" tw="shrink text-center">
          {round
            ? t('gate.cardsToGo', {
                count: round.cardQueue.length - round.results.length,
              })
            : t('gate.canEarn', {
                count: cardsPerRound,
                minutes: cleanRoundMinutes(cardsPerRound),
              })}
        </Text>
      </Box>
    </>
  );

  return (
    <GateFrame {...gate} title={t('gate.locked', { name })} buttons={buttons}>
      <Ticket
        accessible
        end={
          <>
            <Text variant="overline" color="navy" tw="text-center">
              {t('gate.until')}
            </Text>
            <Text
              variant={until.length > 5 ? 'strong' : 'subheading'}
              color="navy"
              tw="text-center"
            >
              {until}
            </Text>
          </>
        }
      >
        <Text variant="overline" color="navy" numberOfLines={2}>
          {joinWithDots(t('gate.admitOne'), name)}
        </Text>
        <MinutesFigure figure={formats.number(minutesPerTicket)} />
        <Text variant="detail" color="navy">
          {missingMinutes > 0
            ? t('gate.short', { minutes: missingMinutes })
            : t('gate.leaves', { minutes: profile.wallet - minutesPerTicket })}
        </Text>
      </Ticket>
    </GateFrame>
  );
}
