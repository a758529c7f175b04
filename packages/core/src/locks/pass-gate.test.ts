import { MINUTE } from '../time/calendar';
import { changeSettings } from './edit-locks';
import { walkAway } from './pass-gate';
import { presetSchedule } from './schedule';
import { CHAT, CLIPS, lock, Phone, site } from './test/phone';

describe('a ticket', () => {
  const locks = [lock('social', { minutesPerTicket: 10 })];

  it('costs its minutes, and the gate returns when they are up', () => {
    const phone = new Phone({ wallet: 10, locks });
    phone.buy();
    expect(phone.profile).toMatchObject({ wallet: 0, today: { spent: 10 } });
    expect(phone.wait(10 * MINUTE - 1).gate().kind).toBe('open');
    expect(phone.wait(1).gate().kind).toBe('shut');
    expect(phone.wait(MINUTE).ledger).toMatchObject([
      { delta: -10, reason: 'spend', ref: 'social' },
      { delta: 0, reason: 'expire', ref: 'social' },
    ]);
  });

  it('is refused when the wallet is short, or nothing is locked', () => {
    expect(new Phone({ wallet: 9, locks }).buy()).toBe(false);
    expect(new Phone({ locks }).buy(CHAT)).toBe(false);
  });

  it('is charged once on a double tap', () => {
    const phone = new Phone({ wallet: 30, locks });
    expect([phone.buy(), phone.buy()]).toEqual([true, false]);
    expect(phone.profile.wallet).toBe(20);
  });
});

describe('an emergency pass', () => {
  it('opens the lock for 5 minutes and uses no minutes or opens', () => {
    const phone = new Phone({
      wallet: 3,
      locks: [lock('a', { dailyCap: 1, targets: [CLIPS, CHAT] })],
    });
    expect([phone.pass(), phone.pass()]).toEqual([true, false]);
    expect(phone.wait(5 * MINUTE - 1).gate(CHAT).kind).toBe('open');
    expect(phone.wait(1).gate()).toMatchObject({ opensLeft: 1, passesLeft: 2 });
    expect([phone.profile.wallet, phone.ledger]).toEqual([3, []]);
  });

  it('works at the daily limit', () => {
    const phone = new Phone({ locks: [lock('a', { dailyCap: 1 })] });
    phone.buy();
    expect(phone.wait(5 * MINUTE).gate().kind).toBe('limit');
    phone.pass();
    expect(phone.gate().kind).toBe('open');
  });

  function withNoneLeft() {
    const phone = new Phone({
      at: '2026-12-28T12:00',
      locks: [lock('a'), lock('b', { targets: [CHAT] })],
    });
    phone.pass(CLIPS);
    phone.waitUntil('2026-12-31T12:00').pass(CHAT);
    phone.waitUntil('2027-01-01T12:00').pass(CLIPS);
    return phone.waitUntil('2027-01-03T23:59:59');
  }

  it('comes three a week across all locks, renewed on Monday 00:00', () => {
    const phone = withNoneLeft();
    expect(phone.gate(CHAT)).toMatchObject({ passesLeft: 0 });
    expect(phone.pass(CHAT)).toBe(false);
    phone.waitUntil('2027-01-04T00:00');
    expect(phone.gate(CHAT)).toMatchObject({ passesLeft: 3 });
  });

  it.each([
    ['passes are left', () => new Phone()],
    ['none is left', withNoneLeft],
  ])('is hidden with the setting off when %s', (_, make) => {
    const phone = make();
    phone.obey(changeSettings(phone.profile, { skipOptionsEnabled: false }));
    expect(phone.gate()).toMatchObject({ passesLeft: null });
    expect(phone.pass()).toBe(false);
  });

  it('never opens what a running lock without passes holds', () => {
    const phone = new Phone({
      at: '2027-01-07T21:58',
      locks: [
        lock('wide', { targets: [CLIPS, CHAT] }),
        lock('firm', { skipAllowed: false, schedule: presetSchedule('sleep') }),
      ],
    });
    phone.pass(CLIPS);
    expect(phone.gate(CLIPS).kind).toBe('open');
    phone.wait(2 * MINUTE);
    expect(phone.gate(CLIPS)).toMatchObject({ kind: 'shut', passesLeft: null });
    expect(phone.pass(CLIPS)).toBe(false);
    expect(phone.gate(CHAT).kind).toBe('open');
  });
});

it('keeps nothing of the address, and only a count of walk-aways', () => {
  const phone = new Phone({
    locks: [lock('web', { targets: [site('x.com')] })],
  });
  const visit = site('https://m.x.com/private');
  phone.apply(walkAway(phone.profile));
  expect([phone.buy(visit), phone.wait(5 * MINUTE).pass(visit)]).toEqual([
    true,
    true,
  ]);
  expect(JSON.stringify([phone.profile, phone.ledger])).not.toMatch(
    /x\.com|private/
  );
  expect(phone.profile.today.walkAways).toBe(1);
});
