import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { TIMEOUT_MS } from '@earnstile/relay-client';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import type { Log } from './request-log';
import type { Settings } from './settings';

/** Longer than a load balancer's usual 60 s, so that it closes first. */
const KEEP_ALIVE_MS = 65_000;
const STALLED_UPLOAD_CHECK_MS = 2_000;

export async function startRelay(
  settings: Settings,
  log: Log
): Promise<Server> {
  const server = createServer(
    {
      // An upload that the app has given up on must not hold a place in flight.
      requestTimeout: TIMEOUT_MS,
      connectionsCheckingInterval: STALLED_UPLOAD_CHECK_MS,
      keepAliveTimeout: KEEP_ALIVE_MS,
    },
    getRequestListener(createApp(settings, log).fetch)
  );
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  return server;
}

export function urlOf(server: Server): string {
  const { address, port } = server.address() as AddressInfo;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
