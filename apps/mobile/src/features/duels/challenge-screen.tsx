import type { Duel } from '@earnstile/core';
import {
  Box,
  Button,
  Icon,
  Text,
  Ticket,
  useIsShortWindow,
} from '@earnstile/ui';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DuelFrame } from './duel-frame';
import { Headline } from './headline';
import { Tilted } from './tilted';
import { MISS_PENALTY_SECONDS, useTimeFormat } from './use-time-format';

const RULES = [
  { name: 'oneAttempt', icon: Timer },
  { name: 'miss', icon: RotateCcw },
  { name: 'sameCards', icon: Layers },
] as const;

interface ChallengeScreenProps {
  duel: Duel;
  onStart: () => void;
}

/** States the rules and the time to beat. It must not reveal any card. */
export function ChallengeScreen({
  duel,
  onStart,
}: ChallengeScreenProps): ReactNode {
  const { t } = useTranslation();
  const formatTime = useTimeFormat();
  const isShortWindow = useIsShortWindow();
  const timeLabel = duel.role === 'owner' ? 'yourTime' : 'timeToBeat';
  return (
    <DuelFrame
      testID="duel-challenge"
      footer={<Button label={t('duels.intro.start')} onPress={onStart} />}
    >
      <Box tw="grow items-center justify-center gap-7">
        <Headline
          deckTitle={duel.title}
          title={t(`duels.intro.${duel.role}`)}
        />
        <Tilted degrees={-2} tw="w-full max-w-80">
          <Ticket
            shape="upright"
            end={RULES.map(({ name, icon }) => (
              <Box key={name} tw="flex-row items-center gap-3">
                <Icon glyph={icon} size={18} color="navy" />
                <Text variant="label" color="navy" tw="shrink">
                  {t(`duels.intro.${name}`, { seconds: MISS_PENALTY_SECONDS })}
                </Text>
              </Box>
            ))}
          >
            {!isShortWindow && (
              <Box tw="mb-3 h-16 w-16 items-center justify-center rounded-full bg-navy">
                <Icon glyph={Swords} size={30} color="accent-light" />
              </Box>
            )}
            <Text variant="overline" color="navy" tw="text-center">
              {t(`duels.intro.${timeLabel}`)}
            </Text>
            <Text variant="display" color="navy">
              {formatTime(duel.ownerTimeMs ?? 0)}
            </Text>
          </Ticket>
        </Tilted>
      </Box>
    </DuelFrame>
  );
}
