import { Confirm, IconButton } from '@earnstile/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../../store';
import { removeLock } from '../actions';

interface DeleteLockButtonProps {
  lockId: string;
  disabled: boolean;
  onDeleted: () => void;
}

export function DeleteLockButton({
  lockId,
  disabled,
  onDeleted,
}: DeleteLockButtonProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [asking, setAsking] = useState(false);

  const remove = async (): Promise<void> => {
    setAsking(false);
    if ((await removeLock(store, lockId)) === 'saved') onDeleted();
  };

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('locks.editor.delete')}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <Confirm
        destructive
        open={asking}
        title={t('locks.editor.deleteTitle')}
        message={t('locks.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        onClose={() => setAsking(false)}
        onConfirm={remove}
      />
    </>
  );
}
