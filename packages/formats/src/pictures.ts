import { BUNDLED_PICTURE, type CardContent } from '@earnstile/core';
import { hasSignature } from './signature';

/** SVG is left out: it can name remote addresses, and `Image` cannot draw it. */
const KINDS = [
  { extension: 'jpg', signature: '\xFF\xD8\xFF', at: 0 },
  { extension: 'png', signature: '\x89PNG', at: 0 },
  { extension: 'gif', signature: 'GIF8', at: 0 },
  { extension: 'webp', signature: 'WEBP', at: 8 },
];

const BUNDLED_NAME = new RegExp(`^${BUNDLED_PICTURE}[\\w-]+$`);

export function isBundledPicture(imageUri: string): boolean {
  return BUNDLED_NAME.test(imageUri);
}

/** Collects a file's pictures under names that owe nothing to the file. */
export class PictureSet {
  readonly files = new Map<string, Uint8Array>();
  private readonly names = new Map<string, string>();
  private readonly batch =
    Date.now().toString(36) + Math.random().toString(36).slice(2, 10);

  /** Bytes that are no picture are not taken. */
  add(original: string, bytes: Uint8Array): void {
    const kind = KINDS.find(({ signature, at }) =>
      hasSignature(bytes, signature, at)
    );
    if (!kind) return;
    const name = `${this.batch}-${this.files.size}.${kind.extension}`;
    this.files.set(name, bytes);
    this.names.set(original, name);
  }

  readonly nameFor = (original: string): string | undefined =>
    this.names.get(original);
}

/** The card, keeping its picture only if that is bundled or has a name here. */
export function withKnownPicture(
  { imageUri, ...card }: CardContent,
  nameFor?: (original: string) => string | undefined
): CardContent {
  if (imageUri === undefined) return card;
  const known = isBundledPicture(imageUri) ? imageUri : nameFor?.(imageUri);
  return known === undefined ? card : { ...card, imageUri: known };
}
