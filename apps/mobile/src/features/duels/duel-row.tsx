import { getDuelScore, type Duel } from '@earnstile/core';
import { Icon, Press, Text, Ticket } from '@earnstile/ui';
import { router } from 'expo-router';
import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';
import { useTimeFormat } from './use-time-format';

const STATUS_ICONS = {
  unfinished: Play,
  waiting: Hourglass,
  won: Trophy,
  lost: Flag,
  tied: Equal,
};

export function DuelRow({ duel }: { duel: Duel }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const formatTime = useTimeFormat();
  const score = getDuelScore(duel);
  const status = score?.outcome ?? 'unfinished';
  const won = status === 'won';
  const primaryColor = won ? 'navy' : 'ink';
  const secondaryColor = won ? 'navy' : 'muted';

  return (
    <Press
      testID="duel-row"
      onPress={() =>
        router.push({ pathname: '/duels/[id]', params: { id: duel.id } })
      }
    >
      <Ticket
        shape="slim"
        tone={won ? 'accent' : 'plain'}
        end={
          <Icon glyph={STATUS_ICONS[status]} size={26} color={primaryColor} />
        }
      >
        <Text variant="overline" color={secondaryColor}>
          {joinWithDots(
            t(`duels.status.${status}`),
            formats.date(duel.createdAt, 'day')
          )}
        </Text>
        <Text variant="strong" color={primaryColor} numberOfLines={2}>
          {duel.title}
        </Text>
        {score && (
          <Text variant="detail" color={secondaryColor}>
            {joinWithDots(
              t('duels.ownTime', { time: formatTime(score.ownTimeMs) }),
              score.opponentTimeMs !== undefined &&
                t('duels.friendTime', {
                  time: formatTime(score.opponentTimeMs),
                })
            )}
          </Text>
        )}
      </Ticket>
    </Press>
  );
}
