import { noonOf, type LocalDate } from '@earnstile/core';
import { Box, Button, IconButton, Sheet, Text } from '@earnstile/ui';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp, useStore } from '../../store';
import { storeExamDate } from './actions';
import { Calendar } from './calendar';
import { PaceBadge } from './pace-badge';

interface ExamSheetProps {
  deckId: string;
  saved?: LocalDate;
  unmastered: number;
  onClose: () => void;
}

/** Picks a deck's exam date, showing the pace that each day would set. */
export function ExamSheet({
  deckId,
  saved,
  unmastered,
  onClose,
}: ExamSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const formats = useFormats();
  const today = useApp((state) => state.profile.clock.date);
  const [date, setDate] = useState(saved && saved >= today ? saved : undefined);

  async function save(next?: LocalDate): Promise<void> {
    if ((await storeExamDate(store, deckId, next ?? null)) === 'saved')
      onClose();
  }

  const footer = (
    <>
      <Box aria-live="polite" tw="min-h-10 flex-row items-center gap-3">
        <Text
          variant={date ? 'strong' : 'detail'}
          color={date ? 'ink' : 'muted'}
          tw="flex-1"
        >
          {date ? formats.date(noonOf(date), 'fullDay') : t('decks.exam.pitch')}
        </Text>
        {!!date && <PaceBadge date={date} unmastered={unmastered} />}
      </Box>
      <Box tw="flex-row gap-2">
        {!!saved && (
          <IconButton
            filled
            icon={Trash}
            color="wrong"
            tw="h-14 w-14 rounded-lg"
            label={t('decks.exam.remove')}
            onPress={() => void save()}
          />
        )}
        <Button
          tw="flex-1"
          label={t('common.save')}
          disabled={!date}
          onPress={() => void save(date)}
        />
      </Box>
    </>
  );
  return (
    <Sheet open title={t('decks.exam.title')} footer={footer} onClose={onClose}>
      <Calendar today={today} value={date} onChange={setDate} />
    </Sheet>
  );
}
