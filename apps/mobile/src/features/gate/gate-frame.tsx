import { Badge, Box, NightScreen, Spotlight, Text } from '@earnstile/ui';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { dotted } from '../../shell/locale';
import { useApp } from '../../store';
import { TargetIcon } from '../apps/target-icon';
import { useScheduleText } from '../locks/schedule-text';
import { TapGuard } from '../round/tap-guard';
import { EmergencyHold } from './emergency-hold';
import type { GateProps } from './gate-props';
import { useTargetName } from './use-target-name';

interface GateFrameProps extends GateProps<'shut' | 'limit'> {
  title: string;
  buttons: ReactNode;
  children: ReactNode;
}

/** What the ticket and limit screens share: the target, its lock and the pass. */
export function GateFrame({
  request,
  decision,
  onLeave,
  title,
  buttons,
  children,
}: GateFrameProps): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText();
  const minutes = useApp((state) => state.profile.wallet);
  const { lock, passesLeft } = decision;
  const targetName = useTargetName(request.target);
  const opensLeft = decision.kind === 'limit' ? 0 : decision.opensLeft;
  const wallet = (
    <Badge
      testID="wallet"
      icon={TicketIcon}
      iconColor="accent-ink"
      label={t('common.minutes', { minutes })}
      tw="bg-card"
    />
  );

  return (
    <NightScreen
      testID={`gate-${decision.kind}`}
      header={<CloseBar end={wallet} onClose={onLeave} />}
      footer={
        <TapGuard tw="gap-3">
          {buttons}
          {passesLeft !== null && (
            <EmergencyHold request={request} passesLeft={passesLeft} />
          )}
        </TapGuard>
      }
    >
      <Box tw="grow justify-center gap-4">
        <TargetIcon target={request.target} size="lg" />
        <Spotlight tw="gap-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {dotted(
              lock.name !== targetName && lock.name,
              scheduleText(lock.schedule),
              opensLeft !== null &&
                t('gate.opensLeft', { left: opensLeft, total: lock.dailyCap })
            )}
          </Text>
        </Spotlight>
        {children}
      </Box>
    </NightScreen>
  );
}
