import { MAX_CARDS, MAX_UNPACKED_BYTES } from '../limits';
import { checkCardCount, Refused } from '../outcome';
import { Budget } from '../unpack/budget';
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

const CARDS_A_QUERY = 500;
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

async function readCards(
  database: Database,
  pacer: Pacer
): Promise<AnkiCard[]> {
  const tables = await storedTables(database);
  const has = (name: string): boolean => tables.has(name);
  const isModern = CATALOGUE_TABLES.every(has);
  if (!has('cards') || !has('notes') || !(isModern || has('col'))) {
    throw new Refused('damaged');
  }
  const counted = await database.query(
    `SELECT count(*) FROM (SELECT 1 FROM cards LIMIT ${MAX_CARDS + 1})`
  );
  const count = Number(counted[0]?.[0]);
  checkCardCount(count);

  const readCatalogue = isModern ? readTableCatalogue : readJsonCatalogue;
  const { noteTypes, deckNames } = await readCatalogue(database);
  const models = new Map<unknown, Model>();
  // A note counts once for each of its cards.
  const text = new Budget(MAX_UNPACKED_BYTES);
  const cards: AnkiCard[] = [];

  for (let offset = 0; offset < count; offset += CARDS_A_QUERY) {
    // A card in a filtered deck has its home in `odid`.
    const rows = await database.query(
      `SELECT nid, ord, deck, mid, flds FROM (
         SELECT nid, ord, CASE WHEN odid THEN odid ELSE did END AS deck
         FROM cards ORDER BY id LIMIT ${CARDS_A_QUERY} OFFSET ${offset}
       ) LEFT JOIN notes ON notes.id = nid`
    );
    for (const [noteId, ord, deckId, typeId, fields] of rows) {
      const model =
        models.get(typeId) ??
        compile(noteTypes.get(String(typeId)) ?? PLAIN_PAIR);
      models.set(typeId, model);
      const html = String(fields ?? '');
      text.spend(html.length);
      cards.push({
        noteId: Number(noteId),
        model,
        values: html.split('\x1F'),
        ord: Number(ord),
        deck: deckNames.get(String(deckId)) ?? '',
      });
    }
    await pacer.reach(0.4 + (0.4 * cards.length) / count);
  }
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
