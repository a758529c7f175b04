import { Box, Button, IconButton, Text } from '@earnstile/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardValues } from './card-values';
import { FormText } from './form-text';

const MAX_WRONG_ANSWERS = 3;

export function WrongAnswersField(): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<CardValues, 'wrong'>({
    name: 'wrong',
  });
  return (
    <Box tw="gap-3">
      {fields.map(({ id }, index) => {
        const label = t('decks.card.wrong', { number: index + 1 });
        return (
          <FormText
            key={id}
            name={`wrong.${index}.text`}
            label={label}
            trailing={
              <IconButton
                icon={X}
                color="muted"
                tw="-me-3"
                label={t('decks.card.remove', { what: label })}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {fields.length < MAX_WRONG_ANSWERS && (
        <Button
          size="sm"
          variant="quiet"
          icon={Plus}
          label={t('decks.card.addWrong')}
          onPress={() => append({ text: '' })}
        />
      )}
      {fields.length === 0 && (
        <Text variant="detail" color="muted">
          {t('decks.card.wrongHelp')}
        </Text>
      )}
    </Box>
  );
}
