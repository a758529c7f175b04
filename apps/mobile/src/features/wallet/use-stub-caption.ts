import { noonOf, type Stub } from '@earnstile/core';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useFormats } from '../../shell/locale';

/** "Stub 0042 · 7 Jan". */
export function useStubCaption({ serial, date }: Stub): string {
  const { t } = useTranslation();
  const formats = useFormats();
  return joinWithDots(
    t('wallet.stub', { serial: formats.serial(serial) }),
    formats.date(noonOf(date), 'day')
  );
}
