import type { Card, CardContent } from '@earnstile/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../shell/navigation';
import { showToast } from '../../shell/toast';
import { useStore } from '../../store';
import { openPaywall } from '../pro/open-paywall';
import { removeCard, storeCards, storeEditedCard } from './actions';
import { toCard, toValues, type CardValues } from './card-form/card-values';
import { getDefaultPrompt } from './card-form/default-prompt';
import type { OnPicture } from './card-form/picture-field';
import { useCardForm, type CardForm } from './card-form/use-card-form';
import { deckHref } from './open-deck';
import type { PictureFiles } from './picture-files';

const BLANK: CardContent = { mode: 'typed', prompt: '', answer: '' };

type After = 'leave' | 'add-another';

interface CardEditing {
  form: CardForm;
  pictures: PictureFiles;
  setPicture: OnPicture;
  unsaved: boolean;
  busy: boolean;
  save: (after: After) => void;
  remove: () => Promise<void>;
}

/** Writes a new card into a deck, or changes the `card` given. */
export function useCardEditor(deckId: string, card?: Card): CardEditing {
  const { t } = useTranslation();
  const store = useStore();
  const form = useCardForm(card ?? BLANK);
  const [pictures, setPictures] = useState<PictureFiles>(new Map());
  const [done, setDone] = useState<{ after: After }>();
  const { dirtyFields, isSubmitting } = form.formState;
  const { reset, getValues, setFocus } = form;
  const ref = card && { deckId, cardId: card.id };
  const leaving = done?.after === 'leave';

  // Runs as an effect, after the submit ends and `DiscardGuard` is disabled.
  useEffect(() => {
    if (done?.after === 'leave') goBack(deckHref(deckId));
    if (done?.after === 'add-another') {
      setFocus('prompt');
      const mode = getValues('mode');
      reset(toValues({ ...BLANK, mode, prompt: getDefaultPrompt(t, mode) }));
    }
  }, [done, deckId, reset, getValues, setFocus, t]);

  async function save(values: CardValues, after: After): Promise<void> {
    const outcome = await (ref
      ? storeEditedCard(store, ref, toCard(values), pictures)
      : storeCards(store, deckId, [toCard(values)], pictures));
    if (outcome === 'cards') openPaywall(outcome);
    if (outcome !== 'saved') return;
    showToast(t('decks.card.saved', { count: 1 }));
    setDone({ after });
  }

  return {
    form,
    pictures,
    setPicture: (name, bytes) => setPictures(new Map([[name, bytes]])),
    // Trying out the modes of a blank card leaves nothing to lose.
    unsaved:
      !leaving &&
      Object.keys(dirtyFields).some((name) => !!card || name !== 'mode'),
    busy: isSubmitting || leaving,
    save: (after) => void form.handleSubmit((values) => save(values, after))(),
    async remove() {
      if (ref && (await removeCard(store, ref)) === 'saved')
        setDone({ after: 'leave' });
    },
  };
}
