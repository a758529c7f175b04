import { Button, FieldError, Text, TextField } from '@earnstile/ui';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../shell/toast';
import { chatbotPrompt } from './chatbot-prompt';
import { PasteField } from './paste-field';
import { ReadingFooter } from './reading-footer';
import { StepCard } from './step-card';
import { TabBody } from './tab-body';
import type { TabProps } from './tab-props';
import { useReading } from './use-reading';

/** A topic can name the deck; notes cannot. */
const TOPIC = /^.{1,60}$/;

export function ChatbotTab({
  deckId,
  chatbotRequest: request,
  askChatbot,
}: TabProps): ReactNode {
  const { t } = useTranslation();
  const [reply, setReply] = useState('');
  const [copyFailed, setCopyFailed] = useState(false);
  const reading = useReading();
  const material = request.material.trim();

  async function copy(): Promise<void> {
    const copied = await setStringAsync(chatbotPrompt(t, request));
    setCopyFailed(!copied);
    if (copied) showToast(t('create.chatbot.copied'));
  }

  const review = (): void =>
    void reading.read(
      (formats, work) => formats.readChatbotReply(reply, work),
      {
        deckSource: 'import',
        deckId,
        title: TOPIC.exec(material)?.[0],
      }
    );

  return (
    <TabBody
      filled={!!(reply.trim() || material)}
      footer={
        <ReadingFooter reading={reading}>
          <Button
            label={t('create.review')}
            disabled={!reply.trim()}
            onPress={review}
          />
        </ReadingFooter>
      }
    >
      <StepCard step={1} title={t('create.chatbot.copyStep')}>
        <TextField
          multiline
          tw="max-h-40 min-h-12"
          label={t('create.chatbot.material')}
          value={request.material}
          onChangeText={(text) => askChatbot({ ...request, material: text })}
        />
        <Button
          size="sm"
          variant="outline"
          icon={Copy}
          label={t('create.chatbot.copy')}
          onPress={() => void copy()}
        />
        {copyFailed && (
          <>
            <FieldError message={t('create.chatbot.copyFailed')} />
            <Text selectable variant="detail">
              {chatbotPrompt(t, request)}
            </Text>
          </>
        )}
      </StepCard>
      <StepCard step={2} title={t('create.chatbot.pasteStep')}>
        <PasteField
          hideLabel
          tw="h-28"
          label={t('create.chatbot.pasteStep')}
          value={reply}
          onChangeText={(text) => {
            setReply(text);
            reading.setRefusal(null);
          }}
        />
      </StepCard>
    </TabBody>
  );
}
