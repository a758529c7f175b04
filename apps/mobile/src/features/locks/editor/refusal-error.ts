import type { SaveLockRefusal } from '@earnstile/core';
import type { TFunction } from 'i18next';
import type { BlockerLimits } from '../../../services';
import type { LockForm } from './lock-form';

/** What to say of a refused save, and beside which field. */
export function refusalError(
  t: TFunction,
  refusal: Exclude<SaveLockRefusal, 'needs-pro'>,
  limits?: BlockerLimits
): { field: keyof LockForm | 'root'; message: string } {
  switch (refusal) {
    case 'focus':
      return { field: 'root', message: t('locks.errors.focus') };
    case 'essential-app':
      return { field: 'apps', message: t('locks.picker.essential') };
    case 'too-many-apps':
      return {
        field: 'apps',
        message: t('locks.errors.tooManyApps', { limit: limits?.apps }),
      };
    case 'too-many-sites':
      return {
        field: 'sites',
        message: t('locks.errors.tooManySites', { limit: limits?.sites }),
      };
    case 'too-many-windows':
      return {
        field: 'schedule',
        message: t('locks.errors.tooManyRanges', { limit: limits?.windows }),
      };
  }
}
