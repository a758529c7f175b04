import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@earnstile/i18n';
import {
  Box,
  CheckRow,
  Group,
  Row,
  Segmented,
  Sheet,
  Text,
} from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { CARD_COUNTS } from './plan-parts';

export interface Options {
  language: Language;
  count: number;
}

interface DeckOptionsProps {
  options: Options;
  onChange: (options: Options) => void;
}

export function DeckOptions({
  options,
  onChange,
}: DeckOptionsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Group>
        <Box tw="gap-2.5 pb-4 pt-3">
          <Text variant="strong" aria-hidden>
            {t('ai.count')}
          </Text>
          <Segmented<number>
            label={t('ai.count')}
            options={CARD_COUNTS.map((value) => ({
              value,
              label: formats.number(value),
            }))}
            value={options.count}
            onChange={(count) => onChange({ ...options, count })}
          />
        </Box>
        <Row
          title={t('ai.language')}
          value={LANGUAGE_NAMES[options.language]}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <Sheet
        open={choosing}
        title={t('ai.language')}
        onClose={() => setChoosing(false)}
      >
        <Group role="radiogroup" aria-label={t('ai.language')}>
          {LANGUAGES.map((language) => (
            <CheckRow
              key={language}
              role="radio"
              title={LANGUAGE_NAMES[language]}
              checked={language === options.language}
              onPress={() => {
                onChange({ ...options, language });
                setChoosing(false);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
