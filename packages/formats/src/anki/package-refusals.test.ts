import {
  buildAnkiPackage,
  PNG,
  type TestPackage,
} from '../../test/anki-package';
import { file, refusalOf } from '../../test/read';
import { MAX_CARDS, MAX_UNPACKED_BYTES } from '../limits';

const NOTE = { fields: ['cat', 'gato'] };

describe('refusals', () => {
  /** A zstd frame of blocks that each repeat one byte. */
  const createZstdEntry = (windowLog: number, blocks: number, size: number) => {
    const createBlock = (last: number) => [
      (size << 3) | 2 | last,
      size >> 5,
      size >> 13,
      0,
    ];
    const body = [
      ...Array(blocks - 1).fill(createBlock(0)),
      createBlock(1),
    ].flat();
    const bytes = Uint8Array.from([
      0x28,
      0xb5,
      0x2f,
      0xfd,
      0,
      (windowLog - 10) << 3,
      ...body,
    ]);
    return { entries: { 'collection.anki21b': bytes } };
  };
  const endlessViewSql = `DROP TABLE cards; CREATE VIEW cards AS
    WITH RECURSIVE r(id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM r) SELECT id FROM r WHERE id < 0`;

  it.each<[string, string, Partial<TestPackage>]>([
    [
      'a later format',
      'newer-version',
      { entries: { meta: Uint8Array.of(8, 4) } },
    ],
    [
      'a missing collection',
      'damaged',
      { entries: { 'collection.anki21b': null } },
    ],
    [
      'no database',
      'damaged',
      { generation: 'anki2', entries: { 'collection.anki2': PNG } },
    ],
    ['an endless view', 'damaged', { sql: endlessViewSql }],
    [
      '5,001 cards',
      'too-many-cards',
      { notes: Array(MAX_CARDS + 1).fill(NOTE) },
    ],
    [
      'a 1 MB note shared by 60 cards',
      'unpacks-too-big',
      {
        notes: Array(60).fill(NOTE),
        sql: `UPDATE cards SET nid = (SELECT min(id) FROM notes);
          UPDATE notes SET flds = hex(zeroblob(500000)) WHERE id IN (SELECT nid FROM cards)`,
      },
    ],
    ['5 GB of zstd', 'unpacks-too-big', createZstdEntry(17, 40_000, 2 ** 17)],
    ['a 1 GB zstd window', 'unpacks-too-big', createZstdEntry(30, 1, 1)],
    ['one-byte zstd blocks', 'damaged', createZstdEntry(23, 40_000, 1)],
    [
      'a deflate bomb',
      'unpacks-too-big',
      {
        generation: 'anki2',
        entries: { 'collection.anki2': new Uint8Array(MAX_UNPACKED_BYTES + 1) },
      },
    ],
  ])('%s is %s', async (_, reason, content) => {
    const bytes = await buildAnkiPackage({ notes: [NOTE], ...content });
    expect(await refusalOf(file(bytes, 'deck.apkg'))).toBe(reason);
  });
});
