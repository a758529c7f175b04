import { noonOf } from '@earnstile/core';
import { Row } from '@earnstile/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { ExamSheet } from './exam-sheet';
import { PaceBadge } from './pace-badge';

interface ExamRowProps {
  deckId: string;
  unmastered: number;
}

export function ExamRow({ deckId, unmastered }: ExamRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const date = useApp((state) => state.profile.examDates[deckId]);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Row
        icon={CalendarDays}
        title={t('decks.exam.title')}
        detail={
          date ? formats.date(noonOf(date), 'dated') : t('decks.exam.pitch')
        }
        trailing={
          date ? <PaceBadge date={date} unmastered={unmastered} /> : undefined
        }
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ExamSheet
          deckId={deckId}
          saved={date}
          unmastered={unmastered}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
