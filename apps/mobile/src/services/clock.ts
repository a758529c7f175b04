import type { ClockReading } from '@earnstile/core';

export interface Clock {
  read(): ClockReading;
  /** Calls back every second or so, and whenever the time may have jumped. */
  subscribe(listener: () => void): () => void;
}
