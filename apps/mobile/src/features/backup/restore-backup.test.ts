import { saveCards, startFocus, type CardContent } from '@earnstile/core';
import { readBackup } from '@earnstile/formats/backup';
import { travelTo } from '../../../../../test/time-zone';
import {
  createFixtureServices,
  PICTURE,
  PICTURE_NAME,
} from '../../../test/format-fixtures';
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

beforeEach(() => travelTo('UTC'));

const openFixtureStore = () => openStore(createFixtureServices());

async function createBackup(store: Store, withPictures = true) {
  const share = jest.spyOn(store.services.sharing, 'shareFile');
  expect(await exportBackup(store, { withPictures })).toBe('shared');
  const result = await readBackup(share.mock.lastCall![0].bytes);
  if (!result.ok) throw new Error(`readBackup returned "${result.reason}"`);
  return result.backup;
}

/** Pictures whose writes fail with those of `keyValue`, leaving a partial file. */
function createInterruptiblePictures(keyValue: MemoryKeyValue): Pictures {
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

/** A second device, on which `PICTURE_NAME` holds different bytes. */
async function createTargetDevice(source: Store) {
  const keyValue = new MemoryKeyValue();
  const pictures = createInterruptiblePictures(keyValue);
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

/** All that a backup covers, with each `imageUri` replaced by its bytes. */
async function readContents(store: Store) {
  const { pictures } = store.services;
  const files: Record<string, unknown> = {};
  for (const name of await pictures.names()) {
    files[name] = (await pictures.read(name))?.join();
  }
  return JSON.parse(JSON.stringify(await store.snapshot()), (key, value) => {
    if (key === 'imageUri') return files[value] ?? 'missing';
    return key === 'focus' || key === 'entitlement' ? null : value;
  });
}

const beginFocus = (store: Store) =>
  store.change(({ profile }) =>
    startFocus(profile, { id: 'f', lengthMin: 25 })
  );

test('a restore gives what was exported, and removes the old pictures', async () => {
  const source = await openFixtureStore();
  const { store, services } = await createTargetDevice(source);
  expect(await restoreBackup(store, await createBackup(source))).toBe('saved');
  expect(await readContents(store)).toEqual(await readContents(source));
  expect(await services.pictures.names()).toHaveLength(1);
});

test('interrupted at any write, it leaves the old data or the new, and can be retried', async () => {
  const source = await openFixtureStore();
  const backup = await createBackup(source);
  const restored = await readContents(source);
  const outcomes: string[] = [];

  for (let writes = 0, wasInterrupted = true; wasInterrupted; writes += 1) {
    const { store, services } = await createTargetDevice(source);
    const { keyValue } = services;
    const old = await readContents(store);
    keyValue.cutAt = keyValue.writes + writes;
    const outcome = await restoreBackup(store, backup);
    outcomes.push(outcome);
    wasInterrupted = keyValue.writes === keyValue.cutAt;

    keyValue.cutAt = Infinity;
    const reopened = await openStore(services);
    expect(await readContents(reopened)).toEqual(
      outcome === 'saved' ? restored : old
    );
    await restoreBackup(reopened, backup);
    expect(await readContents(reopened)).toEqual(restored);
  }
  expect(outcomes.join()).toMatch(/^(failed,){10,}(saved,?){3,}$/);
});

test('a full disk is reported, and the pictures already written are removed', async () => {
  const source = await openFixtureStore();
  const services = testServices();
  const store = await openStore(services);
  services.keyValue.cutAt = 0;
  expect(await restoreBackup(store, await createBackup(source))).toBe('failed');
  expect(store.state.getState().trouble).toBe('save');
  expect(await services.pictures.names()).toEqual([]);
});

test('an export succeeds during focus', async () => {
  const store = await openFixtureStore();
  await beginFocus(store);
  expect(await exportBackup(store, { withPictures: true })).toBe('shared');
});

test('a restore is refused during focus', async () => {
  const source = await openFixtureStore();
  await beginFocus(source);
  const { store, services } = await createTargetDevice(source);
  await beginFocus(store);
  const before = await readContents(store);
  expect(await restoreBackup(store, await createBackup(source))).toBe('focus');
  expect(await readContents(store)).toEqual(before);
  expect(await services.pictures.names()).toHaveLength(2);
});

test('a backup without pictures keeps the stored pictures that its cards reference', async () => {
  const store = await openFixtureStore();
  const backup = await createBackup(store, false);
  expect(backup.pictures.size).toBe(0);
  await restoreBackup(store, backup);
  expect(await store.services.pictures.read(PICTURE_NAME)).toEqual(PICTURE);
});

test.each([true, false])(
  'notices stay on only if this device allows them: %s',
  async (allowed) => {
    const backup = await createBackup(await openFixtureStore());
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
