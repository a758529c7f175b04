import { loadPackEntries, type PackEntry } from '@earnstile/content';
import { Box, Group, Loading, Section, useTheme } from '@earnstile/ui';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useLanguage } from '../../shell/locale';
import { useLoaded } from '../../shell/use-loaded';
import { WordRow } from './word-row';

interface TopicSection {
  title: string;
  entries: PackEntry[];
}

function groupEntriesByTopic(entries: readonly PackEntry[]): TopicSection[] {
  const titles = new Set(entries.map(({ topic }) => topic));
  return [...titles].map((title) => ({
    title,
    entries: entries.filter(({ topic }) => topic === title),
  }));
}

interface WordListProps {
  deckId: string;
  header: ReactElement;
}

/** The words of the pack `deckId`, grouped by topic. */
export function WordList({ deckId, header }: WordListProps): ReactNode {
  const { tw } = useTheme();
  const language = useLanguage();
  const sections = useLoaded(
    useCallback(
      async () => groupEntriesByTopic(await loadPackEntries(deckId, language)),
      [deckId, language]
    )
  );
  return (
    <FlashList
      data={sections}
      keyExtractor={({ title }) => title}
      contentContainerStyle={tw('px-5 pb-5 pt-2')}
      ListHeaderComponent={header}
      ListEmptyComponent={Loading}
      renderItem={({ item }) => (
        <Box tw="pt-4">
          <Section title={item.title}>
            <Group>
              {item.entries.map((entry) => (
                <WordRow key={entry.cardId} entry={entry} />
              ))}
            </Group>
          </Section>
        </Box>
      )}
    />
  );
}
