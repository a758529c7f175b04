/**
 * Writes the fixtures of `FORMAT_VERSION`: the raw keys of a stored profile and
 * its backup. Run it once for each new format, and never for a released one.
 */
import { FORMAT_VERSION } from '@earnstile/core';
import { writeBackup } from '@earnstile/formats/backup';
import {
  extractFacts,
  getFixturePaths,
} from '@earnstile/mobile/test/format-fixtures';
import { openStore, testServices } from '@earnstile/mobile/test/test-services';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { saveFixtureProfile } from './fixture-profile';

function writeJsonFile(path: string, value: unknown): Promise<void> {
  return writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

async function main(): Promise<void> {
  const services = testServices();
  const store = await openStore(services);
  await saveFixtureProfile(store, services.clock);
  const snapshot = await store.snapshot();
  const result = await writeBackup(snapshot, services.pictures.read);
  if (!result.ok) throw new Error(`writeBackup returned "${result.reason}"`);

  const paths = getFixturePaths(FORMAT_VERSION);
  await mkdir(dirname(paths.keys), { recursive: true });
  await writeJsonFile(paths.keys, Object.fromEntries(services.keyValue.data));
  await writeFile(paths.backup, result.file.bytes);
  await writeJsonFile(paths.facts, extractFacts(snapshot));
}

void main();
