import type * as Formats from '@earnstile/formats';
import { useEffect, useRef, useState } from 'react';
import { openReview, type ReviewAbout } from '../review/open-review';
import type { Refusal } from './refusal-text';

type ReadJob = (
  formats: typeof Formats,
  work: Formats.Work
) => Promise<Formats.Outcome<{ source: Formats.ImportSource }>>;

export interface Reading {
  /** From 0 to 1 while a reader runs. */
  progress: number | null;
  refusal: Refusal | null;
  setRefusal: (refusal: Refusal | null) => void;
  /** Runs a reader and opens Review on what it found, or gives its refusal. */
  read: (job: ReadJob, about: ReviewAbout) => Promise<Refusal | null>;
  cancel: () => void;
}

export function useReading(): Reading {
  const [progress, setProgress] = useState<number | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function cancel(): void {
    running.current?.abort();
    setProgress(null);
  }

  const read: Reading['read'] = async (job, about) => {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const onProgress = (share: number): void => {
      if (!signal.aborted) setProgress(share);
    };
    setRefusal(null);
    onProgress(0);

    const outcome = await import('@earnstile/formats').then(
      (formats) => job(formats, { signal, onProgress }),
      () => ({ ok: false, reason: 'unreadable' }) as const
    );
    if (signal.aborted) return null;
    setProgress(null);
    if (outcome.ok) openReview({ ...about, source: outcome.source });
    if (outcome.ok || outcome.reason === 'cancelled') return null;
    setRefusal(outcome.reason);
    return outcome.reason;
  };

  return { progress, refusal, setRefusal, read, cancel };
}
