import { mapPictures, picturesIn, restoredData } from '@earnstile/core';
import type { Backup } from '@earnstile/formats/backup';
import type { Outcome, Store } from '../../store';
import { switchNotices } from '../settings/actions';

const isSame = (a: Uint8Array, b: Uint8Array): boolean =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);

/**
 * Writes the backup's pictures beside the present ones, noting in `added` the
 * name each goes by: a new one where another picture has its own.
 */
async function addPictures(
  { services: { pictures }, newId }: Store,
  backup: Backup,
  added: Map<string, string>
): Promise<void> {
  for (const name of picturesIn(backup.snapshot)) {
    const bytes = backup.pictures.get(name);
    if (!bytes) continue;
    const present = await pictures.read(name);
    if (present && isSame(present, bytes)) continue;
    const free = present ? `${newId()}-${name}` : name;
    added.set(name, free);
    await pictures.write(free, bytes);
  }
}

/**
 * Until the one commit, the old data and all its pictures stand. From then on,
 * the new. Being cut short can only leave pictures that no card shows.
 */
export async function restoreBackup(
  store: Store,
  backup: Backup
): Promise<Outcome<'focus'>> {
  const { pictures } = store.services;
  const added = new Map<string, string>();
  let unused = (): Promise<string[]> => Promise.resolve([...added.values()]);
  try {
    await addPictures(store, backup, added);
    const snapshot = mapPictures(
      backup.snapshot,
      (name) => added.get(name) ?? name
    );
    const outcome = await store.replaceAll(({ profile }) =>
      restoredData(profile, snapshot)
    );
    if (outcome !== 'saved') return outcome;

    const shown = picturesIn(snapshot);
    unused = async () =>
      (await pictures.names()).filter((name) => !shown.has(name));
    // The permission belongs to the device, so it is not in the backup.
    if (snapshot.profile.settings.notices) await switchNotices(store, true);
    return outcome;
  } catch {
    store.state.setState({ trouble: 'save' });
    return 'failed';
  } finally {
    // The outcome stands whether or not this tidying works.
    await unused()
      .then((names) => pictures.remove(names))
      .catch(() => undefined);
  }
}
