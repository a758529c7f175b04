import type { OpenDatabase } from './anki/database';
import { isAnkiPackage, readAnkiPackage } from './anki/package';
import { sampleOf } from './drafts/source';
import type { ImportSource } from './drafts/types';
import { MAX_FILE_BYTES } from './limits';
import { Refused, type Outcome } from './outcome';
import { DECK_ENTRY } from './share/deck-file-layout';
import { readDeckFile } from './share/read-deck-file';
import { hasSignature } from './signature';
import { decode } from './text/decode';
import { readText } from './text/read-text';
import type { Origin } from './text/rows';
import { Archive } from './unpack/archive';
import { attempt, type Pacer, type Work } from './work';

export interface IncomingFile {
  name: string;
  bytes: Uint8Array;
}

export interface ReadFileOptions extends Work {
  /** When off, a package is refused as `needs-pro` before it is unpacked. */
  allowAnkiPackages: boolean;
  /** Called only for an Anki package. */
  openDatabase: OpenDatabase;
}

const ANKI_NAME = /\.(?:apkg|colpkg)$/i;
const WORKBOOK_NAME = /\.(?:xls[xmb]?|ods|numbers)$/i;
/** A tag and then another, since a deck about HTML may open with one. */
const DOCUMENT =
  /^\s*(?:<(?:!doctype|html|head|\?xml|!--)[^>]*>\s*<|\{\\rtf|%PDF-\d)/i;

/** The most helpful thing to say of a file that holds no deck. */
function wrongKind(name: string, archive?: Archive): Refused {
  if (ANKI_NAME.test(name)) return new Refused('not-anki-package');
  return WORKBOOK_NAME.test(name) || archive?.has('xl/workbook.xml')
    ? new Refused('spreadsheet')
    : new Refused('unsupported');
}

function originOf(name: string): Origin {
  if (/\.[ct]sv$/i.test(name)) return 'table-file';
  return /\.json$/i.test(name) ? 'json-file' : 'file';
}

function readContent(
  { name, bytes }: IncomingFile,
  { allowAnkiPackages, openDatabase }: ReadFileOptions,
  pacer: Pacer
): Promise<ImportSource> {
  if (bytes.length === 0) throw new Refused('empty');
  if (bytes.length > MAX_FILE_BYTES) throw new Refused('too-big');

  if (hasSignature(bytes, 'PK\x03\x04')) {
    const archive = new Archive(bytes, pacer);
    if (archive.has(DECK_ENTRY)) return readDeckFile(archive, pacer);
    if (!isAnkiPackage(archive)) throw wrongKind(name, archive);
    if (!allowAnkiPackages) throw new Refused('needs-pro');
    return readAnkiPackage(archive, openDatabase, pacer);
  }

  const text = decode(bytes);
  if (ANKI_NAME.test(name) || DOCUMENT.test(text) || text.includes('\0')) {
    throw wrongKind(name);
  }
  return readText(text, originOf(name), pacer);
}

/** Reads any file that can hold a deck. Its content says what kind it is. */
export function readFile(
  file: IncomingFile,
  options: ReadFileOptions
): Promise<Outcome<{ source: ImportSource }>> {
  return attempt(options, async (pacer) => {
    const source = await readContent(file, options, pacer);
    const stem = file.name.replace(/\.\w+$/, '').replace(/_+/g, ' ');
    return { source: { ...source, title: sampleOf(source.title || stem) } };
  });
}
