import { MAX_CARDS, MAX_UNPACKED_BYTES } from '../limits';
import { checkCardCount, Refused } from '../outcome';
import type { Pacer } from '../work';
import type { Database, OpenDatabase } from './database';
import {
  readJsonCatalogue,
  readTableCatalogue,
  type NoteType,
} from './note-types';
import { compileTemplate, type Template } from './template';

export interface Model extends Omit<NoteType, 'templates'> {
  templates: Template[];
}

export interface AnkiCard {
  noteId: number;
  model: Model;
  /** The note's fields, as HTML. */
  values: string[];
  /** Which template, or on a cloze card which number less one. */
  ord: number;
  deck: string;
}

/** In a database's header: 2 means write-ahead logging, which memory lacks. */
const JOURNAL_BYTES = [18, 20] as const;
const CATALOGUE_TABLES = ['notetypes', 'fields', 'templates', 'decks'];

/** For a note whose type is missing: its first two fields. */
const PLAIN_PAIR: NoteType = {
  isCloze: false,
  fields: ['Front', 'Back'],
  templates: [{ front: '{{Front}}', back: '{{Back}}' }],
};

function compile({ isCloze, fields, templates }: NoteType): Model {
  return {
    isCloze,
    fields,
    templates: templates.map(({ front, back }) =>
      compileTemplate(front, back, fields)
    ),
  };
}

/** Stored tables only: a view or a computed column could run without end. */
async function storedTables(database: Database): Promise<Set<unknown>> {
  const tables = await database.query(
    "SELECT name, sql FROM sqlite_master WHERE type = 'table'"
  );
  const isStored = (sql: string): boolean =>
    /^create table/i.test(sql) && !/\bas\s*\(/i.test(sql);
  return new Set(
    tables.filter(([, sql]) => isStored(String(sql))).map(([name]) => name)
  );
}

/** Applies the limits before any row is loaded. A note counts once per card. */
async function checkCollectionSize(database: Database): Promise<void> {
  const [[cardCount, textBytes] = []] = await database.query(
    `SELECT count(*), total(octet_length(flds))
     FROM (SELECT nid FROM cards LIMIT ${MAX_CARDS + 1})
     LEFT JOIN notes ON notes.id = nid`
  );
  checkCardCount(Number(cardCount));
  if (Number(textBytes) > MAX_UNPACKED_BYTES) {
    throw new Refused('unpacks-too-big');
  }
}

async function readCards(
  database: Database,
  pacer: Pacer
): Promise<AnkiCard[]> {
  const tables = await storedTables(database);
  const hasTable = (name: string): boolean => tables.has(name);
  const isModern = CATALOGUE_TABLES.every(hasTable);
  if (
    !hasTable('cards') ||
    !hasTable('notes') ||
    !(isModern || hasTable('col'))
  ) {
    throw new Refused('damaged');
  }
  await checkCollectionSize(database);

  const readCatalogue = isModern ? readTableCatalogue : readJsonCatalogue;
  const { noteTypes, deckNames } = await readCatalogue(database);
  // `odid` is the original deck of a card that is in a filtered deck.
  const rows = await database.query(
    `SELECT nid, ord, CASE WHEN odid THEN odid ELSE did END, mid, flds
     FROM cards LEFT JOIN notes ON notes.id = nid`
  );

  const models = new Map<unknown, Model>();
  const cards: AnkiCard[] = [];
  await pacer.each(rows, 0.8, ([noteId, ord, deckId, typeId, fields]) => {
    let model = models.get(typeId);
    if (!model) {
      model = compile(noteTypes.get(String(typeId)) ?? PLAIN_PAIR);
      models.set(typeId, model);
    }
    cards.push({
      noteId: Number(noteId),
      model,
      values: String(fields ?? '').split('\x1F'),
      ord: Number(ord),
      deck: deckNames.get(Number(deckId)) ?? '',
    });
  });
  return cards.sort((a, b) => a.noteId - b.noteId || a.ord - b.ord);
}

/** A collection's cards, in the order in which their notes were written. */
export async function readCollection(
  bytes: Uint8Array,
  openDatabase: OpenDatabase,
  pacer: Pacer
): Promise<AnkiCard[]> {
  const database = await openDatabase(bytes.fill(1, ...JOURNAL_BYTES));
  try {
    return await readCards(database, pacer);
  } finally {
    await database.close();
  }
}
