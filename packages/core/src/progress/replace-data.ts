import { runningFocus } from '../locks/focus';
import type { Opening, Ticket } from '../model/lock';
import { newProfile, type Profile } from '../model/profile';
import type { Snapshot } from '../model/snapshot';
import { followClock } from '../time/follow-clock';
import { settle } from '../time/settle';

const oldestFirst = (a: Opening, b: Opening): number =>
  a.startedAt - b.startedAt;

/**
 * The tickets of both count towards today's cap. One that is running here goes
 * on only if the backup's wallet has paid for it too.
 */
function mergeTickets(device: Ticket[], backup: Ticket[]): Ticket[] {
  const tickets = new Map(backup.map((ticket) => [ticket.id, ticket]));
  for (const ticket of device) {
    const paid = tickets.get(ticket.id);
    if (!paid) tickets.set(ticket.id, { ...ticket, ended: true });
    else if (!paid.ended && !ticket.ended) tickets.set(ticket.id, ticket);
  }
  return [...tickets.values()].sort(oldestFirst);
}

/** A pass has no id, so each day counts as many as either side used on it. */
function mergePasses(device: Opening[], backup: Opening[]): Opening[] {
  const usedOn = (passes: Opening[], date: string): number =>
    passes.filter((pass) => pass.date === date).length;
  const extra = backup.filter(
    ({ date }, index) =>
      usedOn(backup.slice(0, index), date) >= usedOn(device, date)
  );
  return [...device, ...extra].sort(oldestFirst);
}

/**
 * What is stored after a restore: the backup, brought to this device's time.
 * It brings no Pro, revives no ticket, pass or focus, and refills no allowance.
 */
export function restoredData(
  device: Profile,
  backup: Snapshot
): Snapshot | 'focus' {
  if (runningFocus(device)) return 'focus';
  const { clock, entitlement, focus } = device;
  // As after a corrected clock: what ran has ended, and nothing is dated later.
  const saved = followClock(backup.profile, {
    clock,
    turned: 0,
    corrected: true,
  });
  const { profile, append } = settle(
    {
      ...saved,
      entitlement,
      focus,
      tickets: mergeTickets(device.tickets, saved.tickets),
      passes: mergePasses(device.passes, saved.passes),
      widgetAnswers: [
        ...new Set([...saved.widgetAnswers, ...device.widgetAnswers]),
      ],
    },
    clock
  );
  const { ledger = [], days = [] } = backup.collections;
  return {
    profile,
    collections: {
      ...backup.collections,
      ledger: [...ledger, ...(append?.ledger ?? [])],
      days: [...days, ...(append?.days ?? [])],
    },
  };
}

/** What is stored after deleting everything: the same as on a first start. */
export function erasedData(device: Profile): Snapshot | 'focus' {
  if (runningFocus(device)) return 'focus';
  return { profile: newProfile(device.clock), collections: {} };
}
