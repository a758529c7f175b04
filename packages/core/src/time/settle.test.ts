import fc from 'fast-check';
import { travelTo } from '../../../../test/time-zone';
import { local, lock, Phone } from '../locks/test/phone';
import { DAY, HOUR, MINUTE, SECOND } from './calendar';

const capped = [lock('a', { dailyCap: 1 })];

function withRound(phone: Phone) {
  const round = { id: 'r', owner: 'a', size: 0, cardQueue: [], results: [] };
  phone.profile = {
    ...phone.profile,
    rounds: [{ ...round, touchedAt: phone.at }],
  };
  return phone;
}

describe('time passing', () => {
  it('asks for no save while nothing happens', () => {
    const phone = new Phone({ uptime: true });
    phone.buy();
    expect(phone.wait(SECOND).eventful).toBe(false);
    expect(phone.wait(5 * MINUTE).eventful).toBe(true);
  });

  it('needs no timer: one late look gives the same as many', () => {
    const gaps = fc.array(fc.oneof(fc.nat(10 * MINUTE), fc.nat(2 * DAY)));
    fc.assert(
      fc.property(gaps, (waits) => {
        const [watched, closed] = [0, 1].map(() => {
          const phone = new Phone();
          phone.buy();
          phone.focus();
          return phone;
        }) as [Phone, Phone];
        for (const gap of waits) watched.wait(gap);
        closed.wait(waits.reduce((sum, gap) => sum + gap, 0));
        expect([closed.profile, closed.ledger, closed.days]).toEqual([
          watched.profile,
          watched.ledger,
          watched.days,
        ]);
      })
    );
  });

  it('files the day at midnight, and leaves saved minutes alone', () => {
    const phone = new Phone({ wallet: 20 });
    phone.buy();
    phone.wait(DAY).wait(400 * DAY);
    expect(phone.days).toMatchObject([{ date: '2027-01-07', spent: 5 }]);
    expect(phone.ledger.at(-1)).toMatchObject({
      reason: 'expire',
      at: local('2027-01-07T12:05'),
      date: '2027-01-07',
    });
    expect(phone.profile.wallet).toBe(15);
  });

  it('abandons a round after 24 idle hours', () => {
    const phone = withRound(new Phone());
    expect(phone.wait(DAY - 1).profile.rounds).toHaveLength(1);
    expect(phone.wait(1).profile.rounds).toHaveLength(0);
  });

  it('keeps the profile small through a year of tickets and passes', () => {
    const phone = new Phone({ wallet: 10_000 });
    for (let day = 0; day < 365; day += 1) {
      phone.buy();
      phone.wait(HOUR).pass();
      phone.wait(23 * HOUR);
    }
    expect(phone.profile.tickets).toHaveLength(3);
    expect(phone.profile.passes).toHaveLength(3);
  });
});

describe.each([
  ['with', true],
  ['without', false],
])('the clock turned back, %s time since boot', (_, uptime) => {
  it.each([MINUTE, HOUR, DAY])('by %d ms lengthens no ticket', (step) => {
    const phone = new Phone({ uptime });
    phone.buy();
    phone.wait(2 * MINUTE).turn(-step);
    expect(phone.wait(3 * MINUTE - 1).gate().kind).toBe('open');
    expect(phone.wait(1).gate().kind).toBe('shut');
  });

  it('revives no ticket or pass', () => {
    const phone = new Phone({ uptime });
    phone.buy();
    expect(
      phone
        .wait(6 * MINUTE)
        .turn(-4 * MINUTE)
        .gate().kind
    ).toBe('shut');
    phone.pass();
    expect(
      phone
        .wait(6 * MINUTE)
        .turn(-4 * MINUTE)
        .gate().kind
    ).toBe('shut');
  });

  it('into last week refills no cap or pass', () => {
    const phone = new Phone({ uptime, at: '2027-01-04T01:00', locks: capped });
    phone.buy();
    phone.wait(5 * MINUTE).pass();
    phone.wait(5 * MINUTE).turn(-3 * HOUR);
    expect(phone.gate()).toMatchObject({ kind: 'limit', passesLeft: 2 });
    expect(phone.wait(3 * HOUR).gate()).toMatchObject({
      kind: 'limit',
      passesLeft: 2,
    });
  });

  it.each([HOUR, 400 * DAY])(
    'by %d ms leaves focus its remaining time',
    (step) => {
      const phone = new Phone({ uptime });
      phone.focus();
      phone.wait(10 * MINUTE).turn(-step);
      expect(phone.wait(15 * MINUTE - 1).gate().kind).toBe('focus');
      expect(phone.wait(1).gate().kind).toBe('shut');
    }
  );

  it('by over a day ends tickets, and counts future opens and passes today', () => {
    const phone = new Phone({ uptime, at: '2028-01-07T12:00', locks: capped });
    phone.pass();
    phone.wait(5 * MINUTE).buy();
    phone.turn(-365 * DAY);
    expect(phone.profile.clock.date).toBe('2027-01-07');
    expect(phone.gate()).toMatchObject({ kind: 'limit', passesLeft: 2 });
    expect(phone.wait(DAY).gate()).toMatchObject({
      opensLeft: 1,
      passesLeft: 2,
    });
    expect(phone.wait(3 * DAY).gate()).toMatchObject({ passesLeft: 3 });
  });

  it('after a trip to next month refills no cap or pass', () => {
    const phone = new Phone({ uptime, locks: capped });
    phone.buy();
    phone.wait(5 * MINUTE).pass();
    phone.turn(30 * DAY).turn(-30 * DAY);
    expect(phone.gate()).toMatchObject({ kind: 'limit', passesLeft: 2 });
  });
});

describe('the clock turned forward, with time since boot', () => {
  it('does not end focus, nor does turning it back again lengthen it', () => {
    const phone = new Phone({ uptime: true });
    phone.focus();
    expect(
      phone
        .wait(5 * MINUTE)
        .turn(3 * HOUR)
        .gate().kind
    ).toBe('focus');
    phone.wait(5 * MINUTE).turn(-3 * HOUR);
    expect(phone.wait(15 * MINUTE - 1).gate().kind).toBe('focus');
    expect(phone.wait(1).gate().kind).toBe('shut');
  });

  it('abandons no round, so it rescues no bonus', () => {
    const phone = withRound(new Phone({ uptime: true }));
    expect(phone.turn(2 * DAY).profile.rounds).toHaveLength(1);
  });

  it('is not mistaken for the time that the phone was switched off', () => {
    const phone = new Phone({ uptime: true });
    phone.focus();
    expect(
      phone
        .wait(5 * MINUTE)
        .reboot(19 * MINUTE)
        .gate().kind
    ).toBe('focus');
    expect(phone.wait(MINUTE).gate().kind).toBe('shut');
  });
});

describe('travel', () => {
  it('west over midnight rewrites no date and refills no cap', () => {
    travelTo('Asia/Tokyo');
    const phone = new Phone({ at: '2027-01-08T01:00', locks: capped });
    phone.buy();
    travelTo('America/Los_Angeles');
    expect(new Date(phone.at).getDate()).toBe(7);
    expect(phone.wait(4 * MINUTE).gate().kind).toBe('open');
    expect(phone.wait(MINUTE).gate().kind).toBe('limit');
    expect(phone.ledger.map(({ date }) => date)).toEqual([
      '2027-01-08',
      '2027-01-08',
    ]);
    expect(phone.waitUntil('2027-01-08T23:59').gate().kind).toBe('limit');
    expect(phone.wait(MINUTE).gate().kind).toBe('shut');
  });

  it('west into the previous ISO week refills no pass', () => {
    travelTo('Asia/Tokyo');
    const phone = new Phone({ at: '2027-01-04T01:00' });
    phone.pass();
    travelTo('America/Los_Angeles');
    expect(phone.wait(5 * MINUTE).gate()).toMatchObject({ passesLeft: 2 });
  });

  it('east does not end focus', () => {
    travelTo('Europe/London');
    const phone = new Phone();
    phone.focus();
    travelTo('Pacific/Auckland');
    expect(phone.wait(MINUTE).gate().kind).toBe('focus');
  });
});
