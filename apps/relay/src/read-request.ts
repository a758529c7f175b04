import type { HonoRequest } from 'hono';
import type { z } from 'zod';
import { RelayError } from './relay-error';

/** Zod's own message for an unknown field would quote the request. */
function describe({ code, path, message }: z.core.$ZodIssue): string {
  if (code === 'unrecognized_keys') return 'The body has an unknown field.';
  return path.length > 0 ? `${path.join('.')}: ${message}.` : `${message}.`;
}

export async function readRequest<Body>(
  request: HonoRequest,
  schema: z.ZodType<Body>
): Promise<Body> {
  const json: unknown = await request.json().catch(() => {
    throw new RelayError('invalid-request');
  });
  const body = schema.safeParse(json);
  if (body.success) return body.data;

  const [issue] = body.error.issues;
  throw new RelayError('invalid-request', {
    message: issue && describe(issue),
  });
}
