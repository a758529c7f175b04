import { Confirm } from '@earnstile/ui';
import { useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

interface LeaveGuardProps {
  enabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/**
 * While `enabled`, confirms any navigation that would remove this screen. The
 * router cannot intercept a browser's Back.
 */
export function LeaveGuard({
  enabled,
  ...dialogProps
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <Confirm
      open
      destructive
      {...dialogProps}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
