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
  /** Present where sharing or picking a file can leave a copy of it behind. */
  removeCopies?(): Promise<void>;
  /** What a deck or duel link starts with, up to its last slash. */
  linkBase(): string;
}
