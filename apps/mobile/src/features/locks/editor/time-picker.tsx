import { minuteOfDay } from '@earnstile/core';
import { Button, Sheet, useTheme } from '@earnstile/ui';
import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { joinWithDots, useFormats } from '../../../shell/locale';
import { timeOfDay, wallClock } from '../wall-clock';

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

/** The phone's own picker: Android's is a dialog, and iOS's wheels need a sheet. */
export function TimePicker({
  label,
  time,
  onChange,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const value = wallClock(1, minuteOfDay(time));
  const shown = useFormats().time(value);
  const dialog = Platform.OS === 'android';

  const picker = (
    <DateTimePicker
      mode="time"
      value={value}
      display={dialog ? 'default' : 'spinner'}
      is24Hour={uses24hourClock ?? undefined}
      themeVariant={scheme}
      positiveButton={{ label: t('common.ok') }}
      negativeButton={{ label: t('common.cancel') }}
      onDismiss={close}
      onValueChange={(_, picked) => {
        if (dialog) close();
        onChange(timeOfDay(picked));
      }}
    />
  );

  return (
    <>
      <Button
        size="sm"
        variant="quiet"
        label={shown}
        aria-label={joinWithDots(label, shown)}
        onPress={() => setOpen(true)}
      />
      {dialog ? (
        open && picker
      ) : (
        <Sheet
          open={open}
          title={label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
