import type { FocusSession } from '@earnstile/core';
import { Appear, Button, NightScreen, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { useFormats } from '../../shell/locale';
import { goBack } from '../../shell/navigation';
import { FocusDial } from './focus-dial';

interface FocusDoneProps {
  focus: FocusSession;
  onAgain: () => void;
}

export function FocusDone({ focus, onAgain }: FocusDoneProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <NightScreen
      header={<CloseBar onClose={goBack} />}
      footer={
        <>
          <Button label={t('common.done')} onPress={goBack} />
          <Button
            variant="outline"
            label={t('focus.done.again')}
            onPress={onAgain}
          />
        </>
      }
    >
      <Appear tw="grow items-center justify-center gap-2">
        <FocusDial
          shrinkable
          from={0}
          share={1}
          color="right"
          figure={formats.number(focus.lengthMin)}
          caption={t('common.minuteUnit')}
        />
        <Text role="heading" variant="title" tw="pt-6 text-center">
          {t('focus.done.title')}
        </Text>
        <Text variant="detail" color="muted" tw="text-center">
          {t('focus.end.message')}
        </Text>
      </Appear>
    </NightScreen>
  );
}
