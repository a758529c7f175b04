import type {} from '@earnstile/i18n';
import { createInstance, type ParseKeys } from 'i18next';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALE_DIRECTORY = path.join(
  __dirname,
  '../../packages/i18n/src/locales'
);

/** Reads the file itself, because Playwright cannot `import()` the app's JSON. */
export function getLocaleString(language: string, key: ParseKeys): string {
  const localePath = path.join(LOCALE_DIRECTORY, `${language}.json`);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    initAsync: false,
    resources: {
      [language]: { translation: JSON.parse(readFileSync(localePath, 'utf8')) },
    },
  });
  return i18n.t(key);
}
