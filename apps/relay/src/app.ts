import {
  deckRequestSchema,
  scanRequestSchema,
  type ErrorReply,
} from '@earnstile/relay-client';
import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { clientKey } from './limits/client-key';
import { createLimits } from './limits/limits';
import { createCardWriter } from './model/card-writer';
import type { CardOrder } from './model/prompt';
import { allowOrigins } from './origins';
import { readRequest } from './read-request';
import { RelayError } from './relay-error';
import { logRequests, type Log } from './request-log';
import type { Settings } from './settings';

const ROUTES: Record<string, z.ZodType<CardOrder>> = {
  '/ai/deck': deckRequestSchema,
  '/ai/scan': scanRequestSchema,
};

function errorResponse(error: Error, context: Context): Response {
  const { code, message, status, details } =
    error instanceof RelayError ? error : new RelayError('relay-failed');
  context.header('Retry-After', details.retryAfterSeconds?.toString());
  return context.json({ error: code, message } satisfies ErrorReply, status);
}

export function createApp(settings: Settings, log: Log): Hono {
  const limits = createLimits(settings);
  const writeCards = createCardWriter(settings);

  const clientOf = (context: Context): string =>
    clientKey(
      getConnInfo(context).remote.address ?? '',
      context.req.header('X-Forwarded-For'),
      settings.TRUSTED_PROXIES
    );

  const limitBody = bodyLimit({
    maxSize: settings.MAX_BODY_BYTES,
    onError: () => {
      throw new RelayError('too-large', {
        message: `The body is over ${settings.MAX_BODY_BYTES} bytes.`,
      });
    },
  });

  const app = new Hono();
  app.use(allowOrigins(settings.ALLOWED_ORIGINS));
  app.get('/health', (context) => context.json({ status: 'ok' }));
  for (const [route, schema] of Object.entries(ROUTES)) {
    app.post(
      route,
      logRequests(route, log),
      (context, next) => limits.admit(clientOf(context), next),
      limitBody,
      async (context) => {
        const order = await readRequest(context.req, schema);
        limits.chargeCall(clientOf(context));
        return context.json(await writeCards(order, context.req.raw.signal));
      }
    );
  }
  app.notFound((context) =>
    errorResponse(new RelayError('not-found'), context)
  );
  app.onError(errorResponse);
  return app;
}
