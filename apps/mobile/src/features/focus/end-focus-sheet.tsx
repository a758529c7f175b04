import type { FocusSession } from '@earnstile/core';
import { Confirm, TextField } from '@earnstile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { showToast } from '../../shell/toast';
import { useHaptics } from '../../shell/use-haptics';
import { useStore } from '../../store';
import { endFocusEarly } from './actions';

interface EndFocusSheetProps {
  focus: FocusSession;
  onClose: () => void;
}

export function EndFocusSheet({
  focus,
  onClose,
}: EndFocusSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const formats = useFormats();
  const feel = useHaptics();
  const [key, setKey] = useState('');
  const [refusedKey, setRefusedKey] = useState<string>();

  const end = async (): Promise<void> => {
    const outcome = await endFocusEarly(store, key);
    if (outcome === 'saved') showToast(t('focus.end.ended'));
    if (outcome !== 'wrong-key') return;
    feel('wrong');
    setRefusedKey(key);
  };

  return (
    <Confirm
      open
      destructive
      title={t('focus.end.title')}
      message={
        focus.strict
          ? t('focus.end.strictMessage', { time: formats.time(focus.endsAt) })
          : t('focus.end.message')
      }
      confirmLabel={t('focus.end.confirm')}
      cancelLabel={t('focus.end.keep')}
      onClose={onClose}
      onConfirm={end}
    >
      {focus.strict && (
        <TextField
          icon={KeyRound}
          variant="lead"
          label={t('focus.key.label')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          value={key}
          error={key === refusedKey ? t('focus.end.wrongKey') : undefined}
          onChangeText={setKey}
          onSubmitEditing={end}
        />
      )}
    </Confirm>
  );
}
