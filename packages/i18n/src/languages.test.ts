import { chooseLanguage, isRightToLeft, LANGUAGES } from './languages';

test.each([
  ['de-AT', 'de'],
  ['pt-PT', 'pt-BR'],
  ['nn-NO', 'nb'],
  ['iw_IL', 'he'],
  ['in-ID', 'id'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-US', 'zh-Hant'],
])('maps the device tag %s to %s', (tag, expected) => {
  expect(chooseLanguage([tag])).toBe(expected);
});

test('skips unsupported device languages', () => {
  expect(chooseLanguage(['fil-PH', 'es-ES', 'en-US'])).toBe('es');
});

test('falls back to English when no device language is supported', () => {
  expect(chooseLanguage(['sw-KE'])).toBe('en');
});

test('mirrors only Arabic, Persian and Hebrew', () => {
  expect(LANGUAGES.filter(isRightToLeft)).toEqual(['ar', 'fa', 'he']);
});
