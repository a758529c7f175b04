import type { Deck, DeckProgress } from '@earnstile/core';
import {
  Text,
  textScale,
  ThemeProvider,
  Ticket,
  useTheme,
} from '@earnstile/ui';
import { Ring } from '@earnstile/ui/ring';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { masteryOf } from './mastery';

const RING_SIZE = 68;

interface DeckTicketProps {
  deck: Deck;
  progress: DeckProgress;
}

function getHeadline(t: TFunction, deck: Deck, progress: DeckProgress): string {
  if (progress.due > 0) return t('decks.cardsDue', { count: progress.due });
  const newCount = deck.cardCount - progress.seen;
  if (newCount > 0) return t('decks.cardsNew', { count: newCount });
  return t('decks.noneDue');
}

/** A deck's due count and mastery, in the gate's dark scheme. */
export function DeckTicket({ deck, progress }: DeckTicketProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { locale } = useTheme();
  const { part, total, share } = masteryOf(deck, progress);
  // Rounded down, so that 100% means every card.
  const percentage = Math.floor((100 * part) / total);
  return (
    <ThemeProvider scheme="dark" locale={locale}>
      <Ticket
        accessible
        tone="plain"
        end={
          <Ring
            size={RING_SIZE}
            thickness={7}
            from={0}
            share={share}
            color="progress"
          >
            <Text variant={textScale() > 1 ? 'caption' : 'label'}>
              {formats.percent(percentage / 100)}
            </Text>
          </Ring>
        }
      >
        <Text variant="overline" color="accent-ink">
          {t('common.cards', { count: total })}
        </Text>
        <Text variant="heading" tw="py-0.5">
          {getHeadline(t, deck, progress)}
        </Text>
        <Text variant="detail" color="muted">
          {t('decks.mastered', { part, total })}
        </Text>
      </Ticket>
    </ThemeProvider>
  );
}
