import type { FocusLength } from '@earnstile/core';
import {
  Appear,
  Box,
  Button,
  FieldError,
  Icon,
  NightScreen,
  Text,
  Ticket,
} from '@earnstile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { joinWithDots } from '../../shell/locale';
import { showToast } from '../../shell/toast';
import type { ShareResult } from '../../services';
import { useAndroidBack } from '../../shell/use-android-back';
import { useServices } from '../../store';
import { newExitKey } from './actions';

interface ExitKeyStepProps {
  length: FocusLength;
  onSent: (key: string) => void;
  onCancel: () => void;
}

/** The key exists only while this shows, and is a new one each time. */
export function ExitKeyStep({
  length,
  onSent,
  onCancel,
}: ExitKeyStepProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [key] = useState(newExitKey);
  const [result, setResult] = useState<ShareResult | 'failed'>();
  const sent = result === 'shared' || result === 'copied';
  useAndroidBack(onCancel);

  const send = async (): Promise<void> => {
    const shared = await sharing
      .shareText(t('focus.key.text', { key }))
      .catch(() => 'failed' as const);
    if (shared === 'copied') showToast(t('focus.key.copied'));
    setResult(shared);
  };

  return (
    <NightScreen
      header={<CloseBar title={t('focus.strict')} onClose={onCancel} />}
      footer={
        <>
          {result === 'failed' && (
            <FieldError message={t('focus.key.failed')} />
          )}
          <Button
            variant={sent ? 'outline' : 'primary'}
            icon={Send}
            label={t('focus.key.send')}
            onPress={send}
          />
          <Button
            label={t('focus.key.confirm')}
            variant={sent ? 'primary' : 'outline'}
            disabled={result === undefined}
            onPress={() => onSent(key)}
          />
        </>
      }
    >
      <Box tw="grow justify-center gap-6">
        <Box tw="gap-2">
          <Text role="heading" aria-level={2} variant="title" tw="text-center">
            {t('focus.key.title')}
          </Text>
          <Text variant="detail" color="muted" tw="text-center">
            {t('focus.key.message')}
          </Text>
        </Box>
        <Appear by="drop" tw="w-full max-w-80 self-center">
          <Ticket
            tone="paper"
            shape="upright"
            end={
              <Text variant="label" color="navy" tw="text-center">
                {joinWithDots(
                  t('common.minutes', { minutes: length }),
                  t('focus.key.once')
                )}
              </Text>
            }
          >
            <Icon glyph={KeyRound} size={28} color="navy" />
            <Text variant="overline" color="navy" tw="pt-2">
              {t('focus.key.label')}
            </Text>
            <Text
              testID="exit-key"
              variant="figure"
              color="navy"
              tw="tracking-[3px]"
            >
              {key}
            </Text>
          </Ticket>
        </Appear>
      </Box>
    </NightScreen>
  );
}
