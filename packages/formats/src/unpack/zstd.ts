import { Decompress } from 'fzstd';
import { MEGABYTE } from '../limits';
import { Refused } from '../outcome';
import { hasSignature } from '../signature';
import type { Pacer } from '../work';
import { Collector, pieces, type Budget } from './budget';

const PIECE_BYTES = 8192;
/** The window that RFC 8878 asks every decoder to allow. */
const USUAL_WINDOW = 8 * MEGABYTE;
/** Encoders fill their blocks, and fzstd moves its whole window for each. */
const MIN_MEAN_BLOCK = 4096;
const SPARE_BLOCKS = 4;
const RUN_BLOCK = 1;

const littleEndian = (bytes: Uint8Array, at: number, length: number): number =>
  bytes
    .subarray(at, at + length)
    .reduceRight((sum, byte) => sum * 256 + byte, 0);

/**
 * The first frame's length and window (RFC 8878, 3.1.1). fzstd allocates the
 * window that a frame asks for, up to 2 GB, and has no setting to limit it.
 */
function measureFrame(bytes: Uint8Array): { length: number; window: number } {
  if (!hasSignature(bytes, '\x28\xB5\x2F\xFD')) throw new Refused('damaged');
  const [flags = 0, descriptor = 0] = bytes.subarray(4, 6);
  const singleSegment = (flags >> 5) & 1;
  const sizeAt = 6 - singleSegment + ((1 << (flags & 3)) >> 1);
  const sizeLength = flags >> 6 ? 1 << (flags >> 6) : singleSegment;
  const window = singleSegment
    ? littleEndian(bytes, sizeAt, sizeLength)
    : 2 ** (10 + (descriptor >> 3)) * (1 + (descriptor & 7) / 8);

  let at = sizeAt + sizeLength;
  for (let isLast = false; !isLast;) {
    if (at >= bytes.length) throw new Refused('cut-off');
    const header = littleEndian(bytes, at, 3);
    isLast = (header & 1) === 1;
    at += 3 + (((header >> 1) & 3) === RUN_BLOCK ? 1 : header >> 3);
  }
  const checksumLength = flags & 4;
  return { length: at + checksumLength, window };
}

/** Unpacks one frame, which is what Anki writes to a file. */
export async function unzstd(
  bytes: Uint8Array,
  budget: Budget,
  pacer: Pacer,
  progress = 0
): Promise<Uint8Array> {
  const { length, window } = measureFrame(bytes);
  if (length !== bytes.length) {
    throw new Refused(length > bytes.length ? 'cut-off' : 'damaged');
  }
  budget.spend(Math.max(0, window - USUAL_WINDOW));

  const output = new Collector(budget);
  let blocksLeft = SPARE_BLOCKS;
  const stream = new Decompress((block) => {
    blocksLeft += block.length / MIN_MEAN_BLOCK - 1;
    if (blocksLeft < 0) throw new Refused('damaged');
    output.take(block);
  });
  const input = pieces(bytes, PIECE_BYTES);
  await pacer.each(input, progress, (piece, index) =>
    stream.push(piece, index === input.length - 1)
  );
  return output.bytes();
}
