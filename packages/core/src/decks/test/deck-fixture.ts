import {
  answerCard,
  dealCards,
  newProfile,
  NO_ENTITLEMENT,
  noonOf,
  plusDays,
  reviewsByCard,
  roundOf,
  saveCards,
  settle,
  startRound,
  type CardContent,
  type Change,
  type CollectionName,
  type Collections,
  type NewDeck,
  type Profile,
} from '../..';

export function createCards(count: number): CardContent[] {
  return Array.from({ length: count }, (_, index) => ({
    mode: 'typed',
    prompt: `prompt ${index}`,
    answer: `answer ${index}`,
  }));
}

export function createNewDeck(id: string, title = id): NewDeck {
  return { id, title, source: 'own', language: 'en' };
}

/** A profile and its collections, to which changes apply as in the store. */
export class DeckFixture {
  profile: Profile;
  private collections: Partial<Collections> = {};
  private idCount = 0;

  constructor({ pro = false } = {}) {
    this.profile = newProfile({ at: noonOf('2027-01-07').getTime() });
    this.setPro(pro);
  }

  readonly generateId = () => `id-${(this.idCount += 1)}`;

  setPro(pro: boolean) {
    this.profile = { ...this.profile, entitlement: { ...NO_ENTITLEMENT, pro } };
  }

  /** The state that the rules take; `cards` and `reviews` are of `deckId`. */
  getState(deckId = '') {
    return {
      profile: this.profile,
      decks: this.collections.decks ?? [],
      locks: this.collections.locks ?? [],
      tallies: this.collections.tallies ?? [],
      cards: this.collections[`cards/${deckId}`] ?? [],
      reviews: this.collections[`reviews/${deckId}`] ?? [],
    };
  }

  applyChange(change: Change | string | null) {
    if (change === null || typeof change === 'string') {
      throw new Error(`Expected a Change; the rule returned ${change}`);
    }
    this.profile = change.profile ?? this.profile;
    Object.assign(this.collections, change.replace);
    for (const [name, items = []] of Object.entries(change.append ?? {})) {
      const storedItems = this.collections[name as CollectionName] ?? [];
      Object.assign(this.collections, { [name]: [...storedItems, ...items] });
    }
  }

  addDeck(deckId: string, cardCount: number) {
    this.applyChange(
      saveCards(
        this.getState(),
        createNewDeck(deckId),
        createCards(cardCount),
        this.generateId
      )
    );
  }

  advanceDays(dayCount: number) {
    const date = plusDays(this.profile.clock.date, dayCount);
    this.applyChange(settle(this.profile, { at: noonOf(date).getTime() }));
  }

  /** Starts a round of up to `size` cards, with `deckId` as its owner. */
  startRound(deckId: string, size: number) {
    const pile = { deckId, ...this.getState(deckId) };
    const cards = dealCards([pile], size, this.profile);
    this.applyChange(
      startRound(this.profile, { id: this.generateId(), owner: deckId, cards })
    );
  }

  answerNextCard(deckId: string, isCorrect: boolean) {
    const { id, results, cardQueue } = roundOf(this.profile, deckId)!;
    const { cardId } = cardQueue[results.length]!;
    this.applyChange(
      answerCard(this.profile, {
        roundId: id,
        showing: results.length,
        right: isCorrect,
        review: reviewsByCard(this.getState(deckId).reviews).get(cardId),
      })
    );
  }

  playRound(deckId: string, size: number, { missFirstCard = false } = {}) {
    this.startRound(deckId, size);
    this.answerNextCard(deckId, !missFirstCard);
    while (roundOf(this.profile, deckId)) this.answerNextCard(deckId, true);
  }
}
