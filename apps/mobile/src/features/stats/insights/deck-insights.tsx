import { progressByDeck } from '@earnstile/core';
import { Group, Loading, Section, Text } from '@earnstile/ui';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../store';
import { useLibrary } from '../../library/use-library';
import type { RecentDays } from '../use-recent-days';
import { useWhileShown } from '../use-while-shown';
import { DeckMastery } from './deck-mastery';
import { HardestCards } from './hardest-cards';

/** The hardest cards and the mastery of every deck that has been studied. */
export const DeckInsights = memo(function DeckInsights({
  today,
}: Pick<RecentDays, 'today'>): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const tallies = useWhileShown(useCollection('tallies'));
  const studied = useMemo(() => {
    const decks = progressByDeck(tallies ?? [], today);
    return library.flatMap((deck) => {
      const progress = decks.get(deck.id);
      return progress?.seen ? [{ ...deck, progress }] : [];
    });
  }, [library, tallies, today]);
  if (!tallies) return <Loading />;

  return (
    <>
      <HardestCards decks={studied} />
      <Section title={t('stats.mastery.title')}>
        {studied.length > 0 && (
          <Group testID="mastery">
            {studied.map((deck) => (
              <DeckMastery key={deck.id} deck={deck} progress={deck.progress} />
            ))}
          </Group>
        )}
        <Text variant="detail" color="muted">
          {t('stats.mastery.rule')}
        </Text>
      </Section>
    </>
  );
});
