export const MEGABYTE = 1024 * 1024;

/** Of a file, and in characters of pasted text. */
export const MAX_FILE_BYTES = 5 * MEGABYTE;
export const MAX_CARDS = 5000;
/** All that is taken out of one Anki package or deck file. */
export const MAX_UNPACKED_BYTES = 50 * MEGABYTE;
/** Of a deck file's JSON entry, which is parsed in one step. */
export const MAX_DECK_JSON_BYTES = 10 * MEGABYTE;
/** HTML tags or cloze markers in one field. Parsing more takes quadratic time. */
export const MAX_FIELD_TAGS = 10_000;

export const MAX_LINK_LENGTH = 8000;
export const MAX_UNPACKED_LINK_BYTES = MEGABYTE;

/** Of a backup, packed or unpacked, and of all in it that is not a picture. */
export const MAX_BACKUP_BYTES = 200 * MEGABYTE;
export const MAX_BACKUP_TEXT_BYTES = 100 * MEGABYTE;
