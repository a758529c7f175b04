import { EmptyState, NightScreen } from '@earnstile/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { showToast } from '../../shell/toast';
import { useHaptics } from '../../shell/use-haptics';
import { useStore } from '../../store';
import { enter } from './actions';
import type { GateProps } from './gate-props';
import { useTargetName } from './use-target-name';

/** The only way through the gate: it shows just while the decision is `open`. */
export function OpeningScreen({
  request,
  onLeave,
}: Omit<GateProps<'open'>, 'decision'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const feel = useHaptics();
  const name = useTargetName(request.target);
  const [failed, setFailed] = useState(false);

  const open = useEffectEvent(async () => {
    feel('success');
    const result = await enter(store, request);
    if (result === 'switch-by-hand') showToast(t('gate.switchBack', { name }));
  });
  useEffect(() => {
    if (!failed) open().catch(() => setFailed(true));
  }, [failed]);

  return (
    <NightScreen header={<CloseBar onClose={onLeave} />}>
      {failed && (
        <EmptyState
          icon={LockOpen}
          title={t('gate.notOpened', { name })}
          action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
        />
      )}
    </NightScreen>
  );
}
