import type { FocusSession } from '@earnstile/core';
import { Button, NightScreen } from '@earnstile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { goBack } from '../../shell/navigation';
import { EndFocusSheet } from './end-focus-sheet';
import { FocusCountdown } from './focus-countdown';

export function FocusRunning({ focus }: { focus: FocusSession }): ReactNode {
  const { t } = useTranslation();
  const [ending, setEnding] = useState(false);
  return (
    <NightScreen
      header={
        <CloseBar
          title={focus.strict ? t('focus.strict') : t('focus.title')}
          onClose={goBack}
        />
      }
      footer={
        <Button
          variant="outline"
          icon={focus.strict ? KeyRound : undefined}
          label={t('focus.end.action')}
          onPress={() => setEnding(true)}
        />
      }
    >
      <FocusCountdown focus={focus} />
      {ending && (
        <EndFocusSheet focus={focus} onClose={() => setEnding(false)} />
      )}
    </NightScreen>
  );
}
