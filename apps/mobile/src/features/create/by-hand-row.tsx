import { limitOnSaving } from '@earnstile/core';
import { Group, Row } from '@earnstile/ui';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shell/locale';
import { useApp, useStore } from '../../store';
import { storeCards } from '../decks/actions';
import { NameSheet } from '../decks/name-sheet';
import { deckHref } from '../decks/open-deck';
import { openPaywall } from '../pro/open-paywall';

/** Starts an empty deck, for cards written in the editor. */
export function ByHandRow(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const language = useLanguage();
  const limit = useApp((state) => limitOnSaving(state, undefined, 0));
  const [naming, setNaming] = useState(false);

  async function start(title: string): Promise<void> {
    const id = store.newId();
    const outcome = await storeCards(
      store,
      { id, title, language, source: 'own' },
      []
    );
    if (outcome === 'failed') return;
    setNaming(false);
    if (outcome === 'saved') router.replace(deckHref(id));
    if (outcome === 'decks') openPaywall(outcome);
  }

  return (
    <>
      <Group>
        <Row
          icon={PenLine}
          title={t('create.words.byHand')}
          detail={t('create.words.byHandAbout')}
          onPress={() => (limit ? openPaywall(limit) : setNaming(true))}
        />
      </Group>
      {naming && (
        <NameSheet
          title={t('decks.new')}
          name=""
          submitLabel={t('create.title')}
          onSubmit={start}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
