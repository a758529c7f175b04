import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstalledApp } from '../../services';
import { useLanguage } from '../../shell/locale';
import { useApp, useStore } from '../../store';
import { refreshApps } from '../gate/blocker-link';

/**
 * The apps to choose from, by name. One that was chosen and has since been
 * uninstalled comes last, so that it can be unticked.
 */
export function useLockableApps(
  selected: string[]
): Pick<InstalledApp, 'id' | 'name'>[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useStore();
  const installed = useApp((state) => state.apps);
  const [selectedAtFirst] = useState(selected);

  useEffect(() => {
    // If this fails, the list from when the app started still serves.
    refreshApps(store).catch(() => undefined);
  }, [store]);

  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return [
      ...installed
        .filter((app) => !app.essential || selectedAtFirst.includes(app.id))
        .sort((a, b) => collator.compare(a.name, b.name)),
      ...selectedAtFirst
        .filter((id) => !installed.some((app) => app.id === id))
        .map((id) => ({ id, name: t('locks.picker.missing') })),
    ];
  }, [installed, selectedAtFirst, language, t]);
}
