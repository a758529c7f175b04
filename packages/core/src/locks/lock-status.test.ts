import { MINUTE } from '../time/calendar';
import { changeSettings } from './edit-locks';
import { lockStatus } from './lock-status';
import { presetSchedule } from './schedule';
import { local, lock, Phone, site } from './test/phone';

const status = (phone: Phone, blocking = true) =>
  lockStatus(phone, phone.locks.at(-1)!, blocking);

it('follows a lock through its evening', () => {
  const phone = new Phone({
    locks: [lock('a', { schedule: presetSchedule('sleep'), dailyCap: 1 })],
  });
  expect(status(phone)).toEqual({
    kind: 'waiting',
    start: { daysAhead: 0, day: 4, minute: 22 * 60 },
  });
  expect(status(phone.waitUntil('2027-01-07T22:00')).kind).toBe('shut');
  phone.buy();
  expect(status(phone)).toEqual({
    kind: 'open',
    until: local('2027-01-07T22:05'),
  });
  expect(status(phone.wait(5 * MINUTE)).kind).toBe('limit');
  phone.pass();
  expect(status(phone)).toEqual({
    kind: 'open',
    until: local('2027-01-07T22:10'),
  });
  phone.focus();
  expect(status(phone).kind).toBe('focus');
});

it('never says shut of a lock that holds nothing', () => {
  const web = new Phone({ locks: [lock('a', { targets: [site('x.com')] })] });
  web.obey(changeSettings(web.profile, { websiteLocks: false }));
  const off = new Phone({ locks: [lock('a', { enabled: false })] });
  const lapsed = new Phone({ pro: false, locks: [lock('a'), lock('b')] });

  expect(status(new Phone(), false).kind).toBe('inactive');
  expect(status(web).kind).toBe('inactive');
  expect(status(off).kind).toBe('off');
  expect(status(lapsed).kind).toBe('paused');
});
