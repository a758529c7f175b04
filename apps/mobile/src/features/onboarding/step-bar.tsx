import { Box, IconButton, TopBar } from '@earnstile/ui';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBack } from '../../shell/use-android-back';

interface StepBarProps {
  /** One-based. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function StepBar({
  stepNumber,
  stepCount,
  onBack,
}: StepBarProps): ReactNode {
  const { t } = useTranslation();

  useAndroidBack(onBack);

  return (
    <TopBar
      start={
        <IconButton
          directional
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      }
      end={
        <Box
          accessible
          role="img"
          aria-label={t('common.outOf', { part: stepNumber, total: stepCount })}
          tw="flex-row gap-1.5 pe-3"
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <Box
              key={index}
              tw={`h-1.5 w-6 rounded-full ${index < stepNumber ? 'bg-accent' : 'bg-line'}`}
            />
          ))}
        </Box>
      }
    />
  );
}
