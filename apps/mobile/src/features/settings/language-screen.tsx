import { chooseLanguage, LANGUAGE_NAMES, LANGUAGES } from '@earnstile/i18n';
import { Box, CheckRow, Group } from '@earnstile/ui';
import { useLocales } from 'expo-localization';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { useApp, useStore } from '../../store';
import { saveSettings } from './actions';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const chosen = useApp(({ profile }) => profile.settings.uiLanguage);
  const device = chooseLanguage(useLocales().map((each) => each.languageTag));
  // One order in every language, so that choosing does not move the list.
  const alphabet = new Intl.Collator('en');
  const languages = [...LANGUAGES].sort((a, b) =>
    alphabet.compare(LANGUAGE_NAMES[a], LANGUAGE_NAMES[b])
  );
  const choose = (uiLanguage: string | null): void =>
    void saveSettings(store, { uiLanguage });

  return (
    <PushedScreen title={t('settings.language')} parent="/settings">
      <Box role="radiogroup" aria-label={t('settings.language')} tw="gap-4">
        <Group>
          <CheckRow
            role="radio"
            icon={Smartphone}
            title={t('settings.deviceLanguage')}
            detail={LANGUAGE_NAMES[device]}
            checked={chosen === null}
            onPress={() => choose(null)}
          />
        </Group>
        <Group>
          {languages.map((language) => (
            <CheckRow
              key={language}
              role="radio"
              title={LANGUAGE_NAMES[language]}
              accessibilityLanguage={language}
              checked={chosen === language}
              onPress={() => choose(language)}
            />
          ))}
        </Group>
      </Box>
    </PushedScreen>
  );
}
