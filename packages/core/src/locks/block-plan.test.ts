import fc from 'fast-check';
import { travelTo } from '../../../../test/time-zone';
import { profileSchema } from '../model/profile';
import { MINUTE } from '../time/calendar';
import { planBlocking, planBlocks, type BlockPlan } from './block-plan';
import { changeSettings, deleteLock, saveLock } from './edit-locks';
import { breakFocus } from './focus';
import { keepLock } from './kept-lock';
import { ALWAYS } from './schedule';
import { anySchedule } from './test/arbitraries';
import { app, CHAT, CLIPS, lock, Phone, site } from './test/phone';

const LOCKABLE = [CLIPS, CHAT, site('x.com'), site('m.x.com')];
const OPENED = [
  CLIPS,
  CHAT,
  app('dialler'),
  site('https://www.x.com/home'),
  site('a.m.x.com'),
  site('netflix.com'),
];

const anyId = fc.constantFrom('a', 'b', 'c', 'd');
const anyLock = fc
  .record({
    id: anyId,
    targets: fc.subarray(LOCKABLE, { minLength: 1 }),
    schedule: fc.oneof(fc.constant(ALWAYS), anySchedule),
    minutesPerTicket: fc.constantFrom(1, 5, 60),
    dailyCap: fc.nat(2),
    skipAllowed: fc.boolean(),
    enabled: fc.constantFrom(true, true, true, false),
    createdAt: fc.nat(3),
  })
  .map((more) => lock(more.id, more));
const anyTarget = fc.constantFrom(...OPENED);
const anyGap = fc.oneof(
  fc.constantFrom(1, MINUTE, 5 * MINUTE - 1, 5 * MINUTE, 25 * MINUTE),
  fc.nat(30 * 60).map((minutes) => minutes * MINUTE)
);

/** As a Blocker receives it. */
const handedOver = (phone: Phone): BlockPlan =>
  JSON.parse(JSON.stringify(planBlocking(phone)));

function expectAgreement(plan: BlockPlan, phone: Phone) {
  expect(OPENED.map((target) => planBlocks(plan, target, phone.at))).toEqual(
    OPENED.map((target) => phone.gate(target).kind !== 'open')
  );
}

const event = <T>(
  name: string,
  values: fc.Arbitrary<T>,
  run: (phone: Phone, value: T) => unknown
) =>
  values.map((value) => ({
    run: (phone: Phone) => run(phone, value),
    toString: () => `${name} ${JSON.stringify(value)}`,
  }));

const wait = event('wait', anyGap, (phone, gap) => {
  const before = handedOver(phone);
  // The app may be closed all this while, so the old plan must still be right.
  expectAgreement(before, phone.wait(gap));
  if (!phone.eventful) expect(handedOver(phone)).toEqual(before);
});
const anySettings = fc.record({
  websiteLocks: fc.boolean(),
  skipOptionsEnabled: fc.boolean(),
});
const anyEvent = fc.oneof(
  { weight: 6, arbitrary: wait },
  {
    weight: 5,
    arbitrary: event('buy', anyTarget, (phone, target) => phone.buy(target)),
  },
  {
    weight: 3,
    arbitrary: event('pass', anyTarget, (phone, target) => phone.pass(target)),
  },
  event('turn forward', anyGap, (phone, gap) => phone.turn(gap)),
  event('turn back', anyGap, (phone, gap) => phone.turn(-gap)),
  event('reboot', anyGap, (phone, gap) => phone.reboot(gap)),
  event('focus', fc.boolean(), (phone, on) =>
    on ? phone.focus() : phone.obey(breakFocus(phone.profile))
  ),
  event('save', anyLock, (phone, each) => phone.obey(saveLock(phone, each))),
  event('delete', anyId, (phone, id) => phone.obey(deleteLock(phone, id))),
  event('keep', anyId, (phone, id) => phone.obey(keepLock(phone, id))),
  event('set', anySettings, (phone, patch) =>
    phone.obey(changeSettings(phone.profile, patch))
  )
);

it.each([
  ['UTC', '2027-01-03T20:00'],
  ['Europe/Berlin', '2027-03-28T01:30'],
  ['America/New_York', '2027-11-07T00:30'],
])('agrees with the gate at every instant, in %s from %s', (zone, at) => {
  travelTo(zone);
  const anyPhone = fc.record({
    locks: fc.uniqueArray(anyLock, {
      selector: ({ id }) => id,
      minLength: 1,
      maxLength: 4,
    }),
    pro: fc.constantFrom(true, true, false),
    proMinutes: fc.constantFrom(undefined, 5, 30, 2000),
    uptime: fc.boolean(),
  });
  const anyEvents = fc.array(anyEvent, { minLength: 10, maxLength: 30 });
  fc.assert(
    fc.property(anyPhone, anyEvents, (options, events) => {
      const phone = new Phone({ ...options, at, wallet: 500 });
      for (const { run } of events) {
        run(phone);
        expectAgreement(handedOver(phone), phone);
      }
      expect(profileSchema.parse(phone.profile).wallet).toBe(
        phone.ledger.reduce((sum, { delta }) => sum + delta, 500)
      );
    }),
    { numRuns: 200 }
  );
});

it('holds no sites with website locks off', () => {
  const phone = new Phone({ locks: [lock('a', { targets: LOCKABLE })] });
  phone.buy();
  phone.obey(changeSettings(phone.profile, { websiteLocks: false }));
  expect(JSON.stringify(planBlocking(phone))).not.toContain('x.com');
});
