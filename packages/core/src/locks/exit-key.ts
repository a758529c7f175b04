const EXIT_KEY_LENGTH = 8;

/** Without 0, O, 1, I and L, which are mistaken for each other. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Bytes from here up are skipped: they would favour the first characters. */
const FAIR_BYTES = 256 - (256 % ALPHABET.length);

export function makeExitKey(
  secureBytes: (count: number) => Uint8Array
): string {
  let key = '';
  while (key.length < EXIT_KEY_LENGTH) {
    for (const byte of secureBytes(EXIT_KEY_LENGTH - key.length)) {
      if (byte < FAIR_BYTES) key += ALPHABET.charAt(byte % ALPHABET.length);
    }
  }
  return key;
}

/** The text to hash for a key, however it was cased, spaced or pasted. */
export function saltExitKey(typed: string, salt: string): string {
  const key = typed.normalize('NFKC').toUpperCase();
  return `${salt}:${key.replace(/[^\p{L}\p{N}]/gu, '')}`;
}
