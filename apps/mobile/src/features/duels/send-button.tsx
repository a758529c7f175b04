import type { Duel, DuelScore } from '@earnstile/core';
import { Banner, Button } from '@earnstile/ui';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';
import { loadLinks } from '../share/use-links';
import { shareLink, useShare, type ShareOutcome } from '../share/use-share';
import { useTimeFormat } from './use-time-format';

interface SendButtonProps {
  duel: Duel;
  score: DuelScore;
}

/** Shares the owner's challenge link or the receiver's result link. */
export function SendButton({ duel, score }: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const formatTime = useTimeFormat();
  const { busy, errorMessage, runShare } = useShare();
  const { id, title, deckSnapshot, ownerTimeMs = 0 } = duel;
  const messageValues = { title, time: formatTime(score.ownTimeMs) };
  const isOwner = duel.role === 'owner';

  async function shareChallenge(): Promise<ShareOutcome> {
    const { duelLink } = await loadLinks();
    return shareLink(
      sharing,
      t('duels.result.challengeMessage', messageValues),
      duelLink(sharing.linkBase(), { id, title, deckSnapshot, ownerTimeMs })
    );
  }

  async function shareResult(): Promise<ShareOutcome> {
    const { duelResultLink } = await loadLinks();
    const result = { id, title, ownerTimeMs, receiverTimeMs: score.ownTimeMs };
    return shareLink(
      sharing,
      t('duels.result.resultMessage', messageValues),
      duelResultLink(sharing.linkBase(), result)
    );
  }

  return (
    <>
      {!!errorMessage && <Banner tone="wrong" message={errorMessage} />}
      <Button
        icon={Send}
        busy={busy}
        label={t(
          isOwner ? 'duels.result.sendChallenge' : 'duels.result.sendResult'
        )}
        onPress={() => void runShare(isOwner ? shareChallenge : shareResult)}
      />
    </>
  );
}
