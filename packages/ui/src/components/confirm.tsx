import type { ReactNode } from 'react';
import { useTheme } from '../theme/theme';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming deletes or discards something. */
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
}

export function Confirm({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  children,
  ...sheet
}: ConfirmProps): ReactNode {
  const { words } = useTheme().locale;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            variant="outline"
            label={cancelLabel ?? words.cancel}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
