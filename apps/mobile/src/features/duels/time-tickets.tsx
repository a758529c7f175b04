import type { DuelScore } from '@earnstile/core';
import { Appear, Box, Icon, motion, Text, Ticket } from '@earnstile/ui';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tilted } from './tilted';
import { useTimeFormat } from './use-time-format';

const VARIANTS = {
  winner: { tone: 'accent', icon: Trophy },
  loser: { tone: 'paper', icon: Timer },
  target: { tone: 'accent', icon: Timer },
  pending: { tone: 'paper', icon: Hourglass },
} as const;

type Variant = keyof typeof VARIANTS;

const VARIANTS_BY_OUTCOME = {
  waiting: { own: 'target', opponent: 'pending' },
  won: { own: 'winner', opponent: 'loser' },
  lost: { own: 'loser', opponent: 'winner' },
  tied: { own: 'winner', opponent: 'winner' },
} as const;

interface TimeTicketProps {
  playerLabel: string;
  timeMs?: number;
  variant: Variant;
  testID: string;
}

function TimeTicket({
  playerLabel,
  timeMs,
  variant,
  testID,
}: TimeTicketProps): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormat();
  const { tone, icon } = VARIANTS[variant];
  return (
    <Ticket
      accessible
      shape="upright"
      tone={tone}
      end={
        <Box tw="-mx-4">
          <Text variant="overline" color="navy" tw="text-center">
            {playerLabel}
          </Text>
        </Box>
      }
    >
      <Box tw="py-3">
        <Icon glyph={icon} size={40} color="navy" />
      </Box>
      <Box testID={testID} tw="-mx-6 min-h-12 justify-center self-stretch">
        {timeMs === undefined ? (
          <Text variant="strong" color="navy" tw="px-3 text-center">
            {t('duels.result.notPlayed')}
          </Text>
        ) : (
          // A time cannot wrap, and at this size it already fills the ticket.
          <Text
            variant="title"
            maxFontSizeMultiplier={1}
            color="navy"
            tw="text-center"
          >
            {formatTime(timeMs)}
          </Text>
        )}
      </Box>
    </Ticket>
  );
}

/** Both players' times, side by side. */
export function TimeTickets({ score }: { score: DuelScore }): ReactNode {
  const { t } = useTranslation();
  const variants = VARIANTS_BY_OUTCOME[score.outcome];
  return (
    <Box tw="w-full max-w-96 flex-row items-center gap-4">
      <Tilted degrees={-3} tw="flex-1">
        <TimeTicket
          testID="own-time"
          playerLabel={t('duels.you')}
          timeMs={score.ownTimeMs}
          variant={variants.own}
        />
      </Tilted>
      <Tilted degrees={3} tw="flex-1">
        <TimeTicket
          testID="opponent-time"
          playerLabel={t('duels.friend')}
          timeMs={score.opponentTimeMs}
          variant={variants.opponent}
        />
      </Tilted>
      <Box tw="pointer-events-none absolute inset-x-0 top-8 items-center">
        <Appear
          by="pop"
          delay={motion.slow}
          tw="h-12 w-12 items-center justify-center rounded-full bg-navy"
        >
          <Icon glyph={Swords} size={22} />
        </Appear>
      </Box>
    </Box>
  );
}
