import { REQUEST_LIMITS } from '@earnstile/relay-client';
import { Segmented, TextField } from '@earnstile/ui';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasteField } from '../create/paste-field';
import { AiForm, type AiTabProps } from './ai-form';
import { MAX_TEXT } from './plan-parts';

const MAX_LENGTHS = { topic: REQUEST_LIMITS.topic, notes: MAX_TEXT };

export function TopicTab(props: AiTabProps): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<'topic' | 'notes'>('topic');
  const [typed, setTyped] = useState({ topic: '', notes: '' });
  const text = typed[kind].trim();
  const tooLong = text.length > MAX_LENGTHS[kind];

  const field = {
    label: t(`ai.${kind}.label`),
    value: typed[kind],
    onChangeText: (value: string) => setTyped({ ...typed, [kind]: value }),
    ...(tooLong && { error: t('ai.tooLong', { number: MAX_LENGTHS[kind] }) }),
  };

  return (
    <AiForm
      {...props}
      material={text && !tooLong ? { kind, text } : null}
      filled={!!(typed.topic + typed.notes).trim()}
    >
      <Segmented
        label={t('ai.topic.tab')}
        options={[
          { value: 'topic', label: t('ai.topic.name'), icon: Lightbulb },
          { value: 'notes', label: t('ai.notes.name'), icon: NotebookText },
        ]}
        value={kind}
        onChange={setKind}
      />
      {kind === 'topic' ? (
        <TextField hint={t('ai.topic.hint')} {...field} />
      ) : (
        <PasteField tw="h-32" {...field} />
      )}
    </AiForm>
  );
}
