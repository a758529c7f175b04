import type { DeckFileRefusal } from '@earnstile/formats/export';
import type { MadeLink } from '@earnstile/formats/links';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShareResult, Sharing } from '../../services';
import { showToast } from '../../shell/toast';
import { STATED_LIMITS } from '../create/refusal-text';

type ShareFailure = DeckFileRefusal | 'failed';

export type ShareOutcome = ShareResult | { failure: ShareFailure };

interface ShareControls {
  busy: boolean;
  errorMessage?: string;
  runShare: (task: () => Promise<ShareOutcome>) => Promise<void>;
}

/** Puts the link on its own line, so chat apps detect where it ends. */
export async function shareLink(
  sharing: Sharing,
  message: string,
  madeLink: MadeLink
): Promise<ShareOutcome> {
  if (!madeLink.ok) return { failure: 'failed' };
  return sharing.shareText(`${message}\n${madeLink.link}`);
}

/** Tracks a share task. `onShared` is not called on failure or dismissal. */
export function useShare(onShared?: () => void): ShareControls {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ShareFailure>();

  async function runShare(task: () => Promise<ShareOutcome>): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    const outcome = await task().catch((): ShareOutcome => ({
      failure: 'failed',
    }));
    setBusy(false);
    if (typeof outcome === 'object') return setFailure(outcome.failure);
    if (outcome === 'copied') showToast(t('share.copied'));
    if (outcome !== 'dismissed') onShared?.();
  }

  const errorMessage = failure && t(`share.failure.${failure}`, STATED_LIMITS);
  return { busy, errorMessage, runShare };
}
