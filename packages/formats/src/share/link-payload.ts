import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { strFromU8, strToU8, Unzlib, zlibSync } from 'fflate';
import { MAX_LINK_LENGTH, MAX_UNPACKED_LINK_BYTES } from '../limits';
import { Refused } from '../outcome';
import { Budget, Collector, pieces } from '../unpack/budget';

const PIECE_BYTES = 256;
const CHECKSUM_BYTES = 4;
const PREFIX_BYTES = 64 * 1024;

/**
 * Ends every payload: chat apps leave a closing `-` or `_` out of a link, and
 * base64url can end in either.
 */
const END = 'E';

/** Rejects a large deck without the cost of compressing all of `json`. */
function isPrefixTooLong(json: Uint8Array): boolean {
  return (
    json.length > PREFIX_BYTES &&
    zlibSync(json.subarray(0, PREFIX_BYTES)).length > MAX_LINK_LENGTH
  );
}

/**
 * Returns null if `value` exceeds `MAX_UNPACKED_LINK_BYTES`, or if its prefix
 * alone compresses to more than `MAX_LINK_LENGTH`.
 */
export function packPayload(value: unknown): string | null {
  const json = strToU8(JSON.stringify(value));
  if (json.length > MAX_UNPACKED_LINK_BYTES) return null;
  if (isPrefixTooLong(json)) return null;
  return toBase64url(zlibSync(json, { level: 9 })) + END;
}

/** Every character is valid, so only a lost end can be at fault. */
function payloadBytes(payload: string): Uint8Array {
  if (!payload.endsWith(END)) throw new Refused('cut-off');
  try {
    return fromBase64url(payload.slice(0, -END.length));
  } catch {
    throw new Refused('cut-off');
  }
}

function inflate(packed: Uint8Array): Uint8Array {
  const output = new Collector(new Budget(MAX_UNPACKED_LINK_BYTES));
  const stream = new Unzlib(output.take);
  for (const piece of pieces(packed, PIECE_BYTES)) stream.push(piece);
  try {
    stream.push(new Uint8Array(), true);
  } catch {
    throw new Refused('cut-off');
  }
  return output.bytes();
}

const checksumOf = (packed: Uint8Array): string =>
  packed.subarray(-CHECKSUM_BYTES).join();

export function unpackPayload(payload: string): unknown {
  const packed = payloadBytes(payload);
  const json = inflate(packed);
  // fflate writes zlib's checksum but does not verify it.
  if (checksumOf(zlibSync(json, { level: 0 })) !== checksumOf(packed)) {
    throw new Refused('damaged');
  }
  return JSON.parse(strFromU8(json));
}
