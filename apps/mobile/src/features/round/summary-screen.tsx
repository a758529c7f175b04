import { streakOn, type Stub } from '@earnstile/core';
import { Badge, Box, NightScreen, Spotlight, Text } from '@earnstile/ui';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { TornStub } from '../wallet/torn-stub';
import { WalletBadge } from '../wallet/wallet-badge';
import { MissedCards } from './missed-cards';
import type { OpenRound } from './open-round';
import { TapGuard } from './tap-guard';
import { useCountIn } from './use-count-in';

interface SummaryScreenProps {
  open: OpenRound;
  stub: Stub;
  footer: ReactNode;
}

export function SummaryScreen({
  open,
  stub,
  footer,
}: SummaryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { wallet, streak, cleanRun, clock } = useApp((state) => state.profile);
  const counted = useCountIn(stub);
  const minutes = Math.max(wallet - (stub.minutesEarned - counted), 0);

  return (
    <NightScreen
      testID="summary"
      footer={<TapGuard tw="gap-3">{footer}</TapGuard>}
    >
      <Box tw="grow items-center justify-center gap-6 pt-6">
        <Spotlight tw="gap-1">
          <Text role="heading" variant="title" tw="text-center">
            {t(stub.clean ? 'wallet.cleanRound' : 'round.done')}
          </Text>
          <Text variant="detail" color="muted" tw="text-center">
            {t('round.firstTry', {
              part: stub.correct,
              total: open.round.size,
            })}
          </Text>
        </Spotlight>
        <TornStub stub={stub} counted={counted} />
        <Box tw="flex-row flex-wrap justify-center gap-2">
          <WalletBadge
            minutes={minutes}
            isCounting={counted > 0 && counted < stub.minutesEarned}
          />
          <Badge
            icon={Flame}
            iconColor="accent-ink"
            label={t('home.streak', { count: streakOn(streak, clock.date) })}
          />
          {cleanRun > 1 && (
            <Badge
              icon={Sparkles}
              iconColor="gold"
              label={t('round.cleanRun', { count: cleanRun })}
            />
          )}
        </Box>
      </Box>
      <MissedCards open={open} />
    </NightScreen>
  );
}
