import { PbfWriter } from 'pbf';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

export interface TestNoteType {
  fields: string[];
  templates: [front: string, back: string][];
  isCloze?: boolean;
}

export interface TestNote {
  /** As HTML. */
  fields: string[];
  /** `BASIC` unless given. */
  type?: TestNoteType;
  /** A path such as `Biology::Cells`. */
  deck?: string;
  /** Each card's `ord`. Unless given, one for each template or cloze number. */
  cards?: number[];
}

const below = (field: string): string =>
  `{{FrontSide}}\n\n<hr id=answer>\n\n{{${field}}}`;

const BASIC: TestNoteType = {
  fields: ['Front', 'Back'],
  templates: [['{{Front}}', below('Back')]],
};
export const REVERSED: TestNoteType = {
  fields: ['Front', 'Back'],
  templates: [...BASIC.templates, ['{{Back}}', below('Front')]],
};
export const CLOZE: TestNoteType = {
  fields: ['Text', 'Back Extra'],
  templates: [['{{cloze:Text}}', '{{cloze:Text}}<br>\n{{Back Extra}}']],
  isCloze: true,
};

const FIRST_ID = 1_700_000_000_000;

const TABLES = `
  CREATE TABLE col (id integer PRIMARY KEY, crt, mod, scm, ver, dty, usn, ls,
    conf text, models text, decks text, dconf text, tags text);
  CREATE TABLE notes (id integer PRIMARY KEY, guid text, mid integer, mod, usn,
    tags text, flds text, sfld, csum, flags, data);
  CREATE TABLE cards (id integer PRIMARY KEY, nid integer, did integer,
    ord integer, mod, usn, type, queue, due, ivl, factor, reps, lapses, left,
    odue, odid, flags, data);
  CREATE INDEX ix_cards_nid ON cards (nid);
  CREATE INDEX ix_cards_sched ON cards (did, queue, due);
  CREATE INDEX ix_cards_usn ON cards (usn);
  CREATE INDEX ix_notes_usn ON notes (usn);
  CREATE INDEX ix_notes_csum ON notes (csum);`;

const MODERN_TABLES = `
  CREATE TABLE notetypes (id integer PRIMARY KEY, name text COLLATE nocase, config blob);
  CREATE TABLE decks (id integer PRIMARY KEY, name text COLLATE nocase);
  CREATE TABLE fields (ntid integer, ord integer, name text COLLATE nocase,
    PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE TABLE templates (ntid integer, ord integer, name text COLLATE nocase,
    config blob, PRIMARY KEY (ntid, ord)) WITHOUT ROWID;
  CREATE UNIQUE INDEX idx_fields_name_ntid ON fields (name, ntid);
  CREATE UNIQUE INDEX idx_decks_name ON decks (name);`;

/** sql.js lacks Anki's collation, so it is named once the rows are in. */
const NAME_UNICASE = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET sql = replace(sql, 'nocase', 'unicase');`;

export function protobuf(write: (message: PbfWriter) => void): Uint8Array {
  const message = new PbfWriter();
  write(message);
  return message.finish();
}

function insert(database: Database, table: string, row: SqlValue[]): void {
  database.run(`INSERT INTO ${table} VALUES (${row.map(() => '?')})`, row);
}

function writeModernCatalogue(
  database: Database,
  types: TestNoteType[],
  decks: string[]
): void {
  database.exec(MODERN_TABLES);
  decks.forEach((name, at) =>
    insert(database, 'decks', [FIRST_ID + at, name.replaceAll('::', '\x1F')])
  );
  types.forEach(({ fields, templates, isCloze }, at) => {
    const id = FIRST_ID + at;
    const kind = protobuf((message) =>
      message.writeVarintField(1, isCloze ? 1 : 0)
    );
    insert(database, 'notetypes', [id, `Type ${at}`, kind]);
    fields.forEach((name, ord) => insert(database, 'fields', [id, ord, name]));
    templates.forEach(([front, back], ord) => {
      const config = protobuf((message) => {
        message.writeStringField(1, front);
        message.writeStringField(2, back);
      });
      insert(database, 'templates', [id, ord, `Card ${ord}`, config]);
    });
  });
}

function writeJsonCatalogue(
  database: Database,
  types: TestNoteType[],
  decks: string[]
): void {
  const byId = (items: object[]): string =>
    JSON.stringify(
      Object.fromEntries(items.map((item, at) => [FIRST_ID + at, item]))
    );
  const models = types.map(({ fields, templates, isCloze }) => ({
    type: isCloze ? 1 : 0,
    flds: fields.map((name, ord) => ({ name, ord })),
    tmpls: templates.map(([qfmt, afmt], ord) => ({ qfmt, afmt, ord })),
  }));
  database.run('INSERT INTO col (models, decks) VALUES (?, ?)', [
    byId(models),
    byId(decks.map((name) => ({ name }))),
  ]);
}

function cardsOf({ fields, type = BASIC, cards }: TestNote): number[] {
  if (cards) return cards;
  if (!type.isCloze) return type.templates.map((_, ord) => ord);
  const gaps = [...fields.join().matchAll(/\{\{c([\d,]+)::/g)];
  const numbers = gaps.flatMap(([, listed = '']) => listed.split(','));
  return [...new Set(numbers)].map((number) => Number(number) - 1);
}

/** An Anki database file. `sql` runs on it last, to make an odd one. */
export async function buildCollection(
  notes: readonly TestNote[],
  isModern: boolean,
  sql = ''
): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  const types = [...new Set(notes.map(({ type = BASIC }) => type))];
  const decks = [...new Set(notes.map(({ deck = 'Default' }) => deck))];
  database.exec(`BEGIN; ${TABLES}`);
  (isModern ? writeModernCatalogue : writeJsonCatalogue)(
    database,
    types,
    decks
  );

  let cardId = FIRST_ID;
  notes.forEach((note, at) => {
    const { fields, type = BASIC, deck = 'Default' } = note;
    const id = FIRST_ID + at;
    database.run(
      "INSERT INTO notes VALUES (?, ?, ?, 0, -1, '', ?, ?, 0, 0, '')",
      [
        id,
        id.toString(36),
        FIRST_ID + types.indexOf(type),
        fields.join('\x1F'),
        fields[0] ?? '',
      ]
    );
    for (const ord of cardsOf(note)) {
      database.run(
        "INSERT INTO cards VALUES (?, ?, ?, ?, 0, -1, 0, 0, ?, 0, 0, 0, 0, 0, 0, 0, 0, '{}')",
        [cardId++, id, FIRST_ID + decks.indexOf(deck), ord, at]
      );
    }
  });
  database.exec(`COMMIT; ${sql}; ${isModern ? NAME_UNICASE : ''}`);
  const bytes = database.export();
  database.close();
  // Anki's newer collections are in write-ahead mode.
  return isModern ? bytes.fill(2, 18, 20) : bytes;
}
