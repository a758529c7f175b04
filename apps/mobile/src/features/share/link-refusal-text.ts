import {
  MAX_LINK_LENGTH,
  MAX_UNPACKED_LINK_BYTES,
} from '@earnstile/formats/limits';
import type { LinkRefusal } from '@earnstile/formats/links';
import type { TFunction } from 'i18next';
import { refusalText } from '../create/refusal-text';

export function getLinkRefusalText(t: TFunction, reason: LinkRefusal): string {
  switch (reason) {
    case 'not-a-link':
    case 'link-too-long':
    case 'cut-off':
    case 'damaged':
      return t(`share.refusal.${reason}`, { length: MAX_LINK_LENGTH });
    default:
      return refusalText(t, reason, MAX_UNPACKED_LINK_BYTES);
  }
}
