import { ESSENTIALS_ID } from '../model/deck';
import type { Card } from '../model/card';
import { mergeChanges, type Change } from '../model/collections';
import type { Stub } from '../model/history';
import type { Profile } from '../model/profile';
import type { Review } from '../model/review';
import type { Round } from '../model/round';
import { addToDay } from '../time/day-totals';
import { scoreOf } from './earnings';
import { recordAnswer } from './record-answer';
import { extendStreak } from './streak';

/** The round that this lock, deck or study list would resume. */
export function roundOf(profile: Profile, owner: string): Round | undefined {
  return profile.rounds.find((round) => round.owner === owner);
}

function withRound(profile: Profile, owner: string, round?: Round): Profile {
  const others = profile.rounds.filter((other) => other.owner !== owner);
  return { ...profile, rounds: round ? [...others, round] : others };
}

interface NewRound {
  id: string;
  owner: string;
  cards: readonly Card[];
}

/** Abandons any round that the owner had. */
export function startRound(
  profile: Profile,
  { id, owner, cards }: NewRound
): Change & { profile: Profile } {
  const round: Round = {
    id,
    owner,
    size: cards.length,
    cardQueue: cards.map((card) => ({ deckId: card.deckId, cardId: card.id })),
    results: [],
    touchedAt: profile.clock.at,
  };
  return { profile: withRound(profile, owner, round) };
}

/** The round after its present card is answered. A missed card goes to the end. */
export function advanceRound(round: Round, right: boolean): Round {
  const showing = round.results.length;
  const returning = right ? [] : round.cardQueue.slice(showing, showing + 1);
  return {
    ...round,
    cardQueue: [...round.cardQueue, ...returning],
    results: [...round.results, right],
  };
}

function mainDeckOf({ cardQueue, size }: Round): string {
  const decks = cardQueue.slice(0, size).map(({ deckId }) => deckId);
  const share = (deckId: string): number =>
    decks.filter((each) => each === deckId).length;
  return [...decks].sort((a, b) => share(b) - share(a))[0] ?? ESSENTIALS_ID;
}

/** The bonus, the stub and the streak day. The round goes, so this happens once. */
function completeRound(profile: Profile, round: Round): Change {
  const { at, date } = profile.clock;
  const { earned, misses, bonus } = scoreOf(round);
  const stub: Stub = {
    id: round.id,
    serial: profile.stubCount + 1,
    roundAt: at,
    date,
    deckId: mainDeckOf(round),
    correct: earned,
    wrong: misses,
    minutesEarned: earned + bonus,
    clean: misses === 0,
  };
  return {
    profile: {
      ...withRound(profile, round.owner),
      wallet: profile.wallet + bonus,
      streak: extendStreak(profile.streak, date),
      cleanRun: stub.clean ? profile.cleanRun + 1 : 0,
      stubCount: stub.serial,
      today: addToDay(profile.today, {
        bonus,
        rounds: 1,
        cleanRounds: stub.clean ? 1 : 0,
      }),
    },
    append: {
      stubs: [stub],
      ledger: stub.clean
        ? [{ at, date, delta: bonus, reason: 'bonus', ref: round.id }]
        : [],
    },
  };
}

interface RoundAnswer {
  roundId: string;
  /** Which showing is answered, from 0, so that a repeat of it does nothing. */
  showing: number;
  right: boolean;
  /** The card's review before this answer. */
  review: Review | undefined;
}

/** Null if the round is over or that showing has its answer already. */
export function answerCard(
  profile: Profile,
  answer: RoundAnswer
): Change | null {
  const before = profile.rounds.find(({ id }) => id === answer.roundId);
  const card = before?.cardQueue[answer.showing];
  if (!card || before.results.length !== answer.showing) return null;

  const round = {
    ...advanceRound(before, answer.right),
    touchedAt: profile.clock.at,
  };
  const recorded = recordAnswer(withRound(profile, round.owner, round), {
    ...answer,
    ...card,
    firstTry: answer.showing < round.size,
  });
  return scoreOf(round).done
    ? mergeChanges(recorded, completeRound(recorded.profile, round))
    : recorded;
}
