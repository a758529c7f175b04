/**
 * Writes the present format's fixtures: the raw keys of a stored profile, and
 * its backup. Run it once for each new format, and never for a released one.
 */
import { FORMAT_VERSION } from '@earnstile/core';
import { writeBackup } from '@earnstile/formats/backup';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { factsOf, fixturePaths } from '../test/format-fixtures';
import { livedIn } from '../test/lived-in';
import { testServices } from '../test/test-services';

const toJson = (value: unknown): string =>
  `${JSON.stringify(value, null, 2)}\n`;

async function main(): Promise<void> {
  const services = testServices();
  const snapshot = await (await livedIn(services)).snapshot();
  const written = await writeBackup(snapshot, services.pictures.read);
  if (!written.ok) throw new Error(written.reason);

  const paths = fixturePaths(FORMAT_VERSION);
  await mkdir(dirname(paths.keys), { recursive: true });
  await writeFile(
    paths.keys,
    toJson(Object.fromEntries(services.keyValue.data))
  );
  await writeFile(paths.backup, written.file.bytes);
  await writeFile(paths.facts, toJson(factsOf(snapshot)));
}

void main();
