import { ESSENTIALS_ID, isExamComing } from '@earnstile/core';
import { Button, NightScreen } from '@earnstile/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../shell/navigation';
import { useStore, type AppState } from '../../store';
import type { RoundSource } from './open-round';
import { RoundFlow } from './round-flow';
import { useDueDecks } from './use-due-decks';

/** The decks that the learner has made, locked with, begun, or has an exam in. */
function decksInUse(
  { profile, decks, locks }: AppState,
  due: string[]
): string[] {
  const ids = [
    ...decks.filter(({ cardCount }) => cardCount > 0).map(({ id }) => id),
    ...locks.flatMap(({ deckIds }) => deckIds),
    ...Object.keys(profile.examDates).filter((id) => isExamComing(profile, id)),
    ...due,
  ];
  return ids.length > 0 ? ids : [ESSENTIALS_ID];
}

export function StudyScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { deck, cards } = useLocalSearchParams<{
    deck?: string;
    cards?: string;
  }>();
  const due = useDueDecks();
  if (!due) return <NightScreen />;

  const source: RoundSource = deck
    ? {
        owner: cards ? 'cards' : `deck:${deck}`,
        deckIds: `${deck}`.split(','),
        cardIds: cards?.toString().split(','),
      }
    : {
        owner: 'study',
        deckIds: decksInUse(store.state.getState(), due.deckIds),
      };

  return (
    <RoundFlow
      source={source}
      onClose={goBack}
      nextSteps={(again) => (
        <>
          <Button label={t('round.another')} onPress={again} />
          <Button variant="outline" label={t('common.done')} onPress={goBack} />
        </>
      )}
    />
  );
}
