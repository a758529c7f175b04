import { strToU8 } from 'fflate';
import initSqlJs from 'sql.js';
import {
  draftCards,
  readFile,
  type DraftOptions,
  type ImportSource,
  type Outcome,
  type ReadFileOptions,
} from '../src';
import { sqlJsOpener } from '../src/anki/sql-js';

type Read = Promise<Outcome<{ source: ImportSource }>>;

const openDatabase = sqlJsOpener(initSqlJs);

export function file(
  content: string | Uint8Array,
  name = 'deck.txt',
  options: Partial<ReadFileOptions> = {}
): Read {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return readFile(
    { name, bytes },
    { allowAnkiPackages: true, openDatabase, ...options }
  );
}

export function accepted<Value>(outcome: Outcome<Value, string>): Value {
  if (!outcome.ok) throw new Error(`Refused: ${outcome.reason}`);
  return outcome;
}

export async function sourceOf(read: Read) {
  return accepted(await read).source;
}

export async function draftsOf(
  read: Read,
  options: Partial<DraftOptions> = {}
) {
  const source = await sourceOf(read);
  return accepted(await draftCards(source, { ...source.defaults, ...options }))
    .drafts;
}

export async function cardsOf(read: Read, options?: Partial<DraftOptions>) {
  return (await draftsOf(read, options)).map(({ card }) => card);
}

/** Each card as `prompt → answer`, then `!` and each of its problems. */
export async function pairsOf(read: Read, options?: Partial<DraftOptions>) {
  return (await draftsOf(read, options)).map(({ card, problems }) =>
    [`${card.prompt} → ${card.answer}`.trim(), ...problems].join(' !')
  );
}

export async function refusalOf(read: Read) {
  const outcome = await read;
  return outcome.ok ? null : outcome.reason;
}
