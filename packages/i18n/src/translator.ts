import 'intl-pluralrules';
import { createInstance, type FormatterModule, type i18n } from 'i18next';
import { createFormats, type Formats } from './formats';
import { chooseLanguage, type Language } from './languages';
import { loadStrings, type Strings } from './load-strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export interface Translator {
  language: Language;
  i18n: i18n;
  formats: Formats;
}

/** Writes every number in a string as the locale does. */
function numberFormatter(formats: Formats): FormatterModule {
  const unused = (): void => undefined;
  return {
    type: 'formatter',
    init: unused,
    add: unused,
    addCached: unused,
    format: (value) =>
      typeof value === 'number' ? formats.number(value) : value,
  };
}

/**
 * Loads one language and no other: the chosen one, or else the device's.
 * Numbers and dates follow the device's region where it speaks that language.
 */
export async function createTranslator(
  chosen: string | null,
  deviceTags: readonly string[]
): Promise<Translator> {
  const language = chooseLanguage(chosen ? [chosen] : deviceTags);
  const regional = deviceTags.find(
    (tag) =>
      tag.startsWith(language.slice(0, 2)) && chooseLanguage([tag]) === language
  );
  const formats = createFormats(regional ?? language);
  const instance = createInstance().use(numberFormatter(formats));
  await instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: await loadStrings(language) } },
    // React escapes what it draws.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return { language, i18n: instance, formats };
}
