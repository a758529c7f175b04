import {
  APICallError,
  InvalidResponseDataError,
  NoObjectGeneratedError,
  type FinishReason,
} from 'ai';
import { z } from 'zod';
import { RelayError } from '../relay-error';

/** Some endpoints refuse a prompt with a 400, before the model has seen it. */
const filteredSchema = z.object({
  error: z.object({
    code: z.enum(['content_filter', 'content_policy_violation']),
  }),
});

interface Ending {
  finishReason: FinishReason | undefined;
  text: string | undefined;
}

/** What is wrong with the way a reply ended, whatever it holds. */
export function badEnding({ finishReason, text }: Ending): RelayError | null {
  if (finishReason === 'content-filter') return new RelayError('refused');
  if (finishReason === 'length') return new RelayError('cut-off');
  return text ? null : new RelayError('empty');
}

function callFailure(error: APICallError): RelayError {
  const modelStatus = error.statusCode;
  if (modelStatus === 429) {
    const wait = Math.ceil(Number(error.responseHeaders?.['retry-after']));
    const retryAfterSeconds = wait > 0 ? wait : undefined;
    return new RelayError('model-busy', { modelStatus, retryAfterSeconds });
  }
  const filtered = filteredSchema.safeParse(error.data).success;
  return new RelayError(filtered ? 'refused' : 'model-failed', { modelStatus });
}

export function modelFailure(error: unknown): RelayError {
  if (error instanceof RelayError) return error;
  if (APICallError.isInstance(error)) return callFailure(error);
  if (NoObjectGeneratedError.isInstance(error)) {
    return badEnding(error) ?? new RelayError('unreadable');
  }
  // The provider throws this for a reply without any choice.
  if (InvalidResponseDataError.isInstance(error)) {
    return new RelayError('empty');
  }
  return new RelayError('model-failed');
}
