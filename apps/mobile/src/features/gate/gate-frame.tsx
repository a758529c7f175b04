import {
  Badge,
  Box,
  NightScreen,
  Spotlight,
  Text,
  useIsShortWindow,
} from '@earnstile/ui';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { joinWithDots } from '../../shell/locale';
import { useApp } from '../../store';
import { TargetIcon } from '../apps/target-icon';
import { useScheduleText } from '../locks/schedule-text';
import { TapGuard } from '../round/tap-guard';
import { EmergencyHold } from './emergency-hold';
import type { GateProps } from './gate-props';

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
  const isShortWindow = useIsShortWindow();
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
        {!isShortWindow && <TargetIcon target={request.target} size="lg" />}
        <Spotlight tw="gap-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {joinWithDots(
              lock.name,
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
