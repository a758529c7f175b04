import type { CardContent } from '@earnstile/core';
import type { ImportSource } from '@earnstile/formats';
import { router } from 'expo-router';
import type { PictureFiles } from '../decks/picture-files';

export interface ReviewAbout {
  /** Where a new deck will say that it came from. */
  deckSource: 'own' | 'import' | 'ai';
  /** The deck to save into, unless the learner chooses otherwise. */
  deckId?: string;
  /** For a new deck, in place of the source's own. */
  title?: string;
  fileName?: string;
}

interface PlainCards {
  cards: readonly CardContent[];
  language?: string;
  pictures?: PictureFiles;
}

type ReviewRequest = ReviewAbout & ({ source: ImportSource } | PlainCards);

/** Cards are too large for an address, so they wait here for the screen. */
let waiting: ReviewRequest | null = null;

/** Opens Review import on a reader's source, or on cards that are ready made. */
export function openReview(request: ReviewRequest): void {
  waiting = request;
  router.push('/review');
}

export function waitingReview(): ReviewRequest | null {
  return waiting;
}

export function forgetWaitingReview(): void {
  waiting = null;
}
