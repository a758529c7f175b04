import { expect, test } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(
  __dirname,
  '../../apps/mobile/dist/_expo/static/js'
);
const DEV_OR_TEST_PATH = /(^|\/)(dev|test|e2e)\/|\.(test|spec)\.tsx?$/;

function listSourcePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

for (const platform of ['android', 'ios', 'web']) {
  test(`the ${platform} bundle has no source under dev/ or test/`, () => {
    const sourcePaths = listSourcePaths(platform);

    expect(sourcePaths).toContainEqual(
      expect.stringContaining('features/gate/pause-screen.tsx')
    );
    expect(
      sourcePaths.filter((sourcePath) => DEV_OR_TEST_PATH.test(sourcePath))
    ).toEqual([]);
  });
}
