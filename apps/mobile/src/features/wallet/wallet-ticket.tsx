import { locksInForce } from '@earnstile/core';
import { Appear, Icon, Text, Ticket } from '@earnstile/ui';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { MinutesFigure } from './minutes-figure';

/** The wallet: its minutes, and how many of the cheapest tickets they buy. */
export function WalletTicket(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const profile = useApp((state) => state.profile);
  const locks = useApp((state) => state.locks);
  const { wallet, today } = profile;
  const [atFirst] = useState(wallet);
  const prices = locksInForce({ profile, locks }).map(
    (lock) => lock.minutesPerTicket
  );
  const tickets = Math.floor(wallet / Math.min(...prices));
  const figure = (
    <MinutesFigure testID="wallet-minutes" figure={formats.number(wallet)} />
  );

  return (
    <Ticket
      end={
        prices.length === 0 ? (
          <Icon glyph={TicketIcon} size={32} color="navy" />
        ) : (
          <>
            <Text variant="title" color="navy">
              {formats.number(tickets)}
            </Text>
            <Text variant="caption" color="navy" tw="text-center">
              {t('wallet.ticketUnit', { count: tickets })}
            </Text>
          </>
        )
      }
    >
      <Text variant="overline" color="navy">
        {t('wallet.title')}
      </Text>
      {wallet === atFirst ? figure : <Appear key={wallet}>{figure}</Appear>}
      <Text variant="detail" color="navy">
        {t('wallet.earnedToday', { minutes: today.earned + today.bonus })}
      </Text>
    </Ticket>
  );
}
