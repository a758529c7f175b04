import type { ReadRefusal } from '@earnstile/formats';
import {
  MAX_CARDS,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  MEGABYTE,
} from '@earnstile/formats/limits';
import type { TFunction } from 'i18next';
import type { PickFileRefusal } from '../../device/pick-file';

/** Whoever cancelled knows why nothing came of it. */
export type Refusal = Exclude<ReadRefusal | PickFileRefusal, 'cancelled'>;

export const STATED_LIMITS = {
  size: MAX_FILE_BYTES / MEGABYTE,
  cards: MAX_CARDS,
};

/** Why a file, a link or pasted text gave no cards. A link unpacks to less. */
export function refusalText(
  t: TFunction,
  reason: Refusal,
  maxUnpackedBytes = MAX_UNPACKED_BYTES
): string {
  return t(`create.refusal.${reason}`, {
    ...STATED_LIMITS,
    unpacked: maxUnpackedBytes / MEGABYTE,
  });
}
