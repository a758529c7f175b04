import type { CardContent } from '@earnstile/core';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { sourceFromEntries } from '../drafts/source';
import type { ImportSource } from '../drafts/types';
import { MAX_DECK_JSON_BYTES } from '../limits';
import { Refused } from '../outcome';
import { PictureSet, withKnownPicture } from '../pictures';
import type { Archive } from '../unpack/archive';
import type { Pacer } from '../work';
import { DECK_ENTRY, DECK_FILE_FORMAT, pictureEntry } from './deck-file-layout';
import { contentOf, openEnvelope } from './shared-deck';

const formatSchema = z.object({ format: z.int().positive() });

export async function readDeckFile(
  archive: Archive,
  pacer: Pacer
): Promise<ImportSource> {
  const jsonBytes = await archive.read(DECK_ENTRY, 0.3);
  if (jsonBytes.length > MAX_DECK_JSON_BYTES) {
    throw new Refused('unpacks-too-big');
  }
  const json: unknown = JSON.parse(strFromU8(jsonBytes));
  if (formatSchema.parse(json).format > DECK_FILE_FORMAT) {
    throw new Refused('newer-version');
  }
  const { title, language, cards: unchecked } = openEnvelope(json);
  const cards: CardContent[] = [];
  await pacer.each(unchecked, 0.7, (card) => cards.push(contentOf(card)));

  const pictures = new PictureSet();
  const pictureEntries = cards.flatMap(({ imageUri }) =>
    imageUri ? [pictureEntry(imageUri)] : []
  );
  for (const [entry, bytes] of await archive.readAll(pictureEntries, 1)) {
    pictures.add(entry, bytes);
  }
  const entries = cards.map((card, index) => ({
    row: index + 1,
    card: withKnownPicture(card, (name) =>
      pictures.nameFor(pictureEntry(name))
    ),
  }));
  return sourceFromEntries(entries, {
    title,
    language,
    pictures: pictures.files,
  });
}
