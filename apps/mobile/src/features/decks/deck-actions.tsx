import type { Deck } from '@earnstile/core';
import {
  Group,
  IconButton,
  Row,
  Sheet,
  type Glyph,
  type Tone,
} from '@earnstile/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../store';
import { DuelDeckButton } from '../duels/duel-deck-button';
import { ShareDeckButton } from '../share/share-deck-button';
import { storeDeckTitle } from './actions';
import { DeleteDeck } from './delete-deck';
import { NameSheet } from './name-sheet';
import { openCreate } from './open-deck';
import { useIsOwnDeck } from './use-deck-cards';

interface DeckAction {
  offered: boolean;
  icon: Glyph;
  title: string;
  tone?: Tone;
  run: () => void;
}

/** The button for all else that can be done with a deck, and its sheets. */
export function DeckActions({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const own = useIsOwnDeck(deck.id);
  const [sheet, setSheet] = useState<'actions' | 'rename' | 'delete'>();
  const close = (): void => setSheet(undefined);

  const all: DeckAction[] = [
    {
      offered: own,
      icon: FileUp,
      title: t('decks.addMany'),
      run: () => openCreate(deck.id),
    },
    {
      offered: own,
      icon: Pencil,
      title: t('decks.rename'),
      run: () => setSheet('rename'),
    },
    {
      offered: own,
      icon: Trash,
      tone: 'wrong',
      title: t('decks.delete'),
      run: () => setSheet('delete'),
    },
  ];
  const actions = all.filter(({ offered }) => offered);
  if (actions.length === 0) return <DuelDeckButton deck={deck} />;

  async function rename(title: string): Promise<void> {
    if ((await storeDeckTitle(store, deck.id, title)) === 'saved') close();
  }

  return (
    <>
      <ShareDeckButton deck={deck} />
      <IconButton
        icon={Ellipsis}
        label={t('decks.actions')}
        onPress={() => setSheet('actions')}
      />
      <Sheet
        open={sheet === 'actions'}
        title={t('decks.actions')}
        onClose={close}
      >
        <Group>
          {actions.map(({ offered, run, ...row }) => (
            <Row
              key={row.title}
              {...row}
              onPress={() => {
                close();
                run();
              }}
            />
          ))}
        </Group>
      </Sheet>
      {sheet === 'rename' && (
        <NameSheet
          title={t('decks.rename')}
          name={deck.title}
          submitLabel={t('common.save')}
          onSubmit={rename}
          onClose={close}
        />
      )}
      {sheet === 'delete' && <DeleteDeck deck={deck} onClose={close} />}
    </>
  );
}
