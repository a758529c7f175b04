import type { MiddlewareHandler } from 'hono';
import { RelayError } from './relay-error';

export type Log = (line: string) => void;

/** One line a request, made only of the relay's own words and numbers. */
export function logRequests(route: string, log: Log): MiddlewareHandler {
  return async (context, next) => {
    const start = performance.now();
    await next();
    const { error } = context;
    const known = error instanceof RelayError ? error : undefined;
    log(
      JSON.stringify({
        at: new Date().toISOString(),
        route,
        ...(context.req.raw.signal.aborted
          ? { error: 'client-gone' }
          : { status: context.res.status, error: known?.code ?? error?.name }),
        modelStatus: known?.details.modelStatus,
        ms: Math.round(performance.now() - start),
      })
    );
  };
}
