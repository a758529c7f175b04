import { runningFocus, type Lock } from '@earnstile/core';
import { Banner, Box, Button, FieldError } from '@earnstile/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../shell/discard-guard';
import { goBack } from '../../../shell/navigation';
import { PushedScreen } from '../../../shell/pushed-screen';
import { showToast } from '../../../shell/toast';
import { useApp, useStore } from '../../../store';
import { openPaywall } from '../../pro/open-paywall';
import { storeLock } from '../actions';
import { DeleteLockButton } from './delete-lock-button';
import { formOf, lockFormSchema, lockOf, type LockForm } from './lock-form';
import { NameField } from './name-field';
import { OptionsSection } from './options-section';
import { PriceSection } from './price-section';
import { refusalError } from './refusal-error';
import { ScheduleSection } from './schedule-section';
import { TargetsSection } from './targets-section';
import { useScrollToField } from './use-scroll-to-field';
import { useSuggestedName } from './use-suggested-name';

interface LockEditorProps {
  lock: Lock;
  isNew: boolean;
}

export function LockEditor({ lock, isNew }: LockEditorProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const inFocus = useApp(({ profile }) => runningFocus(profile) !== null);
  const suggestName = useSuggestedName();
  const { scrollRef, contentRef, placeOf, scrollToFirst } = useScrollToField();
  const resolver = useMemo(() => zodResolver(lockFormSchema(t)), [t]);
  const form = useForm<LockForm>({ resolver, defaultValues: formOf(lock) });
  const { isDirty, isSubmitting, errors } = form.formState;

  // Leaving waits for a render, in which the guard stands down.
  const [finished, setFinished] = useState(false);
  useEffect(() => {
    if (finished) goBack('/locks');
  }, [finished]);
  const finish = (message: string): void => {
    showToast(message);
    setFinished(true);
  };

  const save = async (values: LockForm): Promise<void> => {
    const name = values.name || suggestName(values);
    const outcome = await storeLock(store, lockOf({ ...values, name }));
    if (outcome === 'failed' || outcome === 'unchanged') return;
    if (outcome === 'saved') return finish(t('locks.editor.saved'));
    if (outcome === 'needs-pro') return openPaywall('locks');
    const { field, message } = refusalError(
      t,
      outcome,
      store.services.blocker?.limits
    );
    form.setError(field, { message });
    scrollToFirst([field]);
  };

  return (
    <PushedScreen
      parent="/locks"
      title={isNew ? t('locks.new') : lock.name}
      scrollRef={scrollRef}
      actions={
        !isNew && (
          <DeleteLockButton
            lockId={lock.id}
            disabled={inFocus}
            onDeleted={() => finish(t('locks.editor.deleted'))}
          />
        )
      }
      footer={
        <>
          {inFocus && <FieldError message={errors.root?.message} />}
          <Button
            label={t('locks.editor.save')}
            busy={isSubmitting}
            onPress={form.handleSubmit(save, (wrong) =>
              scrollToFirst(Object.keys(wrong))
            )}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <Box ref={contentRef} tw="gap-4">
          {inFocus && !isNew && (
            <Banner icon={Timer} message={t('locks.errors.focus')} />
          )}
          <Box ref={placeOf('name')}>
            <NameField />
          </Box>
          <Box ref={placeOf('apps', 'sites', 'siteText')}>
            <TargetsSection />
          </Box>
          <Box ref={placeOf('schedule')}>
            <ScheduleSection />
          </Box>
          <PriceSection />
          <Box ref={placeOf('deckIds')}>
            <OptionsSection isNew={isNew} />
          </Box>
        </Box>
      </FormProvider>
      <DiscardGuard unsaved={isDirty && !finished} />
    </PushedScreen>
  );
}
