import { freeRoomIn } from '@earnstile/core';
import type { Draft } from '@earnstile/formats';
import { Box, Button, card, Icon, Press, Screen, Text } from '@earnstile/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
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

/** Choosing as many cards as fit without Pro. The first ones start out chosen. */
export function KeepCards({
  drafts,
  duplicates,
  saving,
  onClose,
}: KeepCardsProps): ReactNode {
  const { t } = useTranslation();
  const [room] = useState(freeRoomIn(saving.into));
  const sound = useMemo(
    () => drafts.filter(({ problems }) => problems.length === 0),
    [drafts]
  );
  const [chosen, setChosen] = useState<ReadonlySet<Draft>>(
    () =>
      new Set(sound.filter(({ key }) => !duplicates.has(key)).slice(0, room))
  );

  function toggle(draft: Draft): void {
    const next = new Set(chosen);
    if (!next.delete(draft)) next.add(draft);
    setChosen(next);
  }

  const footer = (
    <Box tw="gap-1">
      <Box tw="flex-row items-center">
        <Text role="status" variant="label" tw="flex-1">
          {t('create.check.chosen', { part: chosen.size, total: room })}
        </Text>
        <Button
          size="sm"
          variant="ghost"
          tw="-me-4"
          label={t('create.check.clear')}
          onPress={() => setChosen(new Set())}
        />
      </Box>
      <Button
        label={t('create.check.saveChosen', { count: chosen.size })}
        disabled={chosen.size === 0}
        busy={saving.state !== 'unsaved'}
        onPress={() =>
          void saving.save(sound.filter((draft) => chosen.has(draft)))
        }
      />
    </Box>
  );

  return (
    <Screen
      scroll={false}
      header={
        <CloseBar
          title={t('create.check.keep', { count: room })}
          onClose={onClose}
        />
      }
      footer={footer}
    >
      <CardList
        data={sound}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => {
          const checked = chosen.has(item);
          const disabled = !checked && chosen.size >= room;
          return (
            <Press
              role="checkbox"
              aria-checked={checked}
              disabled={disabled}
              tw={card({
                variant: disabled ? 'quiet' : 'plain',
                className: 'flex-row items-center py-3',
              })}
              onPress={() => toggle(item)}
            >
              <CardSummary card={item.card} />
              <Icon
                size={24}
                glyph={checked ? CircleCheck : Circle}
                color={checked ? 'accent-ink' : 'edge'}
              />
            </Press>
          );
        }}
      />
    </Screen>
  );
}
