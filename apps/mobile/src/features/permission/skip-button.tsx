import { Button } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SkipButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="ghost"
      size="sm"
      label={t('common.notNow')}
      onPress={onPress}
    />
  );
}
