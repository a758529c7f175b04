import {
  Badge,
  Button,
  CheckRow,
  Group,
  Row,
  Sheet,
  Text,
} from '@earnstile/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../../shell/locale';
import { openPaywall } from '../../pro/open-paywall';
import { toggled } from '../toggled';
import { useDeckChoices } from './use-deck-choices';

interface DecksFieldProps {
  deckIds: string[];
  onChange: (deckIds: string[]) => void;
}

export function DecksField({ deckIds, onChange }: DecksFieldProps): ReactNode {
  const { t } = useTranslation();
  const choices = useDeckChoices();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const chosen = choices.filter(({ id }) => deckIds.includes(id));

  const offerPro = (): void => {
    close();
    openPaywall('themedDecks');
  };

  return (
    <>
      <Row
        icon={Layers}
        title={t('locks.editor.decks')}
        detail={joinWithDots(...chosen.map(({ title }) => title))}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        open={choosing}
        title={t('locks.editor.decks')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <Text variant="detail" color="muted">
          {t('locks.editor.decksHint')}
        </Text>
        <Group>
          {choices.map(({ id, title, cardCount, needsPro }) => {
            const row = {
              title,
              detail: t('common.cards', { count: cardCount }),
            };
            const checked = deckIds.includes(id);
            return needsPro && !checked ? (
              <Row
                key={id}
                {...row}
                trailing={<Badge tone="accent" label={t('common.pro')} />}
                onPress={offerPro}
              />
            ) : (
              <CheckRow
                key={id}
                {...row}
                checked={checked}
                onPress={() => onChange(toggled(deckIds, id))}
              />
            );
          })}
        </Group>
      </Sheet>
    </>
  );
}
