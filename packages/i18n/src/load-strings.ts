import en from './locales/en.json';
import type { Language } from './languages';

export type Strings = typeof en;

export async function loadStrings(_language: Language): Promise<object> {
  return en;
}
