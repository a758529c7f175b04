import type { Draft } from '@earnstile/formats';
import { Box, Button, IconButton, Sheet } from '@earnstile/ui';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardFields } from '../decks/card-form/card-fields';
import { toCard } from '../decks/card-form/card-values';
import type { OnPicture } from '../decks/card-form/picture-field';
import { useCardForm } from '../decks/card-form/use-card-form';
import type { Drafting } from './use-drafts';

interface DraftSheetProps {
  draft: Draft;
  drafting: Drafting;
  onPicture: OnPicture;
  onClose: () => void;
}

/** Edits one draft. Closing applies the edit unvalidated, so it may be flagged. */
export function DraftSheet({
  draft,
  drafting,
  onPicture,
  onClose,
}: DraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useCardForm(draft.card);
  const { handleSubmit } = form;

  // A no-op submit shows a flagged draft's errors and focuses the first one.
  useEffect(() => {
    if (draft.problems.length > 0) void handleSubmit(() => undefined)();
  }, [draft, handleSubmit]);

  function applyEdit(): void {
    drafting.edit(draft.key, toCard(form.getValues()));
    onClose();
  }

  function removeDraft(): void {
    drafting.remove([draft.key]);
    onClose();
  }

  return (
    <Sheet
      open
      title={t('decks.card.edit')}
      onClose={form.formState.isDirty ? applyEdit : onClose}
      footer={
        <Box tw="flex-row gap-2">
          <IconButton
            filled
            icon={Trash}
            color="wrong"
            tw="h-14 w-14 rounded-lg"
            label={t('create.check.remove')}
            onPress={removeDraft}
          />
          <Button
            tw="flex-1"
            label={t('common.done')}
            onPress={() => void handleSubmit(applyEdit)()}
          />
        </Box>
      }
    >
      <CardFields form={form} onPicture={onPicture} />
    </Sheet>
  );
}
