import type { DeckRequest, ScanRequest } from '@earnstile/relay-client';
import { splitText } from './split-text';

/** Sized for a model to answer within the app's wait, on a slow connection. */
const CARDS_PER_PART = 10;
const TEXT_PER_PART = 10_000;
const PHOTOS_PER_PART = 2;

/** With these, even the smallest count has a card for each piece of material. */
export const CARD_COUNTS = [10, 20, 30, 50] as const;
export const MAX_TEXT = 100_000;
export const MAX_PHOTOS = 12;

export type Material =
  | { kind: 'topic' | 'notes'; text: string }
  | { kind: 'pdf'; text: string; fileName: string }
  | { kind: 'photos'; images: readonly string[] };

export interface DeckOrder {
  material: Material;
  language: string;
  count: number;
}

type Piece =
  | { route: 'deck'; body: Pick<DeckRequest, 'topic' | 'notes'> }
  | { route: 'scan'; body: Pick<ScanRequest, 'images' | 'text'> };

/** One request's worth of an order. */
export type Part = Piece & {
  count: number;
  /** Asks for more cards from the same piece as the part before. */
  again: boolean;
};

function piecesOf(material: Material): Piece[] {
  switch (material.kind) {
    case 'topic':
      return [{ route: 'deck', body: { topic: material.text } }];
    case 'notes':
      return splitText(material.text, TEXT_PER_PART).map((notes) => ({
        route: 'deck',
        body: { notes },
      }));
    case 'pdf':
      return splitText(material.text, TEXT_PER_PART).map((text) => ({
        route: 'scan',
        body: { text },
      }));
    case 'photos':
      return material.images.flatMap((_, index, all) => {
        if (index % PHOTOS_PER_PART > 0) return [];
        const images = all.slice(index, index + PHOTOS_PER_PART);
        return [{ route: 'scan', body: { images } }];
      });
  }
}

/** One of `ways` whole shares that add up to `total`, the larger ones first. */
function share(total: number, ways: number, index: number): number {
  return Math.ceil((total - index) / ways);
}

export function planParts({ material, count }: DeckOrder): Part[] {
  return piecesOf(material).flatMap((piece, index, pieces) => {
    const cards = share(count, pieces.length, index);
    const passes = Math.ceil(cards / CARDS_PER_PART);
    return Array.from({ length: passes }, (_, pass) => ({
      ...piece,
      count: share(cards, passes, pass),
      again: pass > 0,
    }));
  });
}
