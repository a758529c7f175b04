/** The learner's card pictures, kept as files under relative names. */
export interface Pictures {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  /** Something an `Image` can show, or null if the file is missing. */
  uri(name: string): Promise<string | null>;
  names(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
}
