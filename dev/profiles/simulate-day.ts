import {
  buyTicket,
  HOUR,
  MINUTE,
  noonOf,
  shuffle,
  startFocus,
  walkAway,
  type Card,
  type Instant,
  type LocalDate,
  type Lock,
} from '@earnstile/core';
import type { UsageSimulator } from './usage-simulator';

const START_OFFSET_FROM_NOON = -4 * HOUR;
const ACTIVE_DURATION = 14 * HOUR;
const DECKS_PER_DAY = 2;
const FOCUS_SESSIONS_PER_DAY = 0.4;
const WALK_AWAYS_PER_ROUND = 0.4;
/** No ticket is bought at or below this wallet balance. */
const RESERVED_MINUTES = 20;
const MAX_TICKETS_PER_ROUND = 2;

interface DayOptions {
  date: LocalDate;
  roundCount: number;
  /** No round starts after this instant. */
  deadline: Instant;
  /** Every round belongs to `locks[0]`; tickets are bought for any lock. */
  locks: readonly Lock[];
  decks: readonly { id: string; cards: readonly Card[] }[];
}

function buyTickets(simulator: UsageSimulator, locks: readonly Lock[]): void {
  const candidates = locks.flatMap((lock) =>
    lock.targets.map((target) => ({ lock, target }))
  );
  let ticketCount = 0;
  for (const { lock, target } of shuffle(candidates, simulator.random)) {
    const { profile } = simulator;
    if (profile.wallet <= RESERVED_MINUTES) return;
    if (ticketCount === MAX_TICKETS_PER_ROUND) return;
    // Generated locks share no target, so the other locks cannot affect the result.
    const change = buyTicket(
      { profile, locks: [lock] },
      target,
      simulator.createId()
    );
    const ticket = change?.profile?.tickets.at(-1);
    if (!ticket) continue;
    ticketCount += 1;
    simulator.applyChange(change);
    simulator.advanceClockTo(ticket.endsAt);
  }
}

/** Simulates `roundCount` rounds on `date`, with tickets, walk-aways and focus. */
export function simulateDay(
  simulator: UsageSimulator,
  { date, roundCount, deadline, locks, decks }: DayOptions
): void {
  const { random } = simulator;
  const [lock] = locks;
  if (!lock) return;
  const dayStart = noonOf(date).getTime() + START_OFFSET_FROM_NOON;
  const roundInterval = ACTIVE_DURATION / roundCount;
  simulator.advanceClockTo(Math.min(dayStart, deadline));

  // Dealing is expensive, so it runs once per deck and day.
  const queueLength =
    Math.ceil(roundCount / DECKS_PER_DAY) * lock.cardsPerRound;
  const cardQueues = shuffle(decks, random)
    .slice(0, DECKS_PER_DAY)
    .map(({ id, cards }) => simulator.dealCards(id, cards, queueLength));

  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const offset = (roundIndex + random() / 2) * roundInterval;
    const roundStart = dayStart + Math.round(offset / MINUTE) * MINUTE;
    if (roundStart > deadline) return;
    simulator.advanceClockTo(roundStart);
    if (random() < WALK_AWAYS_PER_ROUND) {
      simulator.applyChange(walkAway(simulator.profile));
    }

    const cardQueue = cardQueues[roundIndex % cardQueues.length] ?? [];
    const cards = cardQueue.splice(0, lock.cardsPerRound);
    cardQueue.push(...cards);
    simulator.playRound(lock.id, cards);
    buyTickets(simulator, locks);

    if (random() < FOCUS_SESSIONS_PER_DAY / roundCount) {
      const lengthMin = random() < 0.5 ? 25 : 45;
      simulator.applyChange(
        startFocus(simulator.profile, { id: simulator.createId(), lengthMin })
      );
    }
  }
}
