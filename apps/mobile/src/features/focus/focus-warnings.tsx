import { Banner } from '@earnstile/ui';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { openLock } from '../locks/open-lock';
import { useLockState } from '../locks/use-lock-state';
import { PermissionBanner } from '../permission/permission-banner';

/** What the learner should know before starting. */
export function FocusWarnings(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { profile, locks } = useLockState();

  if (!locks.some((lock) => lock.enabled)) {
    const add = { label: t('locks.new'), onPress: openLock };
    return (
      <Banner
        icon={LockOpen}
        message={t('focus.noLocks')}
        action={locks.length === 0 ? add : undefined}
      />
    );
  }

  const ends = [...profile.tickets, ...profile.passes]
    .filter(({ ended }) => !ended)
    .map(({ endsAt }) => endsAt);
  return (
    <>
      <PermissionBanner />
      {ends.length > 0 && (
        <Banner
          tone="accent"
          icon={Ticket}
          message={t('focus.ticketRunning', {
            time: formats.time(Math.max(...ends)),
          })}
        />
      )}
    </>
  );
}
