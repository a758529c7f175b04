import { Button } from '@earnstile/ui';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CardValues } from './card-values';
import { FormText } from './form-text';

/** The hint and explanation fields, collapsed at first if both are empty. */
export function OptionalFields(): ReactNode {
  const { t } = useTranslation();
  const { getValues } = useFormContext<CardValues>();
  const [isExpanded, setIsExpanded] = useState(() =>
    getValues(['hint', 'explanation']).some(Boolean)
  );

  if (!isExpanded) {
    return (
      <Button
        size="sm"
        variant="ghost"
        icon={Lightbulb}
        label={t('decks.card.addOptional')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <FormText name="hint" label={t('decks.card.hint')} />
      <FormText
        multiline
        name="explanation"
        label={t('decks.card.explanation')}
        hint={t('decks.card.explanationHelp')}
      />
    </>
  );
}
