import { FOCUS_LENGTHS, type FocusLength } from '@earnstile/core';
import { Box, card, Press, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';

interface LengthPickerProps {
  length: FocusLength;
  needsPro: (length: FocusLength) => boolean;
  onChange: (length: FocusLength) => void;
}

export function LengthPicker({
  length,
  needsPro,
  onChange,
}: LengthPickerProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Box
      role="radiogroup"
      aria-label={t('focus.length')}
      tw="flex-row gap-2 pt-2"
    >
      {FOCUS_LENGTHS.map((minutes) => (
        <Press
          key={minutes}
          role="radio"
          aria-checked={minutes === length}
          aria-label={joinWithDots(
            t('common.minutes', { minutes }),
            needsPro(minutes) && t('common.pro')
          )}
          tw={card({
            variant: minutes === length ? 'selected' : 'plain',
            padded: false,
            className: 'flex-1 items-center px-1 pb-3 pt-3.5',
          })}
          onPress={() => onChange(minutes)}
        >
          <Text variant="figure">{formats.number(minutes)}</Text>
          <Text variant="caption" color="muted">
            {t('common.minuteUnit')}
          </Text>
          {needsPro(minutes) && (
            <Box tw="absolute -top-2.5 rounded-full bg-progress px-2 py-px">
              <Text variant="tab" color="navy">
                {t('common.pro')}
              </Text>
            </Box>
          )}
        </Press>
      ))}
    </Box>
  );
}
