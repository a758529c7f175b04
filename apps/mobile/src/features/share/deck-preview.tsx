import type { SharedDeck } from '@earnstile/formats/links';
import { Appear, Button, Card, Text, Ticket } from '@earnstile/ui';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { PushedScreen } from '../../shell/pushed-screen';
import { CardList } from '../decks/card-list';
import { CardSummary, excerpt } from '../decks/card-summary';
import { openReview } from '../review/open-review';

const SHORT_TITLE_LENGTH = 24;

function importDeck(deck: SharedDeck): void {
  // After a cold start this screen is the stack's root, and would otherwise
  // remain below the tabs once the deck is saved.
  if (!router.canGoBack()) router.replace('/decks');
  openReview({ ...deck, deckSource: 'import' });
}

function DeckTicket({ deck }: { deck: SharedDeck }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const count = deck.cards.length;
  const title = excerpt(deck.title) || t('create.check.untitled');
  return (
    <Appear tw="pb-4 pt-2">
      <Ticket
        accessible
        end={
          <>
            <Text variant="title" color="navy">
              {formats.number(count)}
            </Text>
            <Text variant="overline" color="navy" tw="text-center">
              {t('share.preview.cardUnit', { count })}
            </Text>
          </>
        }
      >
        <Text variant="overline" color="navy" tw="pb-1.5 pt-2">
          {t('share.preview.overline')}
        </Text>
        <Text
          variant={title.length <= SHORT_TITLE_LENGTH ? 'heading' : 'lead'}
          color="navy"
          numberOfLines={4}
          tw="mb-2"
        >
          {title}
        </Text>
      </Ticket>
    </Appear>
  );
}

/** Lists a received deck without storing it. Review import applies the limits. */
export function DeckPreview({ deck }: { deck: SharedDeck }): ReactNode {
  const { t } = useTranslation();
  return (
    <PushedScreen
      testID="deck-preview"
      scroll={false}
      title={t('share.preview.title')}
      parent="/decks"
      footer={
        <Button
          icon={Download}
          label={t('share.preview.import')}
          onPress={() => importDeck(deck)}
        />
      }
    >
      <CardList
        data={deck.cards}
        ListHeaderComponent={<DeckTicket deck={deck} />}
        renderItem={({ item }) => (
          <Card accessible tw="flex-row items-center py-3">
            <CardSummary card={item} />
          </Card>
        )}
      />
    </PushedScreen>
  );
}
