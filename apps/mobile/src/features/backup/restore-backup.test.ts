import { saveCards, startFocus, type CardContent } from '@earnstile/core';
import { readBackup } from '@earnstile/formats/backup';
import { livedIn, PICTURE, PICTURE_NAME } from '../../../test/lived-in';
import {
  MemoryKeyValue,
  memoryPictures,
  openStore,
  TestClock,
  testServices,
} from '../../../test/test-services';
import type { Pictures } from '../../services';
import type { Store } from '../../store';
import { exportBackup } from './export-backup';
import { restoreBackup } from './restore-backup';

async function backUp(store: Store, withPictures = true) {
  const share = jest.spyOn(store.services.sharing, 'shareFile');
  expect(await exportBackup(store, { withPictures })).toBe('shared');
  const read = readBackup(share.mock.lastCall![0].bytes);
  if (!read.ok) throw new Error(read.reason);
  return read.backup;
}

/** Pictures that fail when the keys do, leaving half a file. */
function cuttablePictures(keyValue: MemoryKeyValue): Pictures {
  const files = memoryPictures();
  const countWrite = () => keyValue.remove([]);
  return {
    ...files,
    async write(name, bytes) {
      await files.write(name, bytes.slice(0, bytes.length / 2));
      await countWrite();
      await files.write(name, bytes);
    },
    remove: (names) => countWrite().then(() => files.remove(names)),
  };
}

/** Another device, on which the backup's picture name means another picture. */
async function otherDevice(source: Store) {
  const keyValue = new MemoryKeyValue();
  const pictures = cuttablePictures(keyValue);
  const clock = new TestClock(source.services.clock.read().at);
  const services = testServices({ keyValue, pictures, clock });
  const store = await openStore(services);
  const names = [PICTURE_NAME, 'old.png'];
  for (const name of names) await pictures.write(name, Uint8Array.of(1, 2));
  const cards = names.map((imageUri): CardContent => ({
    mode: 'picture',
    prompt: imageUri,
    answer: 'old',
    imageUri,
  }));
  const deck = { id: 'old', title: 'Old', language: 'en' };
  const ids = ['first', 'second'];
  await store.change((state) =>
    saveCards(state, { ...deck, source: 'own' }, cards, () => ids.shift()!)
  );
  return { store, services };
}

/** All that is stored, with each picture's bytes in place of its name. */
async function contentsOf(store: Store) {
  const { pictures } = store.services;
  const files: Record<string, unknown> = {};
  for (const name of await pictures.names()) {
    files[name] = (await pictures.read(name))?.join();
  }
  return JSON.parse(JSON.stringify(await store.snapshot()), (key, value) => {
    if (key === 'imageUri') return files[value] ?? 'missing';
    return key === 'focus' ? null : value;
  });
}

const beginFocus = (store: Store) =>
  store.change(({ profile }) =>
    startFocus(profile, { id: 'f', lengthMin: 25 })
  );

test('a restore gives what was exported, and removes the old pictures', async () => {
  const source = await livedIn();
  const { store, services } = await otherDevice(source);
  expect(await restoreBackup(store, await backUp(source))).toBe('saved');
  expect(await contentsOf(store)).toEqual(await contentsOf(source));
  expect(await services.pictures.names()).toHaveLength(1);
});

test('cut at any write, it leaves the old data or the new, and can be redone', async () => {
  const source = await livedIn();
  const backup = await backUp(source);
  const restored = await contentsOf(source);
  const outcomes: string[] = [];

  for (let writes = 0, wasCut = true; wasCut; writes += 1) {
    const { store, services } = await otherDevice(source);
    const { keyValue } = services;
    const old = await contentsOf(store);
    keyValue.cutAt = keyValue.writes + writes;
    const outcome = await restoreBackup(store, backup);
    outcomes.push(outcome);
    wasCut = keyValue.writes === keyValue.cutAt;

    keyValue.cutAt = Infinity;
    const reopened = await openStore(services);
    expect(await contentsOf(reopened)).toEqual(
      outcome === 'saved' ? restored : old
    );
    await restoreBackup(reopened, backup);
    expect(await contentsOf(reopened)).toEqual(restored);
  }
  expect(outcomes.join()).toMatch(/^(failed,){10,}(saved,?){3,}$/);
});

test('a full disk is reported, and the pictures written so far go again', async () => {
  const source = await livedIn();
  const services = testServices();
  const store = await openStore(services);
  services.keyValue.cutAt = 0;
  expect(await restoreBackup(store, await backUp(source))).toBe('failed');
  expect(store.state.getState().trouble).toBe('save');
  expect(await services.pictures.names()).toEqual([]);
});

test('during focus, exporting works and restoring does not', async () => {
  const source = await livedIn();
  await beginFocus(source);
  const { store, services } = await otherDevice(source);
  await beginFocus(store);
  const before = await contentsOf(store);
  expect(await restoreBackup(store, await backUp(source))).toBe('focus');
  expect(await contentsOf(store)).toEqual(before);
  expect(await services.pictures.names()).toHaveLength(2);
});

test('a backup without pictures keeps those that its cards find here', async () => {
  const store = await livedIn();
  const backup = await backUp(store, false);
  expect(backup.pictures.size).toBe(0);
  await restoreBackup(store, backup);
  expect(await store.services.pictures.read(PICTURE_NAME)).toEqual(PICTURE);
});

test.each([true, false])(
  'notices stay on only if this device allows them: %s',
  async (allowed) => {
    const backup = await backUp(await livedIn());
    backup.snapshot.profile.settings.notices = true;
    const notifier = {
      requestPermission: async () => allowed,
      schedule: jest.fn(),
      cancel: jest.fn(),
    };
    const store = await openStore(testServices({ notifier }));
    await restoreBackup(store, backup);
    expect(store.state.getState().profile.settings.notices).toBe(allowed);
  }
);
