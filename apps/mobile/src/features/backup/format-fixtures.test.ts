import { FORMAT_VERSION } from '@earnstile/core';
import { readBackup } from '@earnstile/formats/backup';
import { readFileSync } from 'node:fs';
import { travelTo } from '../../../../../test/time-zone';
import {
  createFixtureServices,
  extractFacts,
  FIXTURE_TIME,
  getFixturePaths,
  PICTURE,
  PICTURE_NAME,
} from '../../../test/format-fixtures';
import {
  openStore,
  TestClock,
  testServices,
} from '../../../test/test-services';
import { restoreBackup } from './restore-backup';

const FORMATS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

beforeEach(() => travelTo('UTC'));

describe.each(FORMATS)('format %i', (format) => {
  const paths = getFixturePaths(format);
  const expectedFacts = JSON.parse(readFileSync(paths.facts, 'utf8'));

  test('the stored profile opens with all its data', async () => {
    const store = await openStore(createFixtureServices(format));
    expect(extractFacts(await store.snapshot())).toEqual(expectedFacts);
  });

  test('the backup restores all its data, with the picture', async () => {
    const result = await readBackup(readFileSync(paths.backup));
    if (!result.ok) throw new Error(`readBackup returned "${result.reason}"`);
    const services = testServices({ clock: new TestClock(FIXTURE_TIME) });
    const store = await openStore(services);

    expect(await restoreBackup(store, result.backup)).toBe('saved');

    expect(extractFacts(await store.snapshot())).toEqual(expectedFacts);
    expect(await services.pictures.read(PICTURE_NAME)).toEqual(PICTURE);
  });
});
