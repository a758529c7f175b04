import { HOUR, MINUTE } from '../time/calendar';
import { deleteLock } from './edit-locks';
import { keepLock } from './kept-lock';
import { CHAT, CLIPS, lock, Phone } from './test/phone';

const locks = [
  lock('newer', { createdAt: 2, targets: [CHAT], minutesPerTicket: 20 }),
  lock('older', { createdAt: 1, targets: [CLIPS] }),
];
const lapsingIn10 = () => new Phone({ locks, proMinutes: 10 });
const gates = (phone: Phone) => [phone.gate(CLIPS).kind, phone.gate(CHAT).kind];

describe('when Pro lapses', () => {
  it('keeps the oldest lock on, pauses the rest and deletes nothing', () => {
    const phone = lapsingIn10();
    expect(gates(phone.wait(10 * MINUTE - 1))).toEqual(['shut', 'shut']);
    expect(gates(phone.wait(1))).toEqual(['shut', 'open']);
    expect(phone.locks).toEqual(locks);
  });

  it("keeps the learner's choice on, for as long as it exists", () => {
    const phone = lapsingIn10().wait(HOUR);
    phone.obey(keepLock(phone, 'newer'));
    expect(gates(phone)).toEqual(['open', 'shut']);
    phone.obey(deleteLock(phone, 'newer'));
    expect(gates(phone)).toEqual(['shut', 'open']);
  });

  it('never keeps a lock that is switched off', () => {
    const off = lock('oldest', { enabled: false });
    const phone = new Phone({ locks: [off, ...locks], pro: false });
    expect(phone.gate(CLIPS)).toMatchObject({ lock: { id: 'older' } });
  });

  it('lets the ticket of a paused lock finish', () => {
    const phone = new Phone({
      locks: [{ ...locks[0]!, targets: [CHAT, CLIPS] }, locks[1]!],
      proMinutes: 10,
    });
    phone.buy(CHAT);
    expect(phone.wait(19 * MINUTE).gate(CLIPS).kind).toBe('open');
    expect(phone.wait(MINUTE).gate(CLIPS).kind).toBe('shut');
  });

  it('lets focus finish before any lock pauses', () => {
    const phone = lapsingIn10();
    phone.focus({ lengthMin: 90 });
    expect(gates(phone.wait(89 * MINUTE))).toEqual(['focus', 'focus']);
    expect(phone.obey(keepLock(phone, 'newer'))).toBe('focus');
    expect(gates(phone.wait(MINUTE))).toEqual(['shut', 'open']);
  });

  it('is saved at once, and not undone by turning the clock back', () => {
    const phone = lapsingIn10().wait(10 * MINUTE);
    expect(phone.eventful).toBe(true);
    expect(gates(phone.turn(-HOUR))).toEqual(['shut', 'open']);
  });
});
