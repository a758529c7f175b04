import { MAX_TITLE_LENGTH, type Deck } from '@earnstile/core';
import type { Draft, ImportSource } from '@earnstile/formats';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shell/locale';
import { showToast } from '../../shell/toast';
import { useApp, useStore } from '../../store';
import { storeCards } from '../decks/actions';
import type { OnPicture } from '../decks/card-form/picture-field';
import { openDeck } from '../decks/open-deck';
import type { PictureFiles } from '../decks/picture-files';
import { openPaywall } from '../pro/open-paywall';
import type { ReviewAbout } from './open-review';

export interface Saving {
  /** The deck that the cards join. Without one they become a deck of `title`. */
  into?: Deck;
  title: string;
  aimAt: (deck: Deck) => void;
  aimAtNew: (title: string) => void;
  pictures: PictureFiles;
  addPicture: OnPicture;
  state: 'unsaved' | 'saving' | 'saved';
  save: (drafts: readonly Draft[]) => Promise<void>;
}

/** Where the reviewed cards go. Once they are saved, their deck opens. */
export function useSaving(about: ReviewAbout, source: ImportSource): Saving {
  const { t } = useTranslation();
  const store = useStore();
  const uiLanguage = useLanguage();
  const [newId] = useState(store.newId);
  const [intoId, setIntoId] = useState(about.deckId);
  const into = useApp(({ decks }) => decks.find(({ id }) => id === intoId));
  const [title, setTitle] = useState(
    (about.title ?? source.title).trim().slice(0, MAX_TITLE_LENGTH) ||
      t('create.check.untitled')
  );
  const [pictures, setPictures] = useState(source.pictures);
  const [state, setState] = useState<Saving['state']>('unsaved');
  const id = into?.id ?? newId;

  // An effect, so that the guard against leaving is down by then.
  useEffect(() => {
    if (state !== 'saved') return;
    router.dismissTo('/decks');
    openDeck(id);
  }, [state, id]);

  async function save(drafts: readonly Draft[]): Promise<void> {
    setState('saving');
    const language = source.language ?? uiLanguage;
    const outcome = await storeCards(
      store,
      into?.id ?? { id, title, language, source: about.deckSource },
      drafts.map(({ card }) => card),
      pictures
    );
    setState(outcome === 'saved' ? 'saved' : 'unsaved');
    if (outcome === 'saved')
      showToast(t('decks.card.saved', { count: drafts.length }));
    if (outcome === 'decks' || outcome === 'cards') openPaywall(outcome);
  }

  return {
    into,
    title,
    aimAt: (deck) => setIntoId(deck.id),
    aimAtNew(name) {
      setIntoId(undefined);
      setTitle(name);
    },
    pictures,
    addPicture: (name, bytes) =>
      setPictures(new Map(pictures).set(name, bytes)),
    state,
    save,
  };
}
