/** Copies the pictures that the decks name out of their icon sets. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BUNDLED_PICTURE } from '@earnstile/core';
import { bundledDecks, loadBundledCards } from '../src';
import { CONCEPTS } from '../src/packs/concepts';
import { COVERS } from '../src/packs/covers';
import { drawPicture } from './pictures/draw-picture';

const OUTPUT = join(__dirname, '../src/pictures/generated/pictures.ts');

async function picturesOnCards(): Promise<string[]> {
  const decks = await Promise.all(
    bundledDecks('en').map(({ id }) => loadBundledCards(id, 'en'))
  );
  return decks
    .flat()
    .flatMap(({ imageUri }) => imageUri?.slice(BUNDLED_PICTURE.length) ?? []);
}

/** Each gives picture names: a Fluent emoji's, or `flag-<country code>`. */
const SOURCES: readonly (() => string[] | Promise<string[]>)[] = [
  picturesOnCards,
  () => CONCEPTS.flatMap(({ picture }) => picture ?? []),
  () => Object.values(COVERS).map(({ picture }) => picture),
];

async function buildPictures(): Promise<void> {
  const names = await Promise.all(SOURCES.map((source) => source()));
  const rows = [...new Set(names.flat())]
    .sort()
    .map((name) => `  ['${name}', \`${drawPicture(name)}\`],\n`);
  writeFileSync(
    OUTPUT,
    '// Made by scripts/build-pictures.ts.\n' +
      `export const pictures = new Map<string, string>([\n${rows.join('')}]);\n`
  );
  console.log(`${rows.length} pictures`);
}

void buildPictures();
