import {
  buyTicket,
  decideGate,
  MINUTE,
  newLock,
  newProfile,
  settle,
  startFocus,
  takePass,
  type Change,
  type DayTotals,
  type FocusRequest,
  type LedgerLine,
  type Lock,
  type Profile,
  type Target,
} from '../..';

export const app = (value: string): Target => ({ type: 'app', value });
export const site = (value: string): Target => ({ type: 'site', value });
export const CLIPS = app('clips');
export const CHAT = app('chat');

/** A wall-clock time in the device's zone. */
export const local = (time: string) => new Date(time).getTime();

export function lock(id: string, more: Partial<Lock> = {}): Lock {
  return {
    ...newLock({ id, name: id, targets: [CLIPS], createdAt: 0 }),
    ...more,
  };
}

interface Options {
  locks?: Lock[];
  /** Thursday 7 January 2027 at noon, unless given. */
  at?: string;
  wallet?: number;
  pro?: boolean;
  proMinutes?: number;
  /** Whether the clock service can tell time since boot. */
  uptime?: boolean;
}

/** A stored state and a clock, with the rules applied as the app applies them. */
export class Phone {
  profile: Profile;
  locks: readonly Lock[];
  ledger: LedgerLine[] = [];
  days: DayTotals[] = [];
  eventful = false;
  at: number;
  private boots = 0;
  private sinceBoot = 0;
  private tellsUptime: boolean;

  constructor(options: Options = {}) {
    const { pro = true, proMinutes, wallet = 100 } = options;
    this.at = local(options.at ?? '2027-01-07T12:00');
    this.tellsUptime = options.uptime ?? false;
    this.locks = options.locks ?? [lock('social')];
    this.profile = {
      ...newProfile(this.reading()),
      wallet,
      entitlement: {
        pro,
        token: '',
        expiresAt: proMinutes && this.at + proMinutes * MINUTE,
      },
    };
  }

  private reading() {
    const uptime = { bootId: `${this.boots}`, ms: this.sinceBoot };
    return { at: this.at, ...(this.tellsUptime && { uptime }) };
  }

  apply(change: Change | null) {
    this.profile = change?.profile ?? this.profile;
    this.locks = change?.replace?.locks ?? this.locks;
    this.ledger.push(...(change?.append?.ledger ?? []));
    this.days.push(...(change?.append?.days ?? []));
    return change !== null;
  }

  obey(ruling: Change | string) {
    if (typeof ruling === 'string') return ruling;
    this.apply(ruling);
    return 'ok';
  }

  /** Sets the clock by hand: no time passes. */
  turn(ms: number) {
    this.at += ms;
    const settled = settle(this.profile, this.reading());
    this.eventful = settled.eventful;
    this.apply(settled);
    return this;
  }

  wait(ms: number) {
    this.sinceBoot += ms;
    return this.turn(ms);
  }

  waitUntil(time: string) {
    return this.wait(local(time) - this.at);
  }

  reboot(offFor: number) {
    this.profile = JSON.parse(JSON.stringify(this.profile));
    this.boots += 1;
    this.sinceBoot = 0;
    return this.turn(offFor);
  }

  gate(target = CLIPS) {
    return decideGate(this, target);
  }

  buy(target = CLIPS) {
    return this.apply(buyTicket(this, target, `ticket-${this.ledger.length}`));
  }

  pass(target = CLIPS) {
    return this.apply(takePass(this, target));
  }

  focus(request: Partial<FocusRequest> = {}) {
    return this.obey(
      startFocus(this.profile, { id: 'focus', lengthMin: 25, ...request })
    );
  }
}
