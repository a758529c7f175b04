import fc from 'fast-check';
import { travelTo } from '../../../../test/time-zone';
import {
  buildWidgetSnapshot,
  DAY,
  emptyDay,
  findCurrentEntry,
  getHourStart,
  HOUR,
  MINUTE,
  newProfile,
  streakOn,
  toLocalDate,
  widgetSnapshotSchema,
  type Profile,
  type WidgetData,
} from '..';
import { Table } from '../rounds/test/table';
import { dealFromCards, NOON, STRINGS } from './test/fixtures';

const buildSnapshot = (profile: Profile, data: Partial<WidgetData> = {}) =>
  buildWidgetSnapshot(
    { profile, days: [], cards: dealFromCards(), ...data },
    STRINGS
  );

function createProfileAfterRound(at = NOON) {
  const table = new Table(undefined, at);
  table.play(5);
  return table.profile;
}

describe('buildWidgetSnapshot', () => {
  it('resets the minutes earned today at midnight', () => {
    const { wallet } = buildSnapshot(createProfileAfterRound());
    const midnight = NOON + 12 * HOUR;
    expect(findCurrentEntry(wallet, midnight - 1)).toMatchObject({
      figure: '8',
      earnedToday: '8',
    });
    expect(findCurrentEntry(wallet, midnight)).toMatchObject({
      figure: '8',
      earnedToday: '0',
    });
  });

  it('shows the streak that the app would compute at any later time', () => {
    fc.assert(
      fc.property(fc.nat(6), fc.nat(20 * 24), (weekday, elapsedHours) => {
        const profile = createProfileAfterRound(NOON + weekday * DAY);
        const now = profile.clock.at + elapsedHours * HOUR;
        const { streak } = buildSnapshot(profile);
        expect(findCurrentEntry(streak, now)?.figure).toBe(
          `${streakOn(profile.streak, toLocalDate(now))}`
        );
      })
    );
  });

  it('marks the days of the current week', () => {
    const days = ['2027-01-04', '2027-01-06'].map((date) => ({
      ...emptyDay(date),
      rounds: 1,
    }));
    const [entry] = buildSnapshot(createProfileAfterRound(), { days }).streak;
    expect(entry!.week.map(({ mark }) => mark).join()).toBe(
      'played,forgiven,played,played,future,future,future'
    );
  });

  it('changes the card on the hour', () => {
    const { cards } = buildSnapshot(newProfile({ at: NOON }));
    expect(findCurrentEntry(cards, NOON + HOUR - 1)).toMatchObject({
      card: { cardId: 'd0' },
      nextCardText: 'Next at 13',
    });
    expect(findCurrentEntry(cards, NOON + HOUR)?.card?.cardId).toBe('d1');
  });

  it('has no card once the dealt cards have run out', () => {
    const { cards } = buildSnapshot(newProfile({ at: NOON }));
    expect(findCurrentEntry(cards, NOON + 3 * DAY)).toStrictEqual({
      at: NOON + DAY,
      nextCardText: 'No more cards',
    });
  });

  it.each([
    ['running', NOON + 25 * MINUTE],
    ['done', undefined],
    ['broken', undefined],
  ] as const)(
    'has a countdown only while focus runs: %s',
    (state, expectedEnd) => {
      const focus = {
        id: 'focus',
        lengthMin: 25,
        strict: false,
        startedAt: NOON,
        endsAt: NOON + 25 * MINUTE,
        state,
      };
      expect(
        buildSnapshot({ ...newProfile({ at: NOON }), focus }).focus?.endsAt
      ).toBe(expectedEnd);
    }
  );

  it('survives serialisation to JSON', () => {
    const snapshot = buildSnapshot(createProfileAfterRound());
    expect(
      widgetSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))
    ).toStrictEqual(snapshot);
  });
});

describe('getHourStart', () => {
  it.each([
    ['Asia/Kolkata', '2027-01-07T10:10Z', '2027-01-07T09:30Z'],
    // 01:30 occurs twice on this date.
    ['Europe/London', '2027-10-31T00:30Z', '2027-10-31T00:00Z'],
    ['Europe/London', '2027-10-31T01:30Z', '2027-10-31T01:00Z'],
  ])('in %s, maps %s to %s', (zone, at, expected) => {
    travelTo(zone);
    expect(getHourStart(Date.parse(at))).toBe(Date.parse(expected));
  });
});
