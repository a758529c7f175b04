import { SwitchRow } from '@earnstile/ui';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '../../store';
import { switchNotices } from './actions';
import { RowError } from './row-error';

export function NoticesSwitch(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const available = store.services.notifier !== undefined;
  const checked = useApp(({ profile }) => profile.settings.notices);
  const [allowed, setAllowed] = useState(true);
  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('settings.notices.title')}
        detail={t(`settings.notices.${available ? 'about' : 'unavailable'}`)}
        checked={available && checked}
        disabled={!available}
        onChange={(wanted) =>
          void switchNotices(store, wanted).then(setAllowed)
        }
      />
      {!allowed && <RowError message={t('settings.notices.refused')} />}
    </>
  );
}
