import fc from 'fast-check';
import {
  answerDuelCard,
  DUEL_CARDS,
  getDuelQueue,
  getDuelScore,
  MINUTE,
  recordDuelResult,
  startDuel,
  type Duel,
} from '..';
import {
  ALL_CORRECT,
  createContext,
  getStoredDuel,
  OWN_DUEL,
  playDuel,
  RECEIVED_DUEL,
  START_AT,
} from './test/fixtures';

/** Ten correct answers, each preceded by up to two misses. */
const finishedResultsArbitrary = fc
  .array(fc.nat(2), { minLength: DUEL_CARDS, maxLength: DUEL_CARDS })
  .map((missCounts) =>
    missCounts.flatMap((count) => [...Array<boolean>(count).fill(false), true])
  );

function answerCorrectly(duel: Duel, queueIndex: number, at = START_AT) {
  const answer = { duelId: duel.id, queueIndex, correct: true };
  return answerDuelCard(createContext([duel], { at }), answer);
}

describe('startDuel', () => {
  it('refuses an own duel without Pro', () => {
    expect(startDuel(createContext([]), OWN_DUEL)).toBe('needs-pro');
  });

  it('stores a received duel without Pro, and no deck', () => {
    expect(startDuel(createContext([]), RECEIVED_DUEL)).toEqual({
      append: { duels: [expect.objectContaining(RECEIVED_DUEL)] },
    });
  });

  it.each([
    ['running', [false]],
    ['finished', ALL_CORRECT],
  ])('does not restart a %s attempt', (_, results) => {
    const context = createContext([playDuel(RECEIVED_DUEL, results)]);
    expect(startDuel(context, RECEIVED_DUEL)).toBeNull();
  });
});

describe('answerDuelCard', () => {
  it('sets ownerTimeMs when the owner finishes', () => {
    expect(playDuel(OWN_DUEL, ALL_CORRECT)).toMatchObject({
      state: 'sent',
      ownerTimeMs: 10_000,
    });
  });

  it('sets receiverTimeMs when the receiver finishes', () => {
    expect(playDuel(RECEIVED_DUEL, ALL_CORRECT)).toMatchObject({
      state: 'played',
      ownerTimeMs: 20_000,
      receiverTimeMs: 10_000,
    });
  });

  it('queues a missed card at the end', () => {
    const { deckSnapshot } = OWN_DUEL;
    expect(getDuelQueue(playDuel(OWN_DUEL, [true, false]))).toEqual([
      ...deckSnapshot,
      deckSnapshot[1],
    ]);
  });

  it('adds 3 s for each miss', () => {
    fc.assert(
      fc.property(finishedResultsArbitrary, (results) => {
        const missCount = results.length - DUEL_CARDS;
        expect(playDuel(OWN_DUEL, results, 700).ownerTimeMs).toBe(
          results.length * 700 + missCount * 3000
        );
      })
    );
  });

  it('has each card answered correctly once by the end', () => {
    fc.assert(
      fc.property(finishedResultsArbitrary, (results) => {
        const queue = getDuelQueue(playDuel(OWN_DUEL, results));
        const correctCards = queue.filter((_, index) => results[index]);
        expect(queue).toHaveLength(results.length);
        expect(new Set(correctCards)).toEqual(new Set(OWN_DUEL.deckSnapshot));
      })
    );
  });

  it('sets no time before the last correct answer', () => {
    fc.assert(
      fc.property(finishedResultsArbitrary, (results) => {
        const duel = playDuel(OWN_DUEL, results.slice(0, -1));
        expect(getDuelScore(duel)).toBeNull();
      })
    );
  });

  it('counts the time spent outside the app', () => {
    const duel = playDuel(OWN_DUEL, ALL_CORRECT.slice(1));
    const change = answerCorrectly(duel, 9, START_AT + 5 * MINUTE);
    expect(getStoredDuel(change).ownerTimeMs).toBe(5 * MINUTE);
  });

  it('changes only the duels collection', () => {
    const duel = playDuel(OWN_DUEL, ALL_CORRECT.slice(1));
    expect(answerCorrectly(duel, 9)).toEqual({
      replace: { duels: expect.any(Array) },
    });
  });

  it('refuses a second answer to the same showing', () => {
    expect(answerCorrectly(playDuel(OWN_DUEL, [false]), 0)).toBe('stale');
  });

  it('refuses an answer after the attempt has finished', () => {
    expect(answerCorrectly(playDuel(OWN_DUEL, ALL_CORRECT), 10)).toBe('stale');
  });
});

describe('recordDuelResult', () => {
  const sentDuel = playDuel(OWN_DUEL, ALL_CORRECT);
  const { id, title } = sentDuel;
  const result = { id, title, ownerTimeMs: 10_000, receiverTimeMs: 9000 };

  it("stores the result on the owner's duel", () => {
    expect(getStoredDuel(recordDuelResult([sentDuel], result))).toEqual({
      ...sentDuel,
      state: 'played',
      receiverTimeMs: 9000,
    });
  });

  it('keeps the first result', () => {
    const playedDuel = getStoredDuel(recordDuelResult([sentDuel], result));
    const secondResult = { ...result, receiverTimeMs: 1000 };
    expect(recordDuelResult([playedDuel], secondResult)).toBeNull();
  });

  it.each([{ id: 'other' }, { ownerTimeMs: 99_000 }])(
    'ignores a result with %j',
    (overrides) => {
      expect(
        recordDuelResult([sentDuel], { ...result, ...overrides })
      ).toBeNull();
    }
  );

  it("does not finish a receiver's attempt with another receiver's result", () => {
    const runningDuel = playDuel(RECEIVED_DUEL, [true]);
    const otherResult = { ...result, ownerTimeMs: 20_000 };
    expect(recordDuelResult([runningDuel], otherResult)).toBeNull();
  });
});
