import { Box, IconButton, TopBar } from '@earnstile/ui';
import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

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
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);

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
