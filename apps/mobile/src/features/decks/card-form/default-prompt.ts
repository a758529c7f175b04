import type { CardMode } from '@earnstile/core';
import type { TFunction } from 'i18next';

/** Returns the prompt that a new card of `mode` starts with, if any. */
export function getDefaultPrompt(t: TFunction, mode: CardMode): string {
  return mode === 'match' || mode === 'picture'
    ? t(`create.check.${mode}Prompt`)
    : '';
}
