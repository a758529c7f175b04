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
  /** Retained after a cancellation or failure, for resuming or reviewing. */
  lastJobWithCards: DeckJob | undefined;
  makeDeck: (order: DeckOrder) => Promise<void>;
  cancelJob: () => void;
  reviewJob: (job: DeckJob) => void;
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
  const isAllowed = useApp(({ profile }) => allows(profile, 'aiDecks'));
  const [state, setState] = useState<MakerState>({});
  const [lastJobWithCards, setLastJobWithCards] = useState<DeckJob>();
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  function reviewJob({ order, cards, gaps }: DeckJob): void {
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

  async function makeDeck(order: DeckOrder): Promise<void> {
    if (!isAllowed) return openPaywall('aiDecks');
    if (controller.current) return;
    const { signal } = (controller.current = new AbortController());
    const { job, end } = await runJob(jobFor(order, lastJobWithCards), {
      relay,
      connectivity,
      signal,
      onProgress: (current) => setState({ job: current, running: true }),
    }).finally(() => (controller.current = null));

    setState({ job, failure: end.outcome === 'failed' ? end : undefined });
    if (job.cards.length > 0) setLastJobWithCards(job);
    if (end.outcome === 'done' && !signal.aborted) reviewJob(job);
  }

  const cancelJob = (): void => controller.current?.abort();
  return { ...state, lastJobWithCards, makeDeck, cancelJob, reviewJob };
}
