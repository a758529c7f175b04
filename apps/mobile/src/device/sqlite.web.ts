import { sqlJsOpener } from '@earnstile/formats/sql-js';
import type { InitSqlJsStatic } from 'sql.js';

/**
 * Opens an Anki collection in memory. This build of sql.js holds its own
 * WebAssembly, so the engine arrives as one of the app's script chunks.
 */
export const openDatabase = sqlJsOpener(async () => {
  const build: { default: InitSqlJsStatic } =
    // @ts-expect-error The published types name only the default build.
    await import('sql.js/dist/sql-wasm-inline.js');
  return build.default();
});
