import { MINUTE } from '../time/calendar';
import { changeSettings } from './edit-locks';
import { presetSchedule } from './schedule';
import { app, CHAT, CLIPS, lock, Phone, site } from './test/phone';

const sleep = presetSchedule('sleep');

describe('one lock', () => {
  it('shuts its targets and nothing else', () => {
    const phone = new Phone();
    expect(phone.gate(CLIPS)).toEqual({
      kind: 'shut',
      lock: phone.locks[0],
      opensLeft: null,
      passesLeft: 3,
    });
    expect(phone.gate(CHAT).kind).toBe('open');
  });

  it('holds only while it is on and its schedule runs', () => {
    const phone = new Phone({
      locks: [
        lock('off', { enabled: false }),
        lock('sleep', { schedule: sleep }),
      ],
    });
    expect(phone.gate().kind).toBe('open');
    expect(phone.waitUntil('2027-01-07T22:00').gate().kind).toBe('shut');
  });

  it('holds a site and its subdomains while website locks are on', () => {
    const phone = new Phone({
      locks: [lock('web', { targets: [site('x.com')] })],
    });
    expect(phone.gate(site('https://m.x.com/feed')).kind).toBe('shut');
    expect(phone.gate(site('netflix.com')).kind).toBe('open');
    expect(phone.gate(app('x.com')).kind).toBe('open');
    phone.obey(changeSettings(phone.profile, { websiteLocks: false }));
    expect(phone.gate(site('x.com')).kind).toBe('open');
  });

  it('caps the free lock too, by tickets bought, until midnight', () => {
    const phone = new Phone({
      pro: false,
      locks: [lock('a', { dailyCap: 2 })],
    });
    phone.buy();
    expect(phone.wait(4 * MINUTE).gate().kind).toBe('open');
    expect(phone.wait(MINUTE).gate()).toMatchObject({ opensLeft: 1 });
    phone.buy();
    expect(phone.gate().kind).toBe('open');
    expect(phone.waitUntil('2027-01-07T23:59:59').gate().kind).toBe('limit');
    expect(phone.buy()).toBe(false);
    expect(phone.waitUntil('2027-01-08T00:00').gate()).toMatchObject({
      opensLeft: 2,
    });
  });

  it('counts a ticket that crosses midnight on the day it was bought', () => {
    const phone = new Phone({
      at: '2027-01-07T23:58',
      locks: [lock('a', { dailyCap: 1 })],
    });
    phone.buy();
    expect(phone.wait(4 * MINUTE).gate().kind).toBe('open');
    expect(phone.wait(MINUTE).gate()).toMatchObject({ opensLeft: 1 });
  });
});

describe('several locks on one target', () => {
  it('shows the lowest cap, with none as the highest, then the oldest', () => {
    const phone = new Phone({
      locks: [
        lock('uncapped'),
        lock('five', { dailyCap: 5, createdAt: 1 }),
        lock('newer', { dailyCap: 2, createdAt: 3 }),
        lock('older', { dailyCap: 2, createdAt: 2 }),
      ],
    });
    expect(phone.gate()).toMatchObject({ lock: { id: 'older' } });
  });

  it('charges once', () => {
    const phone = new Phone({ wallet: 10, locks: [lock('a'), lock('b')] });
    phone.buy();
    expect([phone.gate().kind, phone.profile.wallet]).toEqual(['open', 5]);
  });

  it('shows the limit when any of them has reached its cap', () => {
    const phone = new Phone({
      locks: [
        lock('lower', { dailyCap: 1 }),
        lock('higher', { dailyCap: 2, targets: [CLIPS, CHAT] }),
      ],
    });
    phone.buy(CHAT);
    phone.wait(5 * MINUTE).buy(CHAT);
    expect(phone.wait(5 * MINUTE).gate(CLIPS)).toMatchObject({
      kind: 'limit',
      lock: { id: 'higher' },
    });
  });

  const wide = lock('wide', { targets: [CLIPS, CHAT] });
  const night = lock('night', { dailyCap: 1, schedule: sleep });

  it('keeps a ticket from opening what a lower cap held when it was bought', () => {
    const phone = new Phone({ at: '2027-01-07T22:30', locks: [wide, night] });
    phone.buy(CHAT);
    expect(phone.gate(CHAT).kind).toBe('open');
    expect(phone.gate(CLIPS)).toMatchObject({ kind: 'shut', lock: night });
  });

  it('lets no lock that starts later interrupt a ticket', () => {
    const phone = new Phone({ at: '2027-01-07T21:58', locks: [wide, night] });
    phone.buy(CHAT);
    expect(phone.wait(4 * MINUTE).gate(CLIPS).kind).toBe('open');
    expect(phone.wait(MINUTE).gate(CLIPS)).toMatchObject({ lock: night });
  });

  it('keeps holding when another lock ends', () => {
    const phone = new Phone({ at: '2027-01-07T06:59', locks: [wide, night] });
    expect(phone.wait(MINUTE).gate()).toMatchObject({
      kind: 'shut',
      lock: wide,
    });
  });
});
