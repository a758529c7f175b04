import {
  answerCard,
  dealCards,
  newProfile,
  roundOf,
  settle,
  startRound,
  type Card,
  type Change,
  type Collections,
  type Profile,
} from '../..';

export const noon = (date: string) => new Date(`${date}T12:00:00`).getTime();

export function cardsOf(deckId: string, count: number): Card[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `${deckId}${index}`,
    deckId,
    mode: 'typed',
    prompt: `prompt ${index}`,
    answer: `answer ${index}`,
  }));
}

/** Plays the rules on one deck, applying each change as the store would. */
export class Table {
  profile: Profile;
  ledger: Collections['ledger'][number][] = [];
  stubs: Collections['stubs'][number][] = [];
  tallies: Collections['tallies'][number][] = [];
  reviews: Collections['reviews/d'] = [];
  private rounds = 0;

  constructor(
    readonly cards = cardsOf('d', 30),
    at = noon('2027-01-07')
  ) {
    this.profile = newProfile({ at });
  }

  get round() {
    return roundOf(this.profile, 'study');
  }

  apply(change: Change | null) {
    this.profile = change?.profile ?? this.profile;
    const added = change?.append ?? {};
    this.ledger.push(...(added.ledger ?? []));
    this.stubs.push(...(added.stubs ?? []));
    this.tallies.push(...(added.tallies ?? []));
    for (const review of added['reviews/d'] ?? []) {
      this.reviews = [
        ...this.reviews.filter(({ cardId }) => cardId !== review.cardId),
        review,
      ];
    }
    return change;
  }

  setTime(at: number) {
    this.apply(settle(this.profile, { at }));
  }

  deal(size: number) {
    const cards = dealCards(
      [{ deckId: 'd', cards: this.cards, reviews: this.reviews }],
      size,
      this.profile
    );
    this.apply(
      startRound(this.profile, {
        id: `r${(this.rounds += 1)}`,
        owner: 'study',
        cards,
      })
    );
    return cards;
  }

  reviewOf(cardId: string) {
    return this.reviews.find((review) => review.cardId === cardId);
  }

  answer(right: boolean) {
    const { id, results, cardQueue } = this.round!;
    const showing = results.length;
    const { cardId } = cardQueue[showing]!;
    this.apply(
      answerCard(this.profile, {
        roundId: id,
        showing,
        right,
        review: this.reviewOf(cardId),
      })
    );
    return cardId;
  }

  /** Plays a whole round, missing the given showings. Gives the cards shown. */
  play(size: number, missed: number[] = []) {
    this.deal(size);
    const shown: string[] = [];
    while (this.round) shown.push(this.answer(!missed.includes(shown.length)));
    return shown;
  }
}
