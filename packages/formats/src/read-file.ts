import { ensureString } from 'ensure-string';
import type { OpenDatabase } from './anki/database';
import type { ImportSource } from './drafts/types';
import { MAX_FILE_BYTES } from './limits';
import { Refused, type Outcome } from './outcome';
import { hasSignature } from './signature';
import { readText } from './text/read-text';
import { attempt, type Work } from './work';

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

/** Reads any file that can hold a deck. Its content says what kind it is. */
export function readFile(
  { name, bytes }: IncomingFile,
  options: ReadFileOptions
): Promise<Outcome<{ source: ImportSource }>> {
  return attempt(options, async () => {
    if (bytes.length > MAX_FILE_BYTES) throw new Refused('too-big');
    if (hasSignature(bytes, 'PK\x03\x04')) {
      throw new Refused(
        options.allowAnkiPackages ? 'unsupported' : 'needs-pro'
      );
    }
    const source = readText(ensureString(bytes));
    return { source: { ...source, title: name.replace(/\.\w+$/, '') } };
  });
}
