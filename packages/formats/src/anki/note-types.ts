import { z } from 'zod';
import type { Database } from './database';
import { numberField, textField } from './protobuf';

export interface NoteType {
  isCloze: boolean;
  fields: string[];
  templates: { front: string; back: string }[];
}

/** Note types, and deck names such as `Biology::Cells`, by id. */
interface Catalogue {
  noteTypes: Map<string, NoteType>;
  deckNames: Map<number, string>;
}

const CLOZE_KIND = 1;

const modelsSchema = z.record(
  z.string(),
  z.object({
    type: z.number().optional(),
    flds: z.array(z.object({ name: z.string() })),
    tmpls: z.array(z.object({ qfmt: z.string(), afmt: z.string() })),
  })
);
const decksSchema = z.record(z.string(), z.object({ name: z.string() }));

/** Older collections keep both as JSON in their one `col` row. */
export async function readJsonCatalogue(
  database: Database
): Promise<Catalogue> {
  const [row = []] = await database.query(
    'SELECT models, decks FROM col LIMIT 1'
  );
  const models = modelsSchema.parse(JSON.parse(String(row[0])));
  const decks = decksSchema.parse(JSON.parse(String(row[1])));
  return {
    noteTypes: new Map(
      Object.entries(models).map(([id, { type, flds, tmpls }]) => [
        id,
        {
          isCloze: type === CLOZE_KIND,
          fields: flds.map(({ name }) => name),
          templates: tmpls.map(({ qfmt, afmt }) => ({
            front: qfmt,
            back: afmt,
          })),
        },
      ])
    ),
    deckNames: new Map(
      Object.entries(decks).map(([id, { name }]) => [Number(id), name])
    ),
  };
}

/** Only Anki has this collation, and SQLite reads no table that needs it. */
async function dropUnicase(database: Database): Promise<void> {
  await database.query('PRAGMA writable_schema = ON');
  await database.query(
    "UPDATE sqlite_master SET sql = replace(sql, 'COLLATE unicase', '')"
  );
  await database.query('PRAGMA writable_schema = RESET');
}

/** Newer collections have tables, with their settings as protobuf. */
export async function readTableCatalogue(
  database: Database
): Promise<Catalogue> {
  await dropUnicase(database);
  const kinds = await database.query('SELECT id, config FROM notetypes');
  const fields = await database.query(
    'SELECT ntid, name FROM fields ORDER BY ntid, ord'
  );
  const templates = await database.query(
    'SELECT ntid, config FROM templates ORDER BY ntid, ord'
  );
  const decks = await database.query('SELECT id, name FROM decks');

  const noteTypes = new Map<string, NoteType>();
  for (const [id, config] of kinds) {
    const isCloze = numberField(config, 1) === CLOZE_KIND;
    noteTypes.set(String(id), { isCloze, fields: [], templates: [] });
  }
  for (const [id, name] of fields) {
    noteTypes.get(String(id))?.fields.push(String(name));
  }
  for (const [id, config] of templates) {
    const template = {
      front: textField(config, 1),
      back: textField(config, 2),
    };
    noteTypes.get(String(id))?.templates.push(template);
  }
  const deckNames = new Map(
    decks.map(([id, name]) => [
      Number(id),
      String(name).split('\x1F').join('::'),
    ])
  );
  return { noteTypes, deckNames };
}
