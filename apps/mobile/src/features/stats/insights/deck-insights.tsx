import { Group, Loading, Section, Text } from '@earnstile/ui';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../library/use-library';
import { useProgressByDeck } from '../../library/use-progress-by-deck';
import { DeckMastery } from './deck-mastery';
import { HardestCards } from './hardest-cards';

/** The hardest cards and the mastery of every deck that has been studied. */
export const DeckInsights = memo(function DeckInsights(): ReactNode {
  const { t } = useTranslation();
  const library = useLibrary();
  const progressByDeck = useProgressByDeck();
  const studiedDecks = useMemo(
    () =>
      library.flatMap((deck) => {
        const progress = progressByDeck?.get(deck.id);
        return progress?.seen ? [{ ...deck, progress }] : [];
      }),
    [library, progressByDeck]
  );
  if (!progressByDeck) return <Loading />;

  return (
    <>
      <HardestCards decks={studiedDecks} />
      <Section title={t('stats.mastery.title')}>
        {studiedDecks.length > 0 && (
          <Group testID="mastery">
            {studiedDecks.map((deck) => (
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
