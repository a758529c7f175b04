import { Box, IconButton, TopBar } from '@earnstile/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface CloseBarProps {
  title?: string;
  end?: ReactNode;
  onClose: () => void;
}

/** The bar of a screen that fills the display and is closed, not gone back from. */
export function CloseBar({ title, end, onClose }: CloseBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TopBar
      title={title}
      start={
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      }
      end={end && <Box tw="shrink pe-3">{end}</Box>}
    />
  );
}
