import { PASSES_A_WEEK, passesLeft, runningFocus } from '@earnstile/core';
import { Group, Row, Section } from '@earnstile/ui';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';

export function EveryLockSection(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const profile = useApp((state) => state.profile);
  const focus = runningFocus(profile);
  return (
    <Section title={t('locks.list.allLocks')}>
      <Group>
        <Row
          icon={Timer}
          tone={focus ? 'solid' : 'quiet'}
          title={focus ? t('focus.running') : t('focus.title')}
          detail={
            focus
              ? t('focus.until', { time: formats.time(focus.endsAt) })
              : t('focus.about')
          }
          onPress={() => router.navigate('/focus')}
        />
        {profile.settings.skipOptionsEnabled && !focus && (
          <Row
            icon={LifeBuoy}
            title={t('locks.editor.pass')}
            detail={t('locks.list.passesLeft', {
              left: passesLeft(profile),
              total: PASSES_A_WEEK,
            })}
          />
        )}
      </Group>
    </Section>
  );
}
