import { noonOf } from '@earnstile/core';
import { Box, Group, Row, Section } from '@earnstile/ui';
import { router } from 'expo-router';
import Tickets from 'lucide-react-native/icons/tickets';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { PushedScreen } from '../../shell/pushed-screen';
import { useApp } from '../../store';
import { HistoryList } from './history-list';
import { ledgerDays } from './ledger-days';
import { LedgerRow } from './ledger-row';
import { RunningTickets } from './running-tickets';
import { useHistory } from './use-history';
import { WalletTicket } from './wallet-ticket';

export function WalletScreen(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const stubCount = useApp((state) => state.profile.stubCount);
  const { items, partial, more } = useHistory('ledger');
  const days = useMemo(
    () => items && ledgerDays(items, partial),
    [items, partial]
  );

  return (
    <PushedScreen title={t('wallet.title')} scroll={false}>
      <HistoryList
        items={days}
        emptyTitle={t('wallet.noMinutes')}
        onMore={more}
        header={
          <Box tw="gap-4">
            <WalletTicket />
            <RunningTickets />
            <Group>
              <Row
                icon={Tickets}
                tone="indigo"
                title={t('wallet.book')}
                value={formats.number(stubCount)}
                onPress={() => router.push('/stubs')}
              />
            </Group>
          </Box>
        }
        renderItem={({ date, lines }) => (
          <Section title={formats.date(noonOf(date), 'fullDay')}>
            <Group>
              {lines.map((line, index) => (
                <LedgerRow key={index} line={line} />
              ))}
            </Group>
          </Section>
        )}
      />
    </PushedScreen>
  );
}
