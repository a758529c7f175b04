import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { MAX_FILE_BYTES } from '../limits';
import { Refused } from '../outcome';
import { PictureSet } from '../pictures';
import type { Archive } from '../unpack/archive';
import { unzstd } from '../unpack/zstd';
import type { Pacer } from '../work';
import type { AnkiCard } from './collection';
import { readSide } from './html';
import { messageFields, textField } from './protobuf';

const MEDIA_ENTRY = 'media';
const mapSchema = z.record(z.string(), z.string());

/** Each media file's name, with the numbered zip entry that holds it. */
async function readMediaMap(
  archive: Archive,
  isZstd: boolean,
  pacer: Pacer
): Promise<Map<string, string>> {
  const stored = await archive.read(MEDIA_ENTRY);
  if (stored.length === 0) return new Map();
  const bytes = isZstd ? await unzstd(stored, archive.budget, pacer) : stored;
  if (bytes.length > MAX_FILE_BYTES) throw new Refused('unpacks-too-big');
  const names = isZstd
    ? messageFields(bytes, 1).map((entry) => textField(entry, 1))
    : mapSchema.parse(JSON.parse(strFromU8(bytes)));
  return new Map(
    Object.entries(names).map(([entry, name]) => [name.normalize(), entry])
  );
}

/** Some versions of Anki write `my%20cat.png` for the file `my cat.png`. */
function unescaped(source: string): string {
  try {
    return decodeURIComponent(source);
  } catch {
    return source;
  }
}

/** The pictures that the cards name and the package has, by their `src`. */
export async function readPictures(
  archive: Archive,
  cards: readonly AnkiCard[],
  isZstd: boolean,
  pacer: Pacer
): Promise<PictureSet> {
  const pictures = new PictureSet();
  if (!archive.has(MEDIA_ENTRY)) return pictures;
  const entries = await readMediaMap(archive, isZstd, pacer);
  if (entries.size === 0) return pictures;

  const wanted = new Map<string, string>();
  await pacer.each(cards, 0.85, ({ values }) => {
    for (const value of values) {
      if (!/<img/i.test(value)) continue;
      for (const source of readSide(value).pictures) {
        const entry =
          entries.get(source.normalize()) ??
          entries.get(unescaped(source).normalize());
        if (entry) wanted.set(source, entry);
      }
    }
  });

  const files = await archive.readAll([...wanted.values()], 0.95);
  for (const [source, entry] of wanted) {
    const stored = files.get(entry);
    if (!stored?.length) continue;
    pictures.add(
      source,
      isZstd ? await unzstd(stored, archive.budget, pacer) : stored
    );
  }
  return pictures;
}
