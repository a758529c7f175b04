import type { OpenDatabase, SqlValue } from '@earnstile/formats';

/** Opens an Anki collection in memory, with the phone's SQLite. */
export const openDatabase: OpenDatabase = async (bytes) => {
  const { deserializeDatabaseAsync } = await import('expo-sqlite');
  const database = await deserializeDatabaseAsync(bytes);
  return {
    async query(sql) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>();
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
};
