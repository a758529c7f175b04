import { EmptyState, Loading } from '@earnstile/ui';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../shell/pushed-screen';
import { ReceivedChallenge } from '../duels/received-challenge';
import { ReceivedResult } from '../duels/received-result';
import { DeckPreview } from './deck-preview';
import { getLinkRefusalText } from './link-refusal-text';
import { useLinks } from './use-links';

/** Serves `/deck` and `/duel`. The payload, not the path, selects the screen. */
export function LinkScreen(): ReactNode {
  const { t } = useTranslation();
  const fragment = String(useLocalSearchParams()['#'] ?? '');
  const links = useLinks();
  const content = useMemo(
    () => links?.readLink(`#${fragment}`),
    [links, fragment]
  );

  if (!content?.ok) {
    return (
      <PushedScreen parent="/decks">
        {content ? (
          <EmptyState
            icon={Unlink}
            tone="wrong"
            title={t('share.refusal.title')}
            message={getLinkRefusalText(t, content.reason)}
            action={{
              label: t('share.refusal.action'),
              onPress: () => router.replace('/receive'),
            }}
          />
        ) : (
          <Loading />
        )}
      </PushedScreen>
    );
  }

  // A second link can update this route's params, so `key` resets the state.
  switch (content.kind) {
    case 'deck':
      return <DeckPreview key={fragment} deck={content.deck} />;
    case 'duel':
      return <ReceivedChallenge key={fragment} challenge={content.duel} />;
    case 'duel-result':
      return <ReceivedResult key={fragment} result={content.result} />;
  }
}
