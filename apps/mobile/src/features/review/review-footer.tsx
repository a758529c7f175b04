import { Box, Button, Text } from '@earnstile/ui';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drafting } from './use-drafts';
import type { Saving } from './use-saving';
import { WorkProgress } from './work-progress';

interface ReviewFooterProps {
  drafting: Drafting;
  flaggedCount: number;
  saving: Saving;
}

export function ReviewFooter({
  drafting,
  flaggedCount,
  saving,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const { drafts = [], progress, lastRemoved } = drafting;
  return (
    <Box tw="gap-2">
      {lastRemoved > 0 && (
        <Box tw="flex-row items-center rounded-md bg-quiet ps-4">
          <Text role="status" variant="detail" tw="flex-1">
            {t('create.check.removed', { count: lastRemoved })}
          </Text>
          <Button
            size="sm"
            variant="ghost"
            icon={Undo}
            label={t('create.check.undo')}
            onPress={drafting.undoRemoval}
          />
        </Box>
      )}
      {flaggedCount > 0 && (
        <Text
          role="status"
          variant="detail"
          color="muted"
          tw="py-1 text-center"
        >
          {t('create.check.fixFirst', { count: flaggedCount })}
        </Text>
      )}
      {progress === null ? (
        <Button
          label={t('common.save')}
          disabled={flaggedCount > 0 || drafts.length === 0}
          busy={saving.state !== 'unsaved'}
          onPress={() => void saving.save(drafts)}
        />
      ) : (
        <WorkProgress share={progress} onCancel={drafting.cancel} />
      )}
    </Box>
  );
}
