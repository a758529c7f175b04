import type { AskAs } from '@earnstile/formats';
import { Section, Segmented, Text, type Option } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OptionProps } from './option-buttons';

export function AskOption({ drafting }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const ways: Option<AskAs>[] = [
    { value: 'auto', label: t('create.check.auto') },
    { value: 'typed', label: t('decks.mode.typed') },
    { value: 'choice', label: t('decks.mode.choice') },
  ];
  return (
    <Section title={t('create.check.ask')}>
      <Segmented
        label={t('create.check.ask')}
        options={ways}
        value={drafting.options.ask}
        onChange={(ask) => drafting.changeOptions({ ask })}
      />
      <Text variant="detail" color="muted">
        {t('create.check.autoHelp')}
      </Text>
    </Section>
  );
}
