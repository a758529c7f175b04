import { Box, Button, IconTile, Press, Sheet, Text } from '@earnstile/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../../shell/locale';
import { useApp, useServices } from '../../../store';
import { TargetIcon } from '../../apps/target-icon';
import { AppPicker } from '../app-picker';

interface AppsFieldProps {
  apps: string[];
  onChange: (apps: string[]) => void;
}

export function AppsField({ apps, onChange }: AppsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { blocker } = useServices();
  const installed = useApp((state) => state.apps);
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const title = t('locks.targets.chooseApps');
  const names = installed
    .filter(({ id }) => apps.includes(id))
    .map(({ name }) => name);
  const some = apps.length > 0;

  if (!blocker && !some) {
    return (
      <Text variant="detail" color="muted">
        {t('locks.picker.none')}
      </Text>
    );
  }
  return (
    <>
      <Press
        aria-label={joinWithDots(title, ...names)}
        tw="flex-row items-start gap-3"
        onPress={() => setChoosing(true)}
      >
        <Box tw="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-2.5">
          {apps.map((value) => (
            <TargetIcon key={value} target={{ type: 'app', value }} />
          ))}
          {!some && <Text variant="strong">{title}</Text>}
        </Box>
        <IconTile
          icon={some ? Pencil : Plus}
          tone={some ? 'quiet' : 'accent'}
        />
      </Press>
      <Sheet
        open={choosing}
        title={title}
        onClose={close}
        footer={
          <Button
            label={joinWithDots(
              t('common.done'),
              some && t('locks.apps', { count: apps.length })
            )}
            onPress={close}
          />
        }
      >
        <AppPicker selected={apps} onChange={onChange} />
      </Sheet>
    </>
  );
}
