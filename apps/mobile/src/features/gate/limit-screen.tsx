import { Button, Icon, Text, Ticket } from '@earnstile/ui';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GateFrame } from './gate-frame';
import type { GateProps } from './gate-props';
import { useTargetName } from './use-target-name';

export function LimitScreen(gate: GateProps<'limit'>): ReactNode {
  const { t } = useTranslation();
  const name = useTargetName(gate.request.target);
  return (
    <GateFrame
      {...gate}
      title={t('gate.limit')}
      buttons={<Button label={t('gate.leave')} onPress={gate.onLeave} />}
    >
      <Ticket
        accessible
        tone="paper"
        end={<Icon glyph={Sunrise} size={36} color="navy" />}
      >
        <Text variant="overline" color="navy" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="heading" color="navy" tw="py-1">
          {t('gate.backTomorrow')}
        </Text>
        <Text variant="detail" color="navy">
          {t('gate.minutesKeep')}
        </Text>
      </Ticket>
    </GateFrame>
  );
}
