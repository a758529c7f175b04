export type SqlValue = string | number | Uint8Array | null;

/** An SQLite database in memory. */
export interface Database {
  /** Runs one statement and gives its rows, each as a list of values. */
  query(sql: string): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Opens the bytes of a database file. Each platform has its own engine. */
export type OpenDatabase = (bytes: Uint8Array) => Promise<Database>;
