import { presetOf, siteLabel } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../../store';
import { lockOf, LONGEST_NAME, type LockForm } from './lock-form';

/** The name of a lock that was given none: its preset, or its only target. */
export function useSuggestedName(): (form: LockForm) => string {
  const { t } = useTranslation();
  const installed = useApp((state) => state.apps);
  return (form) => {
    const preset = presetOf(form.schedule);
    if (preset) return t(`locks.schedule.${preset}`);
    const [name, ...others] = lockOf(form).targets.map(({ type, value }) =>
      type === 'site'
        ? siteLabel(value)
        : installed.find(({ id }) => id === value)?.name
    );
    const fits = name && name.length <= LONGEST_NAME && others.length === 0;
    return fits ? name : t('locks.editor.defaultName');
  };
}
