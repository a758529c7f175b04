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
import type { FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApp, useCollection } from '../../store';
import { CardList } from './card-list';
import { CardPreview } from './card-preview';
import { CardRow } from './card-row';
import { DeckHeading } from './deck-heading';
import { DeckOverview } from './deck-overview';
import { openCardEditor } from './open-deck';
import { useIsOwnDeck } from './use-deck-cards';

const FILTERS = ['all', 'due', 'new', 'mastered'] as const;

const openEditor = ({ deckId, id }: Card): void => openCardEditor(deckId, id);

interface DeckCardsProps {
  deck: Deck;
  cards: readonly Card[];
}

/** A deck's overview, followed by its searchable, filterable card list. */
export function DeckCards({ deck, cards }: DeckCardsProps): ReactNode {
  const { t } = useTranslation();
  const own = useIsOwnDeck(deck.id);
  const today = useApp((state) => state.profile.clock.date);
  const stored = useCollection(`reviews/${deck.id}`);
  const reviews = useMemo(() => reviewsByCard(stored ?? []), [stored]);
  const [filter, setFilter] = useState<Standing | 'all'>('all');
  const [previewed, setPreviewed] = useState<Card | null>(null);
  const listRef = useRef<FlashListRef<Card>>(null);
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const matchingCards = useMemo(
    () =>
      searchCards(cards, query).filter(
        ({ id }) =>
          filter === 'all' || hasStanding(filter, reviews.get(id), today)
      ),
    [cards, query, filter, reviews, today]
  );

  function startSearch(): void {
    setIsSearching(true);
    listRef.current?.scrollToTop({ animated: false });
  }

  function cancelSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsSearching(false);
  }

  const header = (
    <Box tw="gap-3 pb-3">
      <DeckHeading deck={deck} />
      {/* Hidden during a search, so that results fit above the keyboard. */}
      {!isSearching && <DeckOverview deck={deck} />}
      <Box tw="gap-2.5">
        <TextField
          hideLabel
          icon={Search}
          label={t('decks.search')}
          placeholder={t('decks.search')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
          onFocus={startSearch}
          trailing={
            isSearching && (
              <IconButton
                icon={X}
                color="muted"
                tw="-me-3"
                label={t('common.cancel')}
                onPress={cancelSearch}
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
        ref={listRef}
        data={matchingCards}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={SearchX} tone="quiet" title={t('decks.noMatch')} />
        }
        renderItem={({ item }) => (
          <CardRow
            card={item}
            standing={standingOf(reviews.get(item.id), today)}
            onPress={own ? openEditor : setPreviewed}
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
