import { Button } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ByHandRow } from './by-hand-row';
import { PasteField } from './paste-field';
import { ReadingFooter } from './reading-footer';
import { TabBody } from './tab-body';
import type { TabProps } from './tab-props';
import { useReading } from './use-reading';

export function WordListTab({ deckId }: TabProps): ReactNode {
  const { t } = useTranslation();
  const [words, setWords] = useState('');
  const reading = useReading();
  const filled = words.trim() !== '';

  const review = (): void =>
    void reading.read((formats, work) => formats.readWordList(words, work), {
      deckSource: 'own',
      deckId,
    });

  return (
    <TabBody
      filled={filled}
      footer={
        <ReadingFooter reading={reading}>
          <Button
            label={t('create.review')}
            disabled={!filled}
            onPress={review}
          />
        </ReadingFooter>
      }
    >
      <PasteField
        tw="h-52"
        label={t('create.words.label')}
        hint={t('create.words.help')}
        placeholder={t('create.words.example')}
        value={words}
        onChangeText={(text) => {
          setWords(text);
          reading.setRefusal(null);
        }}
      />
      {!deckId && <ByHandRow />}
    </TabBody>
  );
}
