import type { Settings } from '@earnstile/core';
import {
  createTranslator,
  isRightToLeft,
  getScript,
  type Translator,
} from '@earnstile/i18n';
import {
  Direction,
  loadFonts,
  ThemeProvider,
  type UiLocale,
} from '@earnstile/ui';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { TranslatorContext } from './locale';

interface PresentationProps extends Pick<
  Settings,
  'uiLanguage' | 'appearance'
> {
  children: ReactNode;
}

async function prepare(
  uiLanguage: string | null,
  deviceTags: string[]
): Promise<Translator> {
  const translator = await createTranslator(uiLanguage, deviceTags);
  // The system's font is better than no app.
  await loadFonts(getScript(translator.language)).catch(() => undefined);
  return translator;
}

function uiLocaleOf({ language, i18n: { t } }: Translator): UiLocale {
  return {
    script: getScript(language),
    rtl: isRightToLeft(language),
    words: {
      close: t('common.close'),
      cancel: t('common.cancel'),
      loading: t('common.loading'),
      less: (what) => t('common.less', { what }),
      more: (what) => t('common.more', { what }),
    },
  };
}

/** Provides the language, its fonts and direction, and the theme. */
export function Presentation({
  uiLanguage,
  appearance,
  children,
}: PresentationProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceTags = useLocales()
    .map((locale) => locale.languageTag)
    .join();
  const [translator, setTranslator] = useState<Translator>();
  const locale = useMemo(
    () => translator && uiLocaleOf(translator),
    [translator]
  );

  useEffect(() => {
    let wanted = true;
    void prepare(uiLanguage, deviceTags.split(',')).then((next) => {
      if (!wanted) return;
      if (Platform.OS === 'web') document.documentElement.lang = next.language;
      setTranslator(next);
    });
    return () => {
      wanted = false;
    };
  }, [uiLanguage, deviceTags]);

  if (!translator || !locale) return null;
  return (
    <TranslatorContext value={translator}>
      <I18nextProvider i18n={translator.i18n}>
        <ThemeProvider
          scheme={appearance === 'system' ? systemScheme : appearance}
          locale={locale}
        >
          <Direction tw="flex-1 bg-page">{children}</Direction>
        </ThemeProvider>
      </I18nextProvider>
    </TranslatorContext>
  );
}
