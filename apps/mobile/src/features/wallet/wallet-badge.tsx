import { Badge, motion } from '@earnstile/ui';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface WalletBadgeProps {
  minutes: number;
  /** Enlarges the badge while `minutes` is counting up. */
  isCounting: boolean;
}

export function WalletBadge({
  minutes,
  isCounting,
}: WalletBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MotiView
      animate={{ scale: isCounting ? 1.08 : 1 }}
      transition={{ type: 'timing', duration: motion.quick }}
    >
      <Badge
        testID="wallet"
        icon={TicketIcon}
        iconColor="accent-ink"
        label={t('wallet.holds', { minutes })}
      />
    </MotiView>
  );
}
