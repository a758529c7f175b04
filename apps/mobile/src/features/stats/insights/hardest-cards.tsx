import type { Deck } from '@earnstile/core';
import {
  Badge,
  Banner,
  Box,
  Button,
  Group,
  Loading,
  Section,
  Text,
} from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots, useLanguage } from '../../../shell/locale';
import { useLoaded } from '../../../shell/use-loaded';
import { useStore } from '../../../store';
import { useAnswerText } from '../../library/use-answer-text';
import { useDeckTitle } from '../../library/use-library';
import { openStudy } from '../../round/open-study';
import { loadHardest } from './load-hardest';

export function HardestCards({ decks }: { decks: readonly Deck[] }): ReactNode {
  const { t } = useTranslation();
  const { read } = useStore();
  const language = useLanguage();
  const getDeckTitle = useDeckTitle();
  const getAnswerText = useAnswerText();
  const hardest = useLoaded(
    useCallback(() => {
      const deckIds = decks.map(({ id }) => id);
      // The store has reported an unreadable deck, and the other stats stand.
      return loadHardest(read, deckIds, language).catch(() => null);
    }, [read, decks, language])
  );
  if (hardest === null) return null;

  return (
    <Section title={t('stats.hardest.title')}>
      {!hardest && <Loading />}
      {hardest?.length === 0 && (
        <Banner icon={Check} message={t('stats.hardest.none')} />
      )}
      {!!hardest?.length && (
        <>
          <Group testID="hardest-cards">
            {hardest.map(({ card, deckId, lapses }) => (
              <Box
                accessible
                key={card.id}
                tw="flex-row items-center gap-3 py-3"
              >
                <Box tw="flex-1">
                  <Text variant="label" numberOfLines={2}>
                    {card.prompt}
                  </Text>
                  <Text variant="detail" color="muted" numberOfLines={1}>
                    {joinWithDots(getAnswerText(card), getDeckTitle(deckId))}
                  </Text>
                </Box>
                <Badge
                  tw="max-w-[45%]"
                  label={t('wallet.misses', { count: lapses })}
                />
              </Box>
            ))}
          </Group>
          <Button
            icon={GraduationCap}
            label={t('stats.hardest.study')}
            onPress={() =>
              openStudy({
                cards: hardest.map(({ deckId, cardId }) => ({
                  deckId,
                  cardId,
                })),
              })
            }
          />
        </>
      )}
    </Section>
  );
}
