export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A browser has no share sheet: it copies text and downloads files. */
export type ShareResult = 'shared' | 'dismissed' | 'copied' | 'downloaded';

export interface Sharing {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: OutgoingFile): Promise<ShareResult>;
  /** What a deck or duel link starts with, up to its last slash. */
  linkBase(): string;
}
