import { Icon, Text, Ticket, type Glyph } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface SeasonTicketProps {
  caption: string;
  icon: Glyph;
}

export function SeasonTicket({ caption, icon }: SeasonTicketProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Ticket tw="min-h-28" end={<Icon glyph={icon} size={40} color="navy" />}>
      <Text variant="overline" color="navy">
        {caption}
      </Text>
      <Text variant="title" color="navy">
        {t('pro.name')}
      </Text>
    </Ticket>
  );
}
