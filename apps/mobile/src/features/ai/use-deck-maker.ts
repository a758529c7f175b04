import { allows } from '@earnstile/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Relay } from '../../services';
import { showToast } from '../../shell/toast';
import { useApp, useServices } from '../../store';
import { openPaywall } from '../pro/open-paywall';
import { openReview, type ReviewAbout } from '../review/open-review';
import { jobFor, runJob, type DeckJob, type JobFailure } from './deck-job';
import type { DeckOrder, Material } from './plan-parts';

interface MakerState {
  job?: DeckJob;
  running?: boolean;
  failure?: JobFailure;
}

interface DeckMaker extends MakerState {
  /** The last job that made cards, which a later failure does not take away. */
  kept?: DeckJob;
  allowed: boolean;
  make: (order: DeckOrder) => Promise<void>;
  cancel: () => void;
  review: (job: DeckJob) => void;
}

function namesOf(material: Material): Pick<ReviewAbout, 'title' | 'fileName'> {
  if (material.kind === 'topic') return { title: material.text };
  if (material.kind !== 'pdf') return {};
  const { fileName } = material;
  return { fileName, title: fileName.replace(/\.pdf$/i, '') };
}

export function useDeckMaker(relay: Relay, deckId?: string): DeckMaker {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const allowed = useApp(({ profile }) => allows(profile, 'aiDecks'));
  const [state, setState] = useState<MakerState>({});
  const [kept, setKept] = useState<DeckJob>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function review({ order, cards, gaps }: DeckJob): void {
    const { language, material } = order;
    openReview({
      deckSource: 'ai',
      deckId,
      cards,
      language,
      ...namesOf(material),
    });
    if (gaps) showToast(t('ai.gaps'));
  }

  async function make(order: DeckOrder): Promise<void> {
    if (!allowed) return openPaywall('aiDecks');
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const { job, end } = await runJob(jobFor(order, kept), {
      relay,
      connectivity,
      signal,
      onProgress: (sofar) => setState({ job: sofar, running: true }),
    }).finally(() => (running.current = null));

    setState({ job, failure: end.outcome === 'failed' ? end : undefined });
    if (job.cards.length > 0) setKept(job);
    if (end.outcome === 'done' && !signal.aborted) review(job);
  }

  const cancel = (): void => running.current?.abort();
  return { ...state, allowed, make, cancel, review };
}
