import fc from 'fast-check';
import {
  addAnswer,
  applyWidgetAnswer,
  buildWidgetSnapshot,
  DAY,
  HOUR,
  pruneInbox,
  type HourlyCard,
  type WidgetAnswer,
} from '..';
import { Table } from '../rounds/test/table';
import { dealFromCards, NOON, STRINGS } from './test/fixtures';

const ANSWER: WidgetAnswer = {
  key: `${NOON}:d0`,
  deckId: 'd',
  cardId: 'd0',
  right: true,
  answeredAt: NOON,
};

const applyAnswer = (table: Table, answer = ANSWER) =>
  table.apply(applyWidgetAnswer(table.profile, answer, table));

describe('applyWidgetAnswer', () => {
  it('gives a right answer its minute and its review', () => {
    const table = new Table();
    applyAnswer(table);
    expect(table.profile.wallet).toBe(1);
    expect(table.ledger).toEqual([
      { at: NOON, date: '2027-01-07', delta: 1, reason: 'earn' },
    ]);
    expect(table.reviewOf('d0')).toMatchObject({
      repetitions: 1,
      due: '2027-01-08',
    });
  });

  it('gives no bonus, stub or streak day', () => {
    const table = new Table();
    applyAnswer(table);
    expect(table.profile).toMatchObject({
      today: { earned: 1, bonus: 0, rounds: 0 },
      streak: { current: 0 },
      stubCount: 0,
    });
  });

  it('records a wrong answer as a lapse with no minute', () => {
    const table = new Table();
    applyAnswer(table, { ...ANSWER, right: false });
    expect(table.profile.wallet).toBe(0);
    expect(table.reviewOf('d0')).toMatchObject({ lapses: 1 });
  });

  it('returns null for a key that is already applied', () => {
    const table = new Table();
    applyAnswer(table);
    expect(applyAnswer(table)).toBeNull();
  });

  it('credits the day on which the answer was given', () => {
    const table = new Table();
    table.setTime(NOON + 2 * DAY);
    const change = applyAnswer(table);
    expect(change?.append?.days).toMatchObject([
      { date: '2027-01-07', earned: 1, answers: 1 },
    ]);
    expect(table.ledger).toMatchObject([{ date: '2027-01-07' }]);
    expect(table.profile.today).toMatchObject({
      date: '2027-01-09',
      earned: 0,
    });
  });

  it('credits today with an answer dated in the future', () => {
    const table = new Table();
    applyAnswer(table, { ...ANSWER, answeredAt: NOON + 5 * DAY });
    expect(table.ledger).toMatchObject([{ at: NOON, date: '2027-01-07' }]);
  });

  it('gives a deleted card its minute but no review', () => {
    const table = new Table();
    applyAnswer(table, { ...ANSWER, cardId: 'deleted' });
    expect(table).toMatchObject({
      profile: { wallet: 1 },
      reviews: [],
      tallies: [],
    });
  });

  it('counts each first answer once under any order of taps, saves and publishes', () => {
    const sequenceArbitrary = fc.array(
      fc.tuple(fc.constantFrom('tap', 'apply', 'publish', 'wait'), fc.nat(2)),
      { minLength: 20, maxLength: 80 }
    );
    fc.assert(
      fc.property(sequenceArbitrary, (sequence) => {
        const table = new Table();
        const firstResults = new Map<string, boolean>();
        let cards: HourlyCard[] = dealFromCards();
        let inbox: readonly WidgetAnswer[] = [];

        for (const [step, operand] of sequence) {
          const { profile } = table;
          const card = cards.find(({ at }) => at === profile.clock.at);
          if (step === 'wait') table.setTime(profile.clock.at + operand * HOUR);
          // Applying only a prefix of the inbox models a kill between two saves.
          if (step === 'apply')
            inbox
              .slice(0, operand)
              .forEach((answer) => applyAnswer(table, answer));
          if (step === 'tap' && card) {
            if (!firstResults.has(card.key))
              firstResults.set(card.key, operand === card.answerIndex);
            inbox = addAnswer(inbox, card, operand, profile.clock.at);
          }
          if (step === 'publish') {
            cards = dealFromCards(table.cards, { profile });
            inbox = pruneInbox(
              inbox,
              buildWidgetSnapshot({ profile, days: [], cards }, STRINGS)
            );
          }
        }
        inbox.forEach((answer) => applyAnswer(table, answer));

        const rightCount = [...firstResults.values()].filter(Boolean).length;
        expect(table.profile.wallet).toBe(rightCount);
        expect(table.ledger).toHaveLength(rightCount);
      }),
      { numRuns: 40 }
    );
  });
});
