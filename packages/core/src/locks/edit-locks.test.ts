import { lockSchema, type Lock } from '../model/lock';
import { changeSettings, deleteLock, saveLock } from './edit-locks';
import { ALWAYS, presetSchedule } from './schedule';
import { app, CHAT, CLIPS, lock, Phone, site } from './test/phone';

it('gives a new lock 5 cards, 5 minutes, no cap, all day and passes', () => {
  expect(lockSchema.parse(lock('a'))).toMatchObject({
    cardsPerRound: 5,
    minutesPerTicket: 5,
    dailyCap: 0,
    schedule: { ranges: [] },
    skipAllowed: true,
    deckIds: ['essentials'],
  });
});

it('keeps one lock free, which can be edited or replaced', () => {
  const phone = new Phone({ pro: false, locks: [] });
  expect(phone.obey(saveLock(phone, lock('a')))).toBe('ok');
  expect(phone.obey(saveLock(phone, lock('a', { dailyCap: 3 })))).toBe('ok');
  expect(phone.obey(saveLock(phone, lock('b')))).toBe('needs-pro');
  expect(phone.locks).toEqual([lock('a', { dailyCap: 3 })]);
  phone.obey(deleteLock(phone, 'a'));
  expect(phone.obey(saveLock(phone, lock('b')))).toBe('ok');
});

describe("the Blocker's bounds", () => {
  const bounds = {
    limits: { apps: 2, sites: 1, windows: 1 },
    essentialApps: ['dialler'],
  };
  const full = lock('full', {
    targets: [CLIPS, CHAT, site('x.com')],
    schedule: presetSchedule('work'),
  });

  it.each<[string, Partial<Lock>]>([
    ['ok', { targets: full.targets }],
    ['ok', { targets: [app('games')], enabled: false }],
    ['too-many-apps', { targets: [app('games')] }],
    ['too-many-sites', { targets: [site('y.com')] }],
    ['too-many-windows', { schedule: presetSchedule('sleep') }],
    ['essential-app', { targets: [app('dialler')] }],
  ])('count across all locks: %s', (outcome, more) => {
    const phone = new Phone({ locks: [full] });
    expect(phone.obey(saveLock(phone, lock('b', more), bounds))).toBe(outcome);
  });

  it('let locks that are already over be cut down', () => {
    const targets = ['a', 'b', 'c', 'd'].map(app);
    const phone = new Phone({ locks: [lock('a', { targets })] });
    const fewer = lock('a', { targets: targets.slice(1) });
    expect(phone.obey(saveLock(phone, fewer, bounds))).toBe('ok');
  });
});

describe('during focus', () => {
  const before = lock('a', {
    targets: [CLIPS, site('m.x.com')],
    schedule: presetSchedule('work'),
    dailyCap: 3,
    skipAllowed: false,
  });
  function focused() {
    const phone = new Phone({ locks: [before] });
    phone.obey(changeSettings(phone.profile, { skipOptionsEnabled: false }));
    phone.focus();
    return phone;
  }

  it.each<Partial<Lock>>([
    { enabled: false },
    { targets: [CLIPS] },
    { targets: [CHAT, site('m.x.com')] },
    { targets: [CLIPS, site('a.m.x.com')] },
    { schedule: presetSchedule('sleep') },
    { cardsPerRound: 4 },
    { minutesPerTicket: 6 },
    { dailyCap: 4 },
    { dailyCap: 0 },
    { skipAllowed: true },
  ])('a lock cannot be loosened by %j', (edit) => {
    const phone = focused();
    expect(phone.obey(saveLock(phone, { ...before, ...edit }))).toBe('focus');
  });

  it.each<Partial<Lock>>([
    { name: 'Renamed', deckIds: ['pack-es'] },
    { targets: [CLIPS, CHAT, site('x.com')] },
    { schedule: ALWAYS },
    { cardsPerRound: 6, minutesPerTicket: 4, dailyCap: 2 },
    { id: 'another' },
  ])('a lock can be tightened or added by %j', (edit) => {
    const phone = focused();
    expect(phone.obey(saveLock(phone, { ...before, ...edit }))).toBe('ok');
  });

  it('no lock can be deleted, and no setting loosened', () => {
    const phone = focused();
    const set = (patch: object) =>
      phone.obey(changeSettings(phone.profile, patch));
    expect(phone.obey(deleteLock(phone, 'a'))).toBe('focus');
    expect(set({ websiteLocks: false })).toBe('focus');
    expect(set({ skipOptionsEnabled: true })).toBe('focus');
    expect(set({ sound: false })).toBe('ok');
  });
});
