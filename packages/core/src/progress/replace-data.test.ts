import {
  DAY,
  erasedData,
  isPro,
  MINUTE,
  newProfile,
  passesLeft,
  restoredData,
  type Snapshot,
} from '..';
import { lock, Phone } from '../locks/test/phone';

const backUp = ({ profile, locks, ledger, days }: Phone): Snapshot =>
  JSON.parse(JSON.stringify({ profile, collections: { locks, ledger, days } }));

function restore(phone: Phone, backup: Snapshot) {
  const { profile, collections } = restoredData(
    phone.profile,
    backup
  ) as Snapshot;
  Object.assign(phone, { profile, ...collections });
  return phone;
}

const spendPass = (phone: Phone) => {
  expect(phone.pass()).toBe(true);
  phone.wait(6 * MINUTE);
};

test('restoring what was just backed up changes nothing', () => {
  const phone = new Phone();
  spendPass(phone);
  phone.buy();
  const backup = backUp(phone);
  expect(backUp(restore(phone, backup))).toEqual(backup);
  expect(phone.gate().kind).toBe('open');
});

test.each([true, false])('a device with Pro %s keeps it so', (pro) => {
  const backup = backUp(new Phone({ pro: !pro }));
  expect(isPro(restore(new Phone({ pro }), backup).profile)).toBe(pro);
});

test('a ticket that ran in the backup has run out, in the ledger too', () => {
  const old = new Phone();
  old.buy();
  const phone = restore(new Phone(), backUp(old));
  expect(phone.gate().kind).toBe('shut');
  expect(phone.ledger.map(({ reason }) => reason)).toEqual(['spend', 'expire']);
});

test('a pass or a focus session from the backup does not run', () => {
  const old = new Phone();
  old.pass();
  old.focus();
  const phone = restore(new Phone(), backUp(old));
  expect(phone.gate().kind).toBe('shut');
  expect(passesLeft(phone.profile)).toBe(2);
});

test('a ticket ends when a restore gives its minutes back', () => {
  const phone = new Phone({ wallet: 5 });
  const backup = backUp(phone);
  phone.buy();
  expect(restore(phone, backup).profile.wallet).toBe(5);
  expect(phone.gate().kind).toBe('shut');
});

test("an earlier backup does not refill today's cap", () => {
  const phone = new Phone({ locks: [lock('social', { dailyCap: 2 })] });
  phone.buy();
  const backup = backUp(phone);
  phone.wait(6 * MINUTE).buy();
  expect(restore(phone, backup).gate().kind).toBe('limit');
});

test("an earlier backup neither refills nor uses up this week's passes", () => {
  const phone = new Phone();
  spendPass(phone);
  const backup = backUp(phone);
  spendPass(phone);
  phone.turn(-MINUTE);
  restore(restore(phone, backup), backup);
  expect(passesLeft(phone.profile)).toBe(1);
});

test("an old backup's last day moves into the history", () => {
  const old = new Phone();
  old.buy();
  const phone = restore(new Phone().wait(30 * DAY), backUp(old));
  expect(phone.days).toMatchObject([{ date: '2027-01-07', spent: 5 }]);
  expect(phone.profile.today).toMatchObject({ date: '2027-02-06', spent: 0 });
});

test("a backup from a clock set ahead does not move this device's time", () => {
  const ahead = new Phone({ at: '2031-05-05T12:00' });
  ahead.buy();
  const phone = new Phone({ proMinutes: 60 });
  const { clock } = phone.profile;
  restore(phone, backUp(ahead));
  expect(phone.profile.clock).toEqual(clock);
  expect(isPro(phone.profile)).toBe(true);
  expect(phone.gate().kind).toBe('shut');
});

test('erasing leaves what a first start has', () => {
  const phone = new Phone();
  phone.buy();
  expect(erasedData(phone.profile)).toEqual({
    profile: newProfile({ at: phone.at }),
    collections: {},
  });
});

test('neither is allowed during focus', () => {
  const phone = new Phone();
  const backup = backUp(phone);
  phone.focus();
  expect(restoredData(phone.profile, backup)).toBe('focus');
  expect(erasedData(phone.profile)).toBe('focus');
});
