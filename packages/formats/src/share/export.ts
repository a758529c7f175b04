import { strToU8, zipSync, type Zippable } from 'fflate';
import { MAX_CARDS, MAX_DECK_JSON_BYTES, MAX_FILE_BYTES } from '../limits';
import type { Outcome } from '../outcome';
import { isBundledPicture, PictureSet, withKnownPicture } from '../pictures';
import { csvText } from './write-csv';
import {
  DECK_ENTRY,
  DECK_FILE_EXTENSION,
  DECK_FILE_FORMAT,
  pictureEntry,
} from './deck-file-layout';
import { contentOf, type SharedDeck } from './shared-deck';

export type { SharedDeck } from './shared-deck';

export interface WrittenFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A file that no receiver would take is not written. */
export type DeckFileRefusal = 'empty' | 'too-many-cards' | 'too-big';

const MAX_NAME_LENGTH = 60;
const UNSAFE_IN_NAMES = /[\s\0-\x1F\\/:*?"<>|#%.[\]\u202A-\u202E]+/g;

function fileName(title: string, extension: string): string {
  const words = title.replace(UNSAFE_IN_NAMES, ' ').trim();
  const stem = [...words].slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${stem || 'deck'}.${extension}`;
}

/** The deck with its pictures, for `readFile` on another device. */
export async function writeDeckFile(
  { title, language, cards }: SharedDeck,
  readPicture: (name: string) => Promise<Uint8Array | null>
): Promise<Outcome<{ file: WrittenFile }, DeckFileRefusal>> {
  if (cards.length === 0) return { ok: false, reason: 'empty' };
  if (cards.length > MAX_CARDS) return { ok: false, reason: 'too-many-cards' };

  const pictures = new PictureSet();
  let pictureBytes = 0;
  for (const name of new Set(cards.map((card) => card.imageUri))) {
    if (name === undefined || isBundledPicture(name)) continue;
    const picture = await readPicture(name);
    if (!picture) continue;
    pictureBytes += picture.length;
    if (pictureBytes > MAX_FILE_BYTES) return { ok: false, reason: 'too-big' };
    pictures.add(name, picture);
  }

  const json = JSON.stringify({
    format: DECK_FILE_FORMAT,
    title,
    language,
    cards: cards.map((card) =>
      withKnownPicture(contentOf(card), pictures.nameFor)
    ),
  });
  const jsonBytes = strToU8(json);
  if (jsonBytes.length > MAX_DECK_JSON_BYTES) {
    return { ok: false, reason: 'too-big' };
  }
  const entries: Zippable = { [DECK_ENTRY]: jsonBytes };
  for (const [name, picture] of pictures.files) {
    entries[pictureEntry(name)] = [picture, { level: 0 }];
  }
  const bytes = zipSync(entries);
  if (bytes.length > MAX_FILE_BYTES) return { ok: false, reason: 'too-big' };

  const name = fileName(title, DECK_FILE_EXTENSION);
  return {
    ok: true,
    file: { name, mimeType: 'application/octet-stream', bytes },
  };
}

/** For a spreadsheet. It holds everything but the learner's own pictures. */
export function writeCsv({
  title,
  cards,
}: Pick<SharedDeck, 'title' | 'cards'>): WrittenFile {
  return {
    name: fileName(title, 'csv'),
    mimeType: 'text/csv',
    bytes: strToU8(csvText(cards)),
  };
}
