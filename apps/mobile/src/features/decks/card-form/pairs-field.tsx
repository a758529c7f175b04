import { MAX_PAIRS, MIN_PAIRS } from '@earnstile/core';
import { Box, Button, FieldError, IconButton } from '@earnstile/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BLANK_PAIR, type CardValues } from './card-values';
import { FormText } from './form-text';
import { useFieldProblem } from './use-card-form';

const SIDES = ['left', 'right'] as const;

export function PairsField(): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<CardValues, 'pairs'>({
    name: 'pairs',
  });
  return (
    <Box tw="gap-3">
      {fields.map(({ id }, index) => {
        const labelOf = (side: 'left' | 'right'): string =>
          t(`decks.card.${side}`, { number: index + 1 });
        return (
          <Box key={id} tw="flex-row items-end gap-2">
            {SIDES.map((side) => (
              <Box key={side} tw="flex-1">
                <FormText
                  name={`pairs.${index}.${side}`}
                  within="pairs"
                  label={labelOf(side)}
                />
              </Box>
            ))}
            {fields.length > MIN_PAIRS && (
              <IconButton
                icon={X}
                color="muted"
                tw="-mx-2 mb-1"
                label={t('decks.card.remove', { what: labelOf('left') })}
                onPress={() => remove(index)}
              />
            )}
          </Box>
        );
      })}
      <FieldError message={useFieldProblem('pairs')} />
      {fields.length < MAX_PAIRS && (
        <Button
          size="sm"
          variant="quiet"
          icon={Plus}
          label={t('decks.card.addPair')}
          onPress={() => append(BLANK_PAIR)}
        />
      )}
    </Box>
  );
}
