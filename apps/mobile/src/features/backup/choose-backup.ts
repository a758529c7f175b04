import type { Backup, BackupRefusal } from '@earnstile/formats/backup';
import { MAX_BACKUP_BYTES } from '@earnstile/formats/limits';
import { pickFile } from '../../device/pick-file';

export type ChosenBackup =
  | { ok: true; backup: Backup }
  | { ok: false; reason: BackupRefusal | 'unreadable' };

/** Asks for a file and checks it, changing nothing. Null if none was chosen. */
export async function chooseBackup(): Promise<ChosenBackup | null> {
  const picked = await pickFile(MAX_BACKUP_BYTES);
  if (!picked.ok) {
    const { reason } = picked;
    return reason === 'cancelled' ? null : { ok: false, reason };
  }
  return import('@earnstile/formats/backup').then(
    ({ readBackup }) => readBackup(picked.bytes),
    () => ({ ok: false, reason: 'unreadable' })
  );
}
