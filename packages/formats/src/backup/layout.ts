import { buf as crc32 } from 'crc-32';
import { MAX_BACKUP_BYTES, MAX_BACKUP_TEXT_BYTES } from '../limits';

export const BACKUP_EXTENSION = 'earnstile-backup';

/** The first entry of the zip: the format, and a checksum of every other entry. */
export const INDEX_ENTRY = 'earnstile-backup.json';
export const PROFILE_ENTRY = 'profile.json';
export const COLLECTIONS_DIRECTORY = 'collections/';
export const COLLECTION_EXTENSION = '.json';
export const PICTURES_DIRECTORY = 'pictures/';

export function isPictureEntry(entry: string): boolean {
  return entry.startsWith(PICTURES_DIRECTORY);
}

/** A zip has checksums of its own, but fflate does not compare them. */
export function computeChecksum(bytes: Uint8Array): number {
  return crc32(bytes) >>> 0;
}

/** The one measure of what may be written and of what may be unpacked. */
export class BackupSize {
  private all = 0;
  private text = 0;

  add(entry: string, bytes: number): void {
    this.all += bytes;
    if (!isPictureEntry(entry)) this.text += bytes;
  }

  get fits(): boolean {
    return this.all <= MAX_BACKUP_BYTES && this.text <= MAX_BACKUP_TEXT_BYTES;
  }
}
