import { open } from 'node:fs/promises';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { draftCards, readFile, type ReadRefusal } from '../src';
import { sqlJsOpener } from '../src/anki/sql-js';
import {
  MAX_CARDS,
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  MEGABYTE,
} from '../src/limits';

const REFUSED = 2;

const MESSAGES: Record<ReadRefusal, string> = {
  'too-big': `The file is over ${MAX_FILE_BYTES / MEGABYTE} MB.`,
  'too-many-cards': `The file has more than ${MAX_CARDS.toLocaleString('en')} cards.`,
  'unpacks-too-big': `The file is too large once unpacked: the limit is ${MAX_UNPACKED_BYTES / MEGABYTE} MB.`,
  empty: 'The file is empty: it has no cards.',
  damaged: 'The file is damaged. Export or download it again.',
  'cut-off':
    'The file is cut off: its end is missing or damaged. Export or download it again.',
  'newer-version': 'The file is from a newer version of the app that made it.',
  'needs-pro': 'Anki packages need Pro.',
  'not-anki-package':
    'The file is not an Anki package. It may be the web page that offered one.',
  spreadsheet: 'The file is a spreadsheet workbook. Save it as CSV first.',
  unsupported:
    'The file is not a deck or readable text. Use CSV, TSV, Q:/A: text or JSON in UTF-8, or an Anki export.',
  cancelled: 'Reading was cancelled.',
};

function refuse(message: string): void {
  console.error(message);
  process.exitCode = REFUSED;
}

/** One byte past the limit is enough for the reader to refuse a file. */
async function readStart(file: string): Promise<Uint8Array> {
  const handle = await open(file);
  const chunks = await handle
    .createReadStream({ end: MAX_FILE_BYTES })
    .toArray();
  return new Uint8Array(Buffer.concat(chunks));
}

async function main(argument: string | undefined): Promise<void> {
  if (!argument) return refuse('Usage: npm run -s deck:read -- FILE');
  // npm runs scripts in the project's root, and says where it was called.
  const file = path.resolve(process.env.INIT_CWD ?? '', argument);
  const read = await readFile(
    { name: path.basename(file), bytes: await readStart(file) },
    { allowAnkiPackages: true, openDatabase: sqlJsOpener(initSqlJs) }
  );
  const made = read.ok ? await draftCards(read.source) : read;
  if (!made.ok) return refuse(MESSAGES[made.reason]);

  const cards = made.drafts.map(
    ({ card: { mode, prompt, answer }, problems }) => ({
      mode,
      prompt,
      answer,
      problems,
    })
  );
  console.log(JSON.stringify({ cards }));
}

main(process.argv[2]).catch((error: Error) => refuse(error.message));
