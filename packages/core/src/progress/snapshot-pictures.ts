import { BUNDLED_PICTURE, type CardContent } from '../model/card';
import { kindOf, type CollectionName } from '../model/collections';
import type { Snapshot } from '../model/snapshot';

/** The snapshot with each card's stored picture under the name given for it. */
export function mapPictures(
  { profile, collections }: Snapshot,
  nameFor: (name: string) => string
): Snapshot {
  const map = <T extends CardContent>(card: T): T =>
    card.imageUri && !card.imageUri.startsWith(BUNDLED_PICTURE)
      ? { ...card, imageUri: nameFor(card.imageUri) }
      : card;

  const mapped = { ...collections };
  for (const name of Object.keys(collections).filter(holdsCards)) {
    mapped[name] = collections[name]?.map(map);
  }
  mapped.duels &&= mapped.duels.map((duel) => ({
    ...duel,
    deckSnapshot: duel.deckSnapshot.map(map),
  }));
  return { profile, collections: mapped };
}

function holdsCards(name: string): name is `cards/${string}` {
  return kindOf(name as CollectionName) === 'cards';
}

/** The names of the stored pictures that a snapshot's cards show. */
export function picturesIn(snapshot: Snapshot): Set<string> {
  const names = new Set<string>();
  mapPictures(snapshot, (name) => {
    names.add(name);
    return name;
  });
  return names;
}
