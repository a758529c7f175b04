import { MINUTE } from '../time/calendar';
import { breakFocus } from './focus';
import { presetSchedule } from './schedule';
import { CHAT, lock, Phone } from './test/phone';

const exitKey = { hash: 'right', salt: 'salt' };

it('shuts every enabled lock, outside its schedule too, with no way through', () => {
  const phone = new Phone({
    locks: [
      lock('sleep', { schedule: presetSchedule('sleep') }),
      lock('off', { enabled: false, targets: [CHAT] }),
    ],
  });
  phone.focus();
  expect(phone.gate()).toEqual({ kind: 'focus', focus: phone.profile.focus });
  expect([phone.buy(), phone.pass()]).toEqual([false, false]);
  expect(phone.gate(CHAT).kind).toBe('open');
});

it('interrupts a ticket, which keeps its end time', () => {
  const phone = new Phone({ locks: [lock('a', { minutesPerTicket: 30 })] });
  phone.buy();
  phone.focus();
  expect(phone.wait(25 * MINUTE - 1).gate().kind).toBe('focus');
  expect(phone.wait(1).gate().kind).toBe('open');
  expect(phone.wait(5 * MINUTE).gate().kind).toBe('shut');
});

it('is free for 25 minutes, and Pro when longer or strict', () => {
  const phone = new Phone({ pro: false });
  expect(phone.focus({ lengthMin: 45 })).toBe('focusMinutes');
  expect(phone.focus({ exitKey })).toBe('strictFocus');
  expect(phone.focus()).toBe('ok');
});

it('cannot be replaced by a shorter session', () => {
  const phone = new Phone();
  phone.focus({ lengthMin: 180, exitKey });
  expect(phone.focus()).toBe('running');
});

it('ends early as broken, counting the minutes that were kept', () => {
  const phone = new Phone();
  phone.focus();
  phone.wait(10.5 * MINUTE).obey(breakFocus(phone.profile));
  expect(phone.gate().kind).toBe('shut');
  expect(phone.wait(30 * MINUTE).profile).toMatchObject({
    focus: { state: 'broken' },
    today: { focusMinutes: 10 },
  });
  expect(phone.obey(breakFocus(phone.profile))).toBe('not-running');
});

describe('strict focus', () => {
  it('ends early only with its key, after a reboot too', () => {
    const phone = new Phone({ uptime: true });
    phone.focus({ lengthMin: 45, exitKey });
    phone.reboot(MINUTE);
    expect(phone.obey(breakFocus(phone.profile))).toBe('wrong-key');
    expect(phone.obey(breakFocus(phone.profile, 'wrong'))).toBe('wrong-key');
    expect(phone.gate().kind).toBe('focus');
    expect(phone.obey(breakFocus(phone.profile, 'right'))).toBe('ok');
    expect(phone.gate().kind).toBe('shut');
  });

  it('ends by itself', () => {
    const phone = new Phone();
    phone.focus({ lengthMin: 45, exitKey });
    expect(phone.wait(45 * MINUTE).profile).toMatchObject({
      focus: { state: 'done' },
      today: { focusMinutes: 45 },
    });
  });
});
