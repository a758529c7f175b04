import {
  Box,
  Button,
  Group,
  Row,
  Text,
  useIsShortWindow,
  useTheme,
} from '@earnstile/ui';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { TabBody } from '../create/tab-body';
import { MAX_PHOTOS } from './plan-parts';
import { ProNotice } from './pro-notice';
import { ScanDrawing } from './scan-drawing';
import { MAX_PDF_MB, type Picker, type ScanSource } from './use-scan-source';

interface ScanStartProps {
  source: ScanSource;
  notice: ReactNode;
}

export function ScanStart({ source, notice }: ScanStartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const showsDrawing = !isShortWindow;
  const renderSpinner = (picker: Picker): ReactNode =>
    source.busy === picker ? (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.muted}
      />
    ) : undefined;

  return (
    <TabBody
      footer={
        <>
          {notice}
          <Button
            icon={Camera}
            label={t('ai.photos.take')}
            busy={source.busy === 'camera'}
            onPress={() => source.pick('camera')}
          />
        </>
      }
    >
      <ProNotice />
      <Box tw="grow items-center justify-center gap-4 px-2">
        {showsDrawing && <ScanDrawing />}
        <Box tw="gap-1">
          <Text role="heading" aria-level={2} variant="lead" tw="text-center">
            {t('ai.scan.pitch')}
          </Text>
          <Text variant="detail" color="muted" tw="text-center">
            {t('ai.scan.about')}
          </Text>
        </Box>
      </Box>
      <Group>
        <Row
          icon={Images}
          title={t('ai.photos.choose')}
          detail={t('ai.photos.limit', { number: MAX_PHOTOS })}
          trailing={renderSpinner('library')}
          onPress={() => source.pick('library')}
        />
        <Row
          icon={FileText}
          title={t('ai.pdf.choose')}
          detail={t('ai.pdf.limit', { size: MAX_PDF_MB })}
          trailing={renderSpinner('pdf')}
          onPress={() => source.pick('pdf')}
        />
      </Group>
    </TabBody>
  );
}
