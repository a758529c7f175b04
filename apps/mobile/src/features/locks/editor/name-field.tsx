import { TextField } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLockField, type LockForm } from './lock-form';
import { useSuggestedName } from './use-suggested-name';

export function NameField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<LockForm>();
  const { value, error, onChange } = useLockField('name');
  const suggested = useWatch({ control, compute: useSuggestedName() });
  return (
    <TextField
      label={t('locks.editor.name')}
      placeholder={suggested}
      enterKeyHint="done"
      value={value}
      error={error}
      onChangeText={onChange}
    />
  );
}
