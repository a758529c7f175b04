import type { SqlJsStatic } from 'sql.js';
import type { OpenDatabase } from './database';

/** Opens databases with sql.js, which is loaded when the first one is. */
export function sqlJsOpener(load: () => Promise<SqlJsStatic>): OpenDatabase {
  let engine: SqlJsStatic | undefined;
  return async (bytes) => {
    engine ??= await load();
    const database = new engine.Database(bytes);
    return {
      query: async (sql) => database.exec(sql)[0]?.values ?? [],
      close: async () => database.close(),
    };
  };
}
