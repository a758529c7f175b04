import { roundOf, runningFocus, type FocusSession } from '@earnstile/core';
import { Group, Row, Text } from '@earnstile/ui';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { useApp } from '../../store';
import { openStudy } from '../round/open-study';
import { useDueDecks } from '../round/use-due-decks';

function FocusRow({ focus }: { focus: FocusSession }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const left = focus.endsAt - useApp((state) => state.now);
  return (
    <Row
      icon={Timer}
      tone="solid"
      title={t('home.inFocus')}
      detail={t('wallet.until', { time: formats.time(focus.endsAt) })}
      trailing={<Text variant="figure">{formats.countdown(left)}</Text>}
      onPress={() => router.push('/focus')}
    />
  );
}

/** What is running or waiting: a focus session, and the cards due. */
export function UpNext(): ReactNode {
  const { t } = useTranslation();
  const focus = useApp((state) => runningFocus(state.profile));
  const resumable = useApp((state) => !!roundOf(state.profile, 'study'));
  const due = useDueDecks()?.count;
  const advice = due === 0 ? 'home.studyAhead' : 'home.reviewNow';
  return (
    <Group>
      {focus && <FocusRow focus={focus} />}
      <Row
        testID="due"
        icon={due === 0 ? CircleCheck : CalendarClock}
        tone={due === 0 ? 'right' : 'indigo'}
        title={
          due === undefined
            ? t('common.loading')
            : due
              ? t('decks.cardsDue', { count: due })
              : t('home.nothingDue')
        }
        detail={t(resumable ? 'home.roundWaiting' : advice)}
        onPress={openStudy}
      />
    </Group>
  );
}
