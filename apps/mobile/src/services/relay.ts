import type { RelayClient } from '@earnstile/relay-client';

/** The app's only way to an outside AI: `POST /ai/deck` and `POST /ai/scan`. */
export type Relay = RelayClient;
