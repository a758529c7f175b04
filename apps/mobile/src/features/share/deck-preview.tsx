import type { SharedDeck } from '@earnstile/formats/links';
import { Appear, Button, Card, Text, Ticket } from '@earnstile/ui';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { PushedScreen } from '../../shell/pushed-screen';
import { CardList } from '../decks/card-list';
import { CardSummary, excerpt } from '../decks/card-summary';
import { openReview } from '../review/open-review';

function DeckTicket({ deck }: { deck: SharedDeck }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const count = deck.cards.length;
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
        <Text variant="heading" color="navy" numberOfLines={4} tw="pb-2">
          {excerpt(deck.title) || t('create.check.untitled')}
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
          onPress={() => openReview({ ...deck, deckSource: 'import' })}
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
