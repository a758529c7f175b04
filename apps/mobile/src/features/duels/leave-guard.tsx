import { Confirm } from '@earnstile/ui';
import { useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** While `running`, confirms any navigation that would remove this screen. */
export function LeaveGuard({ running }: { running: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(running, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <Confirm
      open
      destructive
      title={t('duels.play.leaveTitle')}
      message={t('duels.play.leaveMessage')}
      confirmLabel={t('duels.play.leave')}
      cancelLabel={t('duels.play.stay')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
