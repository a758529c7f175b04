import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { RelayError } from './relay-error';

const LOCAL_PAGE = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/**
 * Lets the web build call the relay, and no other page that a browser has open.
 * The phone apps send no origin.
 */
export function allowOrigins(allowed?: readonly string[]): MiddlewareHandler {
  const withCors = cors({
    origin: (origin) => origin,
    allowMethods: ['GET', 'POST'],
    allowHeaders: ['Content-Type'],
    exposeHeaders: ['Retry-After'],
  });
  return (context, next) => {
    const origin = context.req.header('Origin');
    if (origin && !(allowed?.includes(origin) ?? LOCAL_PAGE.test(origin))) {
      throw new RelayError('forbidden-origin');
    }
    return withCors(context, next);
  };
}
