import { deckTitleSchema, MAX_TITLE_LENGTH } from '@earnstile/core';
import { Button, Sheet, TextField } from '@earnstile/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

const nameSchema = z.object({ name: deckTitleSchema });

interface NameSheetProps {
  title: string;
  name: string;
  submitLabel: string;
  onSubmit: (name: string) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a deck's name. It is open for as long as it is mounted. */
export function NameSheet({
  name,
  submitLabel,
  onSubmit,
  children,
  ...sheet
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name },
  });
  const submit = (): void =>
    void handleSubmit((values) => onSubmit(values.name))();
  return (
    <Sheet
      open
      {...sheet}
      footer={
        <Button
          label={submitLabel}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            autoFocus={!children}
            label={t('decks.name')}
            value={field.value}
            error={fieldState.error && t('decks.nameMissing')}
            maxLength={MAX_TITLE_LENGTH}
            returnKeyType="done"
            onChangeText={field.onChange}
            onSubmitEditing={submit}
          />
        )}
      />
      {children}
    </Sheet>
  );
}
