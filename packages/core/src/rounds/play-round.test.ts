import { answerCard, DAY, HOUR, progressByDeck, streakOn } from '..';
import { Table } from './test/table';

describe('what a round earns', () => {
  it.each([
    ['5, clean', 5, [], 5, 8],
    ['5, one miss', 5, [1], 6, 4],
    ['5, the same card missed twice', 5, [1, 5], 7, 4],
    ['5, two cards missed', 5, [0, 3], 7, 3],
    ['3, clean', 3, [], 3, 5],
    ['4, clean', 4, [], 4, 6],
    ['10, clean', 10, [], 10, 15],
    ['20, clean', 20, [], 20, 30],
  ])('%s', (_name, size, missed, shown, minutes) => {
    const table = new Table();
    expect(table.play(size, missed)).toHaveLength(shown);
    expect(table.profile.wallet).toBe(minutes);
    expect(table.ledger.reduce((sum, line) => sum + line.delta, 0)).toBe(
      minutes
    );
    expect(table.stubs).toEqual([
      expect.objectContaining({
        minutesEarned: minutes,
        wrong: missed.length,
        clean: missed.length === 0,
      }),
    ]);
  });
});

it('brings a missed card back at the end', () => {
  expect(new Table().play(3, [0])).toEqual(['d0', 'd1', 'd2', 'd0']);
});

it('ignores a second answer to the same showing', () => {
  const table = new Table();
  table.deal(3);
  const tap = {
    roundId: table.round!.id,
    showing: 0,
    right: true,
    review: undefined,
  };
  table.apply(answerCard(table.profile, tap));
  expect(answerCard(table.profile, tap)).toBeNull();
  expect(table.profile.wallet).toBe(1);
});

it('counts the run of clean rounds, which changes no payout', () => {
  const table = new Table();
  table.play(5);
  table.play(5);
  expect(table.profile).toMatchObject({ cleanRun: 2, wallet: 16 });
  table.play(5, [0]);
  expect(table.profile).toMatchObject({ cleanRun: 0, stubCount: 3 });
  expect(table.profile.today).toMatchObject({
    earned: 14,
    bonus: 6,
    answers: 15,
    rounds: 3,
    cleanRounds: 2,
  });
});

it('abandons a round after 24 idle hours, and keeps its minutes', () => {
  const table = new Table();
  table.deal(5);
  table.setTime(table.profile.clock.at + 23 * HOUR);
  table.answer(true);
  table.setTime(table.profile.clock.at + DAY - 1);
  expect(table.round).toBeDefined();
  table.setTime(table.profile.clock.at + 1);
  expect(table.round).toBeUndefined();
  expect(table.profile.wallet).toBe(1);
  expect(table.stubs).toEqual([]);
  expect(streakOn(table.profile.streak, table.profile.clock.date)).toBe(0);
});

it('keeps the due count in step with the reviews', () => {
  const table = new Table();
  table.play(5, [2]);
  expect(progressByDeck(table.tallies, '2027-01-07').get('d')).toEqual({
    seen: 5,
    due: 0,
    mastered: 0,
  });
  expect(progressByDeck(table.tallies, '2027-01-08').get('d')?.due).toBe(5);
});
