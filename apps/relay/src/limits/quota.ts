import { LRUCache } from 'lru-cache';

/** Past this many clients, the one that was seen longest ago is forgotten. */
export const MAX_CLIENTS = 50_000;

interface Quota {
  /** Zero while the client has calls left. */
  secondsToWait(client: string, now: number): number;
  use(client: string, now: number): void;
}

interface Period {
  endsAt: number;
  used: number;
}

/** `most` calls for each client in a period that starts with its first call. */
export function createQuota(most: number, periodMs: number): Quota {
  const periods = new LRUCache<string, Period>({ max: MAX_CLIENTS });

  function periodOf(client: string, now: number): Period {
    const period = periods.get(client);
    return period && now < period.endsAt
      ? period
      : { endsAt: now + periodMs, used: 0 };
  }

  return {
    secondsToWait(client, now) {
      const { endsAt, used } = periodOf(client, now);
      return used < most ? 0 : Math.ceil((endsAt - now) / 1000);
    },
    use(client, now) {
      const { endsAt, used } = periodOf(client, now);
      periods.set(client, { endsAt, used: used + 1 });
    },
  };
}
