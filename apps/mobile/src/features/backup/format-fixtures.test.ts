import { FORMAT_VERSION } from '@earnstile/core';
import { readBackup } from '@earnstile/formats/backup';
import { readFileSync } from 'node:fs';
import { travelTo } from '../../../../../test/time-zone';
import { factsOf, fixturePaths } from '../../../test/format-fixtures';
import { PICTURE, PICTURE_NAME } from '../../../test/lived-in';
import {
  MemoryKeyValue,
  openStore,
  TestClock,
  testServices,
} from '../../../test/test-services';
import { restoreBackup } from './restore-backup';

const FORMATS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
const EVENING_OF_WRITING = Date.parse('2027-01-09T20:00Z');

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

describe.each(FORMATS)('format %i', (format) => {
  const paths = fixturePaths(format);
  const clock = new TestClock(EVENING_OF_WRITING);
  const openStored = () => {
    const keys = Object.entries<string>(readJson(paths.keys));
    const keyValue = new MemoryKeyValue(new Map(keys));
    return openStore(testServices({ keyValue, clock }));
  };
  beforeEach(() => travelTo('UTC'));

  test('a stored profile opens whole', async () => {
    const snapshot = await (await openStored()).snapshot();
    expect(factsOf(snapshot)).toEqual(readJson(paths.facts));
  });

  test('a backup restores to the profile that it was made from', async () => {
    const read = readBackup(readFileSync(paths.backup));
    if (!read.ok) throw new Error(read.reason);
    const store = await openStore(testServices({ clock }));
    expect(await restoreBackup(store, read.backup)).toBe('saved');

    const { profile, collections } = await (await openStored()).snapshot();
    expect(await store.snapshot()).toEqual({
      profile: { ...profile, focus: null, clock: expect.anything() },
      collections,
    });
    expect(await store.services.pictures.read(PICTURE_NAME)).toEqual(PICTURE);
  });
});
