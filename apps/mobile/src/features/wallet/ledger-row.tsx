import type { LedgerLine } from '@earnstile/core';
import { Row, Text, type Glyph, type Tone } from '@earnstile/ui';
import type { ParseKeys } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';
import { useApp } from '../../store';

const REASONS = {
  earn: { words: 'wallet.answers', icon: Check, tone: 'right' },
  bonus: { words: 'wallet.bonus', icon: Sparkles, tone: 'gold' },
  spend: { words: 'wallet.spent', icon: TicketIcon, tone: 'accent' },
  expire: { words: 'wallet.ranOut', icon: Hourglass, tone: 'quiet' },
} as const satisfies Record<
  LedgerLine['reason'],
  { words: ParseKeys; icon: Glyph; tone: Tone }
>;

export function LedgerRow({ line }: { line: LedgerLine }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const lockName = useApp(
    ({ locks }) => locks.find(({ id }) => id === line.ref)?.name
  );
  const { words, ...tile } = REASONS[line.reason];
  return (
    <Row
      {...tile}
      testID={`ledger-${line.reason}`}
      title={t(words)}
      detail={joinWithDots(
        formats.time(line.at),
        line.ref ? lockName : t('wallet.fromWidget')
      )}
      trailing={
        line.delta !== 0 && (
          <Text
            testID="ledger-minutes"
            variant="lead"
            color={line.delta > 0 ? 'right' : 'ink'}
          >
            {formats.signed(line.delta)}
          </Text>
        )
      }
    />
  );
}
