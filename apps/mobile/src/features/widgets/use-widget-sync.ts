import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useFormats, useLanguage } from '../../shell/locale';
import { useStore } from '../../store';
import { schedulePublishing } from './schedule-publishing';
import { createWidgetSync } from './widget-sync';

/** A failed operation loses nothing, and the next one repeats its work. */
function ignoreFailure(operation: Promise<void>): void {
  operation.catch(() => undefined);
}

/** Keeps the widgets current, and applies the answers given on them. */
export function useWidgetSync(): void {
  const store = useStore();
  const { i18n } = useTranslation();
  const language = useLanguage();
  const formats = useFormats();

  useEffect(() => {
    const { widgets } = store.services;
    if (!widgets) return;
    const sync = createWidgetSync(store, widgets, { language, i18n, formats });
    const publish = (): void => ignoreFailure(sync.publishSnapshot());

    ignoreFailure(sync.applyAnswers());
    const stopPublishing = schedulePublishing(store, publish);
    const unsubscribe = widgets.subscribe(publish);
    const appStateListener = AppState.addEventListener('change', (status) => {
      if (status === 'active') ignoreFailure(sync.applyAnswers());
      // Timers stop in the background, so a scheduled publish would not run.
      if (status === 'background') publish();
    });

    return () => {
      stopPublishing();
      unsubscribe();
      appStateListener.remove();
    };
  }, [store, language, i18n, formats]);
}
