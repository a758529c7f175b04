/** Durable text by key. Writing one key is atomic; nothing else is. */
export interface KeyValue {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /**
   * Present where several copies of the app share the storage, as a browser's
   * tabs do. Runs `work` while no other copy does.
   */
  exclusive?<T>(work: () => Promise<T>): Promise<T>;
}
