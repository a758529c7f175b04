import { Box, FieldError, Segmented, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardValues } from './card-values';
import { useFieldProblem } from './use-card-form';

const VERDICTS = ['true', 'false'] as const;

export function TruthField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<CardValues, 'truth'>({ name: 'truth' });
  return (
    <Box tw="gap-1.5">
      <Text variant="label" aria-hidden>
        {t('decks.card.answer')}
      </Text>
      <Segmented
        label={t('decks.card.answer')}
        options={VERDICTS.map((value) => ({
          value,
          label: t(`decks.card.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={useFieldProblem('truth')} />
    </Box>
  );
}
