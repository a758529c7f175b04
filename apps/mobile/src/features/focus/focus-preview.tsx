import { FOCUS_LENGTHS, MINUTE, type FocusLength } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { FocusDial } from './focus-dial';

const LONGEST = Math.max(...FOCUS_LENGTHS);

/** The dial before the start, wound up further for a longer session. */
export function FocusPreview({ length }: { length: FocusLength }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const time = useApp(({ now }) => formats.time(now + length * MINUTE));
  return (
    <Box tw="grow items-center justify-center gap-4">
      <FocusDial
        shrinkable
        from={0}
        share={length / LONGEST}
        figure={formats.countdown(length * MINUTE)}
        caption={t('focus.until', { time })}
      />
      <Text variant="detail" color="muted" tw="text-center">
        {t('focus.about')}
      </Text>
    </Box>
  );
}
