import { noonOf, type Period } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';

/** "1 Jan – 7 Jan". */
export function useDateRange({
  from,
  to,
}: Pick<Period, 'from' | 'to'>): string {
  const { t } = useTranslation();
  const formats = useFormats();
  return t('stats.range', {
    from: formats.date(noonOf(from), 'day'),
    to: formats.date(noonOf(to), 'day'),
  });
}
