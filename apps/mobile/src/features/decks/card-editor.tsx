import type { Card, CardContent, Deck } from '@earnstile/core';
import { Box, Button, Confirm, IconButton } from '@earnstile/ui';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../shell/discard-guard';
import { PushedScreen } from '../../shell/pushed-screen';
import { CardFields } from './card-form/card-fields';
import { toCard } from './card-form/card-values';
import { CardPreview } from './card-preview';
import { deckHref } from './open-deck';
import { UnsavedPictures } from './unsaved-pictures';
import { useCardEditor } from './use-card-editor';

interface CardEditorProps {
  deck: Deck;
  cards: readonly Card[];
  /** Without one, a new card is written. */
  card?: Card;
}

export function CardEditor({ deck, cards, card }: CardEditorProps): ReactNode {
  const { t } = useTranslation();
  const editor = useCardEditor(deck.id, card);
  const [previewed, setPreviewed] = useState<CardContent | null>(null);
  const [deleting, setDeleting] = useState(false);
  const preview = editor.form.handleSubmit((values) =>
    setPreviewed(toCard(values))
  );

  const actions = (
    <>
      <IconButton
        icon={Eye}
        label={t('decks.card.preview')}
        onPress={() => void preview()}
      />
      {card && (
        <IconButton
          icon={Trash}
          label={t('decks.card.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
    </>
  );
  const footer = (
    <Box tw="flex-row flex-wrap gap-2">
      {!card && (
        <Button
          variant="outline"
          tw="shrink grow basis-44 px-2"
          label={t('decks.card.saveAndAdd')}
          disabled={editor.busy}
          onPress={() => editor.save('add-another')}
        />
      )}
      <Button
        tw="grow"
        label={t('common.save')}
        busy={editor.busy}
        onPress={() => editor.save('leave')}
      />
    </Box>
  );

  return (
    <UnsavedPictures value={editor.pictures}>
      <PushedScreen
        title={t(card ? 'decks.card.edit' : 'decks.card.new')}
        parent={deckHref(deck.id)}
        actions={actions}
        footer={footer}
      >
        <CardFields form={editor.form} onPicture={editor.setPicture} />
      </PushedScreen>
      {previewed && (
        <CardPreview
          card={previewed}
          deck={cards.filter(({ id }) => id !== card?.id)}
          deckTitle={deck.title}
          onClose={() => setPreviewed(null)}
        />
      )}
      <Confirm
        destructive
        open={deleting}
        title={t('decks.card.deleteTitle')}
        message={t('decks.card.deleteMessage')}
        confirmLabel={t('decks.card.delete')}
        onClose={() => setDeleting(false)}
        onConfirm={() => {
          setDeleting(false);
          void editor.remove();
        }}
      />
      <DiscardGuard unsaved={editor.unsaved} />
    </UnsavedPictures>
  );
}
