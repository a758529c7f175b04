import type { Draft, Duplicate } from '@earnstile/formats';
import { Badge, Box, Card, IconButton, Press, Text } from '@earnstile/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { CardSummary } from '../decks/card-summary';

interface DraftRowProps {
  draft: Draft;
  duplicate?: Duplicate;
  onEdit: (draft: Draft) => void;
  onRemove: (keys: readonly string[]) => void;
}

export const DraftRow = memo(function DraftRow({
  draft,
  duplicate,
  onEdit,
  onRemove,
}: DraftRowProps): ReactNode {
  const { t } = useTranslation();
  const { card, row, problems, notices } = draft;
  const flagged = problems.length > 0;
  const remarks = joinWithDots(
    duplicate?.of === 'deck' && t('create.check.inDeck'),
    duplicate?.of === 'row' &&
      t('create.check.sameAsRow', { row: duplicate.row }),
    ...notices.map((notice) => t(`create.check.${notice}`))
  );
  return (
    <Card
      testID="draft"
      padded={false}
      variant={flagged ? 'flagged' : 'plain'}
      tw="flex-row items-center"
    >
      <Press
        tw="min-h-18 flex-1 flex-row items-center gap-3 px-4 py-3"
        onPress={() => onEdit(draft)}
      >
        <CardSummary card={card}>
          {problems.map((problem) => (
            <Text key={problem} variant="detail" color="wrong">
              {t(`create.row.${problem}`, { row })}
            </Text>
          ))}
          {!!remarks && (
            <Text variant="caption" color="progress" tw="pt-1">
              {remarks}
            </Text>
          )}
        </CardSummary>
        {!flagged && (
          <Badge tw="max-w-[40%]" label={t(`decks.mode.${card.mode}`)} />
        )}
      </Press>
      {flagged && (
        <Box tw="flex-row gap-2 pe-4">
          <IconButton
            filled
            icon={Pencil}
            label={t('decks.card.edit')}
            onPress={() => onEdit(draft)}
          />
          <IconButton
            filled
            icon={Trash}
            label={t('create.check.remove')}
            onPress={() => onRemove([draft.key])}
          />
        </Box>
      )}
    </Card>
  );
});
