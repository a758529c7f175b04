import {
  hasStanding,
  reviewsByCard,
  searchCards,
  standingOf,
  type Card,
  type Deck,
  type Standing,
} from '@earnstile/core';
import {
  Box,
  EmptyState,
  IconButton,
  Segmented,
  TextField,
} from '@earnstile/ui';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useCollection } from '../../store';
import { CardList } from './card-list';
import { CardPreview } from './card-preview';
import { CardRow } from './card-row';
import { DeckHeading } from './deck-heading';
import { DeckStanding } from './deck-standing';
import { openCardEditor } from './open-deck';
import { useIsOwnDeck } from './use-deck-cards';

const FILTERS = ['all', 'due', 'new', 'mastered'] as const;

const edit = ({ deckId, id }: Card): void => openCardEditor(deckId, id);

interface DeckCardsProps {
  deck: Deck;
  cards: readonly Card[];
}

/** A deck's page: its standing, and then its cards, to search and filter. */
export function DeckCards({ deck, cards }: DeckCardsProps): ReactNode {
  const { t } = useTranslation();
  const own = useIsOwnDeck(deck.id);
  const today = useApp((state) => state.profile.clock.date);
  const stored = useCollection(`reviews/${deck.id}`);
  const reviews = useMemo(() => reviewsByCard(stored ?? []), [stored]);
  const [filter, setFilter] = useState<Standing | 'all'>('all');
  const [previewed, setPreviewed] = useState<Card | null>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const shown = useMemo(
    () =>
      searchCards(cards, query).filter(
        ({ id }) =>
          filter === 'all' || hasStanding(filter, reviews.get(id), today)
      ),
    [cards, query, filter, reviews, today]
  );

  const header = (
    <Box tw="gap-4 pb-3 pt-2">
      <DeckHeading deck={deck} />
      {/* Out of the way of a search, whose results must clear the keyboard. */}
      {!typed && <DeckStanding deck={deck} />}
      <Box tw="gap-2.5">
        <TextField
          hideLabel
          icon={Search}
          label={t('decks.search')}
          placeholder={t('decks.search')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
          trailing={
            !!typed && (
              <IconButton
                icon={X}
                color="muted"
                tw="-me-3"
                label={t('create.check.clear')}
                onPress={() => setTyped('')}
              />
            )
          }
        />
        <Segmented
          label={t('decks.show')}
          options={FILTERS.map((value) => ({
            value,
            label: t(`decks.standing.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Box>
    </Box>
  );

  return (
    <>
      <CardList
        data={shown}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={SearchX} tone="quiet" title={t('decks.noMatch')} />
        }
        renderItem={({ item }) => (
          <CardRow
            card={item}
            standing={standingOf(reviews.get(item.id), today)}
            onPress={own ? edit : setPreviewed}
          />
        )}
      />
      {previewed && (
        <CardPreview
          card={previewed}
          deck={cards}
          deckTitle={deck.title}
          onClose={() => setPreviewed(null)}
        />
      )}
    </>
  );
}
