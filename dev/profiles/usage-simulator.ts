import {
  answerCard,
  dealCards,
  kindOf,
  roundOf,
  SECOND,
  settle,
  startRound,
  sumTallies,
  type Card,
  type Change,
  type CollectionName,
  type Collections,
  type Instant,
  type Profile,
  type Random,
  type Review,
  type Snapshot,
} from '@earnstile/core';

const ANSWER_DURATION = 4 * SECOND;
const MISS_RATES = { new: 0.25, lapsed: 0.16, known: 0.05 };
/** The length of the app's own ids, so that stored sizes are realistic. */
const ID_LENGTH = 15;
/** Bounds the cost of one deal, which is linear in the number of cards. */
const DEAL_PAGE_SIZE = 500;

function getMissRate(review?: Review): number {
  if (!review) return MISS_RATES.new;
  return review.lapses > 0 ? MISS_RATES.lapsed : MISS_RATES.known;
}

/** Applies the core rules to an in-memory profile, without any storage I/O. */
export class UsageSimulator {
  private readonly collections: Record<string, unknown[]> = {};
  private readonly reviewIndexes = new Map<string, Map<string, Review>>();
  private readonly pageStartByDeck = new Map<string, number>();
  private idCount = 0;

  constructor(
    public profile: Profile,
    readonly random: Random
  ) {}

  createId(): string {
    this.idCount += 1;
    return this.idCount.toString(16).padStart(ID_LENGTH, '0');
  }

  /** Applies a rule's `result`. A refusal (string) or null is a no-op. */
  applyChange(result: Change | string | null): void {
    if (!result || typeof result === 'string') return;
    this.profile = result.profile ?? this.profile;
    for (const [name, items = []] of Object.entries(result.append ?? {})) {
      if (kindOf(name as CollectionName) !== 'reviews') {
        (this.collections[name] ??= []).push(...items);
        continue;
      }
      for (const review of items as Review[]) {
        this.getReviewIndex(name).set(review.cardId, review);
      }
    }
  }

  /** A no-op if `at` is not after the profile's clock. */
  advanceClockTo(at: Instant): void {
    if (at > this.profile.clock.at) {
      this.applyChange(settle(this.profile, { at }));
    }
  }

  /** Deals from one page of `deckCards`; each call uses the deck's next page. */
  dealCards(
    deckId: string,
    deckCards: readonly Card[],
    cardCount: number
  ): Card[] {
    const pageStart = this.pageStartByDeck.get(deckId) ?? 0;
    const pageEnd = pageStart + DEAL_PAGE_SIZE;
    const hasNextPage = pageEnd + cardCount <= deckCards.length;
    this.pageStartByDeck.set(deckId, hasNextPage ? pageEnd : 0);

    const cards = deckCards.slice(pageStart, pageEnd);
    const reviewIndex = this.getReviewIndex(`reviews/${deckId}`);
    const reviews = cards
      .map(({ id }) => reviewIndex.get(id))
      .filter((review) => review !== undefined);
    return dealCards([{ deckId, cards, reviews }], cardCount, this.profile);
  }

  playRound(owner: string, cards: readonly Card[]): void {
    const roundId = this.createId();
    this.applyChange(startRound(this.profile, { id: roundId, owner, cards }));
    for (let showing = 0; ; showing += 1) {
      const card = roundOf(this.profile, owner)?.cardQueue[showing];
      if (!card) return;
      const reviewIndex = this.getReviewIndex(`reviews/${card.deckId}`);
      const review = reviewIndex.get(card.cardId);
      const right = this.random() >= getMissRate(review);
      this.advanceClockTo(this.profile.clock.at + ANSWER_DURATION);
      this.applyChange(
        answerCard(this.profile, { roundId, showing, right, review })
      );
    }
  }

  createSnapshot(): Snapshot {
    const itemsByName = { ...this.collections };
    for (const [name, reviewIndex] of this.reviewIndexes) {
      itemsByName[name] = [...reviewIndex.values()];
    }
    const collections = itemsByName as Partial<Collections>;
    collections.tallies = sumTallies(collections.tallies ?? []);
    return { profile: this.profile, collections };
  }

  /** The reviews of `collectionName`, keyed by card id. */
  private getReviewIndex(collectionName: string): Map<string, Review> {
    const reviewIndex =
      this.reviewIndexes.get(collectionName) ?? new Map<string, Review>();
    this.reviewIndexes.set(collectionName, reviewIndex);
    return reviewIndex;
  }
}
