import { SECOND, type FocusSession } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { FocusDial } from './focus-dial';

/** The ring, the time left and what it means. It fills a `NightScreen`. */
export function FocusCountdown({ focus }: { focus: FocusSession }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const length = focus.endsAt - focus.startedAt;
  const left = useApp(({ now }) =>
    Math.min(Math.max(focus.endsAt - now, 0), length)
  );
  return (
    <Box tw="grow items-center justify-center gap-8">
      <Box accessible role="timer">
        <FocusDial
          share={left / length}
          duration={SECOND}
          figure={formats.countdown(left)}
          caption={t('focus.until', { time: formats.time(focus.endsAt) })}
        />
      </Box>
      <Box tw="max-w-full gap-2">
        <Text role="heading" variant="title" tw="text-center">
          {t('focus.running')}
        </Text>
        <Text variant="detail" color="muted" tw="text-center">
          {t('focus.about')}
        </Text>
      </Box>
    </Box>
  );
}
