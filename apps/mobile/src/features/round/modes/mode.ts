import type { CardContent } from '@earnstile/core';
import type { TextVariant } from '@earnstile/ui';

/** A built-in card's id finds its clip. */
export type PlayedCard = CardContent & { id?: string };

export interface Verdict {
  right: boolean;
  picked?: string;
  typed?: string;
  /** The right spelling, where a missing accent was forgiven. */
  spelling?: string;
}

export interface FaceProps {
  card: PlayedCard;
  deckTitle?: string;
  rightNote?: string;
  /** Null until the card is answered and the answer is saved. */
  verdict: Verdict | null;
}

export interface ModeProps extends FaceProps {
  deck: readonly CardContent[];
  onAnswer: (verdict: Verdict) => void;
}

/** Large type for text of up to `short` characters, and smaller as it grows. */
export function sizeFor(text: string, short: number): TextVariant {
  if (text.length <= short) return 'heading';
  return text.length <= short * 2.5 ? 'lead' : 'body';
}
