import type { Ticket } from '@earnstile/core';
import { Box, Group, ProgressBar, Row, Section, Text } from '@earnstile/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';

function RunningTicket({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const left = ticket.endsAt - useApp((state) => state.now);
  const name = useApp(
    ({ locks }) => locks.find(({ id }) => id === ticket.lockId)?.name
  );
  return (
    <Box testID="running-ticket" tw="pb-4">
      <Row
        icon={LockOpen}
        tone="solid"
        title={name ?? t('wallet.spent')}
        detail={t('wallet.until', { time: formats.time(ticket.endsAt) })}
        trailing={
          <Text role="timer" variant="figure">
            {formats.countdown(left)}
          </Text>
        }
      />
      <ProgressBar
        color="accent"
        share={left / (ticket.endsAt - ticket.startedAt)}
      />
    </Box>
  );
}

export function RunningTickets(): ReactNode {
  const { t } = useTranslation();
  const running = useApp((state) => state.profile.tickets).filter(
    ({ ended }) => !ended
  );
  if (running.length === 0) return null;
  return (
    <Section title={t('wallet.running')}>
      <Group>
        {running.map((ticket) => (
          <RunningTicket key={ticket.id} ticket={ticket} />
        ))}
      </Group>
    </Section>
  );
}
