import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useServices } from '../../store';

const NOTICE_ID = 'focus-end';

/** Keeps a notice scheduled for the end of the running session, and only then. */
export function useFocusNotice(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const wanted = useApp(({ profile }) => profile.settings.notices);
  const state = useApp(({ profile }) => profile.focus?.state);
  const endsAt = useApp(({ profile }) => profile.focus?.endsAt);
  const minutes = useApp(({ profile }) => profile.focus?.lengthMin);

  useEffect(() => {
    // A finished session's notice may be on its way, and must not be cancelled.
    if (!notifier || state === 'done') return;
    const sent =
      wanted && state === 'running' && endsAt
        ? notifier.schedule(
            NOTICE_ID,
            new Date(endsAt),
            t('focus.done.notice', { minutes })
          )
        : notifier.cancel(NOTICE_ID);
    // Focus holds and ends all the same without its notice.
    sent.catch(() => undefined);
  }, [notifier, wanted, state, endsAt, minutes, t]);
}
