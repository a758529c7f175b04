/** A picker's `blob:` address names the file without holding it in memory. */
export async function takePickedCopy(
  uri: string,
  maxBytes = Infinity
): Promise<Uint8Array | null> {
  try {
    const blob = await (await fetch(uri)).blob();
    return blob.size > maxBytes
      ? null
      : new Uint8Array(await blob.arrayBuffer());
  } finally {
    URL.revokeObjectURL(uri);
  }
}

export function deletePickedCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}
