import type { AxiosResponse } from 'axios';
import {
  cardsReplySchema,
  errorReplySchema,
  type RelayErrorCode,
  type RelayResult,
} from './replies';
import { TIMEOUT_MS, type DeckRequest, type ScanRequest } from './requests';

/** Neither call rejects: whatever goes wrong is an outcome. */
export interface RelayClient {
  deck(request: DeckRequest, signal: AbortSignal): Promise<RelayResult>;
  scan(request: ScanRequest, signal: AbortSignal): Promise<RelayResult>;
}

/** A load balancer answers with a status alone, and a page of its own. */
const BY_STATUS: Partial<Record<number, RelayErrorCode>> = {
  413: 'too-large',
  429: 'rate-limited',
  503: 'relay-busy',
  504: 'timeout',
};

function readReply({ status, data, headers }: AxiosResponse): RelayResult {
  if (status === 200) {
    const reply = cardsReplySchema.safeParse(data);
    return reply.success
      ? { outcome: 'cards', cards: reply.data.cards }
      : { outcome: 'failed', reason: 'unreadable' };
  }
  return {
    outcome: 'failed',
    reason:
      errorReplySchema.safeParse(data).data?.error ??
      BY_STATUS[status] ??
      'relay-failed',
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

export function createRelayClient(
  address: string,
  timeoutMs = TIMEOUT_MS
): RelayClient {
  async function post(
    path: string,
    request: DeckRequest | ScanRequest,
    signal: AbortSignal
  ): Promise<RelayResult> {
    try {
      const { default: axios } = await import('axios');
      return readReply(
        await axios.post(path, request, {
          baseURL: address,
          signal,
          timeout: timeoutMs,
          transitional: { clarifyTimeoutError: true },
          validateStatus: null,
        })
      );
    } catch (error) {
      if (signal.aborted) return { outcome: 'cancelled' };
      const timedOut = (error as { code?: string }).code === 'ETIMEDOUT';
      return {
        outcome: 'failed',
        reason: timedOut ? 'timeout' : 'unreachable',
      };
    }
  }

  return {
    deck: (request, signal) => post('/ai/deck', request, signal),
    scan: (request, signal) => post('/ai/scan', request, signal),
  };
}
