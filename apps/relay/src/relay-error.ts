import type { RelayErrorCode } from '@earnstile/relay-client';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const ERRORS: Record<RelayErrorCode, [ContentfulStatusCode, string]> = {
  'invalid-request': [400, 'The body is not JSON.'],
  'forbidden-origin': [403, 'Pages of this origin may not call the relay.'],
  'not-found': [404, 'There is no such route.'],
  'too-large': [413, 'The body is too large.'],
  refused: [422, 'The model declined this request.'],
  'rate-limited': [429, 'This client has sent too many requests this minute.'],
  'daily-limit': [429, 'This client has used its calls for the day.'],
  'relay-daily-limit': [429, 'The relay has used its calls for the day.'],
  'relay-failed': [500, 'The relay failed.'],
  'cut-off': [502, "The model's reply was cut off."],
  empty: [502, 'The model made no cards.'],
  unreadable: [502, "The model's reply held no usable card."],
  'model-failed': [502, 'The model endpoint failed or could not be reached.'],
  'relay-busy': [503, 'The relay has too many calls in flight.'],
  'model-busy': [503, 'The model endpoint is limiting calls.'],
  timeout: [504, 'The model did not answer in time.'],
};

interface Details {
  /** Goes to the client, so it never quotes a request or the model. */
  message?: string;
  retryAfterSeconds?: number;
  /** What the model endpoint answered, for the log. */
  modelStatus?: number;
}

/** Keeps no cause: the libraries' errors quote the prompt and the reply. */
export class RelayError extends Error {
  readonly status: ContentfulStatusCode;

  constructor(
    readonly code: RelayErrorCode,
    readonly details: Details = {}
  ) {
    const [status, message] = ERRORS[code];
    super(details.message ?? message);
    this.status = status;
  }
}
