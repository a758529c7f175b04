import { PASS_MINUTES } from '@earnstile/core';
import { FieldError, Group, Section, SwitchRow } from '@earnstile/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../../store';
import { DecksField } from './decks-field';
import { useLockField } from './lock-form';

export function OptionsSection({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const passesOn = useApp((state) => state.profile.settings.skipOptionsEnabled);
  const decks = useLockField('deckIds');
  const pass = useLockField('skipAllowed');
  const enabled = useLockField('enabled');
  return (
    <Section title={t('locks.editor.options')}>
      <FieldError message={decks.error} />
      <Group>
        <DecksField deckIds={decks.value} onChange={decks.onChange} />
        <SwitchRow
          icon={LifeBuoy}
          title={t('locks.editor.pass')}
          detail={
            passesOn
              ? t('locks.editor.passDetail', { minutes: PASS_MINUTES })
              : t('locks.editor.passOff')
          }
          checked={pass.value}
          onChange={pass.onChange}
        />
        {!isNew && (
          <SwitchRow
            icon={Power}
            title={t('locks.editor.enabled')}
            checked={enabled.value}
            onChange={enabled.onChange}
          />
        )}
      </Group>
    </Section>
  );
}
