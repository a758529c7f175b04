import { freeRoomIn } from '@earnstile/core';
import type { Draft } from '@earnstile/formats';
import {
  Box,
  Button,
  card,
  CheckMark,
  Press,
  Screen,
  Text,
} from '@earnstile/ui';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { CardList } from '../decks/card-list';
import { CardSummary } from '../decks/card-summary';
import type { Duplicates } from './use-duplicates';
import type { Saving } from './use-saving';

interface KeepCardsProps {
  drafts: readonly Draft[];
  duplicates: Duplicates;
  saving: Saving;
  onClose: () => void;
}

/** Selects drafts up to the free card limit, with the first ones preselected. */
export function KeepCards({
  drafts,
  duplicates,
  saving,
  onClose,
}: KeepCardsProps): ReactNode {
  const { t } = useTranslation();
  const [capacity] = useState(freeRoomIn(saving.into));
  const validDrafts = useMemo(
    () => drafts.filter(({ problems }) => problems.length === 0),
    [drafts]
  );
  const [selection, setSelection] = useState<ReadonlySet<Draft>>(
    () =>
      new Set(
        validDrafts.filter(({ key }) => !duplicates.has(key)).slice(0, capacity)
      )
  );

  // The system's Back returns to the review list instead of leaving the route.
  usePreventRemove(saving.state !== 'saved', onClose);

  function toggleDraft(draft: Draft): void {
    const next = new Set(selection);
    if (!next.delete(draft)) next.add(draft);
    setSelection(next);
  }

  const footer = (
    <Box tw="gap-1">
      <Box tw="flex-row items-center">
        <Text role="status" variant="label" tw="flex-1">
          {t('create.check.chosen', { part: selection.size, total: capacity })}
        </Text>
        <Button
          size="sm"
          variant="ghost"
          tw="-me-4"
          label={t('create.check.clear')}
          onPress={() => setSelection(new Set())}
        />
      </Box>
      <Button
        label={t('create.check.saveChosen', { count: selection.size })}
        disabled={selection.size === 0}
        busy={saving.state !== 'unsaved'}
        onPress={() =>
          void saving.save(validDrafts.filter((draft) => selection.has(draft)))
        }
      />
    </Box>
  );

  return (
    <Screen
      scroll={false}
      header={
        <CloseBar
          title={t('create.check.keep', { count: capacity })}
          onClose={onClose}
        />
      }
      footer={footer}
    >
      <CardList
        data={validDrafts}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => {
          const checked = selection.has(item);
          const disabled = !checked && selection.size >= capacity;
          return (
            <Press
              role="checkbox"
              aria-checked={checked}
              disabled={disabled}
              tw={card({
                variant: disabled ? 'quiet' : 'plain',
                className: 'flex-row items-center py-3',
              })}
              onPress={() => toggleDraft(item)}
            >
              <CardSummary card={item.card} />
              <CheckMark
                role="checkbox"
                checked={checked}
                disabled={disabled}
              />
            </Press>
          );
        }}
      />
    </Screen>
  );
}
