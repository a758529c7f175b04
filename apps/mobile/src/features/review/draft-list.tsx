import type { Draft, SetAsideLine } from '@earnstile/formats';
import { Banner, Box, Button, Chip, EmptyState } from '@earnstile/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalText } from '../create/refusal-text';
import { CardList } from '../decks/card-list';
import { DraftRow } from './draft-row';
import { SetAsideRow } from './set-aside-row';
import type { Drafting } from './use-drafts';
import type { Duplicates } from './use-duplicates';

type Filter = 'all' | 'flagged' | 'duplicates';
type Line = Draft | SetAsideLine;

const isDraft = (line: Line): line is Draft => 'card' in line;

interface DraftListProps {
  drafting: Drafting;
  flagged: readonly Draft[];
  duplicates: Duplicates;
  setAside: readonly SetAsideLine[];
  onEdit: (draft: Draft) => void;
  heading: ReactNode;
  /** Beside the filters. */
  buttons: ReactNode;
}

export function DraftList({
  drafting: { drafts, refusal, remove },
  flagged,
  duplicates,
  setAside,
  onEdit,
  heading,
  buttons,
}: DraftListProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const lines = useMemo((): readonly Line[] => {
    if (!drafts || filter === 'flagged') return flagged;
    return filter === 'duplicates'
      ? drafts.filter(({ key }) => duplicates.has(key))
      : [...drafts, ...setAside];
  }, [filter, drafts, flagged, duplicates, setAside]);
  if (filter !== 'all' && lines.length === 0) setFilter('all');

  const choice = (
    value: Filter
  ): { selected: boolean; onPress: () => void } => ({
    selected: filter === value,
    onPress: () => setFilter(value),
  });

  const header = (
    <Box tw="gap-3 pb-3">
      {heading}
      {drafts && (
        <Box tw="flex-row flex-wrap items-start justify-between gap-2">
          <Box
            role="radiogroup"
            aria-label={t('decks.show')}
            tw="max-w-full flex-row flex-wrap gap-2"
          >
            <Chip
              label={t('create.check.all', { number: drafts.length })}
              {...choice('all')}
            />
            {flagged.length > 0 && (
              <Chip
                icon={CircleAlert}
                color="wrong"
                label={t('create.check.toFix', { count: flagged.length })}
                {...choice('flagged')}
              />
            )}
            {duplicates.size > 0 && (
              <Chip
                icon={Copy}
                label={t('create.check.duplicates', { count: duplicates.size })}
                {...choice('duplicates')}
              />
            )}
          </Box>
          <Box tw="flex-row gap-2">{buttons}</Box>
        </Box>
      )}
      {filter !== 'all' && (
        <Button
          size="sm"
          variant="danger"
          icon={Trash}
          label={t(
            filter === 'flagged'
              ? 'create.check.removeFlagged'
              : 'create.check.removeDuplicates'
          )}
          onPress={() => remove(lines.filter(isDraft).map(({ key }) => key))}
        />
      )}
      {refusal && <Banner tone="wrong" message={refusalText(t, refusal)} />}
      {!refusal && drafts?.length === 0 && (
        <EmptyState
          icon={Layers}
          tone="quiet"
          title={t('create.check.noneLeft')}
        />
      )}
    </Box>
  );

  return (
    <CardList
      data={lines}
      ListHeaderComponent={header}
      keyExtractor={(line, index) => (isDraft(line) ? line.key : `${index}`)}
      getItemType={(line) => Number(isDraft(line))}
      renderItem={({ item }) =>
        isDraft(item) ? (
          <DraftRow
            draft={item}
            duplicate={duplicates.get(item.key)}
            onEdit={onEdit}
            onRemove={remove}
          />
        ) : (
          <SetAsideRow {...item} />
        )
      }
    />
  );
}
