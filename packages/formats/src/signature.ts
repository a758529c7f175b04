/** Whether the bytes hold a file format's mark, given as Latin-1 text. */
export function hasSignature(
  bytes: Uint8Array,
  signature: string,
  at = 0
): boolean {
  return [...signature].every(
    (character, index) => bytes[at + index] === character.charCodeAt(0)
  );
}
