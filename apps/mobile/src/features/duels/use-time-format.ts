import { DUEL_RESOLUTION_MS, MISS_PENALTY_MS, SECOND } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';

export const MISS_PENALTY_SECONDS = MISS_PENALTY_MS / SECOND;

/** Returns a formatter of duel times: 41200 becomes `0:41.2`. */
export function useTimeFormat(): (timeMs: number) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return (timeMs) => {
    const fractionMs = timeMs % SECOND;
    return t('duels.time', {
      clock: formats.countdown(timeMs - fractionMs),
      tenths: Math.floor(fractionMs / DUEL_RESOLUTION_MS),
    });
  };
}
