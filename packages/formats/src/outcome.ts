import { MAX_CARDS } from './limits';

/** Why packed cards, in a file or a link, cannot be taken out. */
export type UnpackRefusal =
  /** Over `MAX_CARDS`. */
  | 'too-many-cards'
  /** Over `MAX_UNPACKED_BYTES`, or for a link `MAX_UNPACKED_LINK_BYTES`. */
  | 'unpacks-too-big'
  /** Nothing in it, or nothing that could be a card. */
  | 'empty'
  | 'damaged'
  | 'cut-off'
  /** Made by a later Earnstile or Anki. */
  | 'newer-version';

export type ReadRefusal =
  | UnpackRefusal
  /** Over `MAX_FILE_BYTES`. */
  | 'too-big'
  /** An Anki package while `allowAnkiPackages` is off. */
  | 'needs-pro'
  /** Named as one, but something else: often a download page. */
  | 'not-anki-package'
  /** A workbook, which has to be saved as CSV first. */
  | 'spreadsheet'
  /** A picture, a PDF, a web page or another kind that holds no deck. */
  | 'unsupported'
  /** The signal was aborted. */
  | 'cancelled';

export type Outcome<Value, Reason extends string = ReadRefusal> =
  ({ ok: true } & Value) | { ok: false; reason: Reason };

/** Carries a refusal out of a reader. It never leaves this package. */
export class Refused extends Error {
  constructor(readonly reason: ReadRefusal) {
    super(reason);
  }
}

/** Libraries report malformed input by throwing errors of their own. */
export function reasonFor(error: unknown): ReadRefusal {
  return error instanceof Refused ? error.reason : 'damaged';
}

export function checkCardCount(count: number): void {
  if (count === 0) throw new Refused('empty');
  if (count > MAX_CARDS) throw new Refused('too-many-cards');
}
