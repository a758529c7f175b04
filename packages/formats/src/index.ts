/**
 * The readers. They are heavy, so reach them with `import()`.
 *
 * Every way in gives an `ImportSource`, and `draftCards` turns a source into
 * the cards to review, again each time the learner changes an option:
 *
 *     const read = await readFile(file, { allowAnkiPackages, openDatabase });
 *     if (!read.ok) return explain(read.reason);
 *     const { source } = read;
 *     const made = await draftCards(source, { ...source.defaults, swap: true });
 *
 * Bad input never throws: it gives `{ ok: false, reason }`.
 *
 * Lighter entries, which load no reader:
 * - `/drafts`: `draftCards`, `sourceFromCards`, `editDraft`, `findDuplicates`
 * - `/links`: `deckLink`, `duelLink`, `duelResultLink`, `readLink`
 * - `/export`: `writeDeckFile`, `writeCsv`
 * - `/limits`: the numbers that messages quote
 */
export type { OpenDatabase, SqlValue } from './anki/database';
export * from './drafts';
export { readFile, type IncomingFile, type ReadFileOptions } from './read-file';
export { readChatbotReply, readWordList } from './read-pasted';
