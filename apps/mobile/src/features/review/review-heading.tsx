import {
  Box,
  CheckRow,
  Group,
  Icon,
  Press,
  Section,
  Text,
} from '@earnstile/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { useApp } from '../../store';
import { NameSheet } from '../decks/name-sheet';
import type { Saving } from './use-saving';

interface ReviewHeadingProps {
  saving: Saving;
  fileName?: string;
  cardCount?: number;
  setAsideCount: number;
}

/** Where the cards will go, which a tap changes, and where they came from. */
export function ReviewHeading({
  saving,
  fileName,
  cardCount,
  setAsideCount,
}: ReviewHeadingProps): ReactNode {
  const { t } = useTranslation();
  const decks = useApp((state) => state.decks);
  const [open, setOpen] = useState(false);
  const { into, title } = saving;
  return (
    <Box>
      <Press
        aria-label={joinWithDots(
          t('create.check.saveTo'),
          into?.title ?? title
        )}
        tw="min-h-11 max-w-full flex-row items-center gap-2 self-start"
        onPress={() => setOpen(true)}
      >
        <Text variant="heading" numberOfLines={2} tw="shrink">
          {into ? t('create.addTo', { title: into.title }) : title}
        </Text>
        <Icon glyph={Pencil} size={18} color="muted" />
      </Press>
      <Text variant="detail" color="muted">
        {joinWithDots(
          fileName,
          cardCount !== undefined && t('common.cards', { count: cardCount }),
          setAsideCount > 0 &&
            t('create.check.setAside', { count: setAsideCount })
        )}
      </Text>
      {open && (
        <NameSheet
          title={t('create.check.saveTo')}
          name={title}
          submitLabel={t(into ? 'decks.new' : 'common.done')}
          onClose={() => setOpen(false)}
          onSubmit={(name) => {
            saving.aimAtNew(name);
            setOpen(false);
          }}
        >
          {decks.length > 0 && (
            <Section title={t('create.check.orInto')}>
              <Group role="radiogroup" aria-label={t('decks.yours')}>
                {decks.map((deck) => (
                  <CheckRow
                    key={deck.id}
                    role="radio"
                    title={deck.title}
                    detail={t('common.cards', { count: deck.cardCount })}
                    checked={deck === into}
                    onPress={() => {
                      saving.aimAt(deck);
                      setOpen(false);
                    }}
                  />
                ))}
              </Group>
            </Section>
          )}
        </NameSheet>
      )}
    </Box>
  );
}
