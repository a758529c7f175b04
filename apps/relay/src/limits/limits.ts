import type { RelayErrorCode } from '@earnstile/relay-client';
import { RelayError } from '../relay-error';
import type { Settings } from '../settings';
import { createQuota } from './quota';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const BUSY_RETRY_SECONDS = 5;
const EVERYONE = '*';

/** Both methods throw a `RelayError` for a client that has to wait. */
interface Limits {
  /** Runs a request, from before its body is read until it is answered. */
  admit(client: string, work: () => Promise<void>): Promise<void>;
  /** Counts a call that is about to cost money. */
  chargeCall(client: string): void;
}

function refuseFor(code: RelayErrorCode, retryAfterSeconds: number): void {
  if (retryAfterSeconds > 0) throw new RelayError(code, { retryAfterSeconds });
}

export function createLimits(settings: Settings): Limits {
  const rate = createQuota(settings.CLIENT_REQUESTS_PER_MINUTE, MINUTE_MS);
  const daily = createQuota(settings.CLIENT_CALLS_PER_DAY, DAY_MS);
  const total = createQuota(settings.TOTAL_CALLS_PER_DAY, DAY_MS);
  let inFlight = 0;

  return {
    async admit(client, work) {
      const now = Date.now();
      refuseFor('rate-limited', rate.secondsToWait(client, now));
      if (inFlight >= settings.MAX_IN_FLIGHT) {
        refuseFor('relay-busy', BUSY_RETRY_SECONDS);
      }
      rate.use(client, now);
      inFlight += 1;
      try {
        await work();
      } finally {
        inFlight -= 1;
      }
    },
    chargeCall(client) {
      const now = Date.now();
      refuseFor('daily-limit', daily.secondsToWait(client, now));
      refuseFor('relay-daily-limit', total.secondsToWait(EVERYONE, now));
      daily.use(client, now);
      total.use(EVERYONE, now);
    },
  };
}
