import type { LinkRefusal } from '@earnstile/formats/links';
import { Banner, Button, IconButton } from '@earnstile/ui';
import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PushedScreen } from '../../shell/pushed-screen';
import { PasteField } from '../create/paste-field';
import { getLinkRefusalText } from './link-refusal-text';
import { useLinks } from './use-links';

export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<LinkRefusal>();

  function changeText(value: string): void {
    setText(value);
    setRefusal(undefined);
  }

  function openLink(): void {
    if (!links) return;
    const content = links.readLink(text);
    if (!content.ok) return setRefusal(content.reason);
    Keyboard.dismiss();
    changeText('');
    const route = content.kind === 'deck' ? 'deck' : 'duel';
    router.push(`/${route}#${links.extractFragment(text)}`);
  }

  return (
    <PushedScreen
      title={t('share.receive.title')}
      parent="/decks"
      footer={
        <Button
          label={t('share.receive.open')}
          disabled={!links || text.trim() === ''}
          onPress={openLink}
        />
      }
    >
      <PasteField
        tw="h-32"
        label={t('share.receive.label')}
        hint={t('share.receive.hint')}
        value={text}
        onChangeText={changeText}
        trailing={
          text !== '' && (
            <IconButton
              icon={X}
              color="muted"
              tw="-me-3 self-start"
              label={t('create.check.clear')}
              onPress={() => changeText('')}
            />
          )
        }
        {...(refusal && { error: getLinkRefusalText(t, refusal) })}
      />
      <Banner icon={FileArchive} message={t('share.receive.fileHint')} />
    </PushedScreen>
  );
}
