import { Button, EmptyState, Screen } from '@earnstile/ui';
import { hideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services';
import {
  KEY_PREFIX,
  type UnreadableData,
} from '../store/storage/commit-record';

interface UnreadableScreenProps {
  reason: UnreadableData['reason'];
  services: Services;
  onRetry: () => void;
}

async function shareRawData({ keyValue, sharing }: Services): Promise<void> {
  const stored: Record<string, string | null> = {};
  for (const key of await keyValue.keys()) {
    if (key.startsWith(KEY_PREFIX)) stored[key] = await keyValue.get(key);
  }
  await sharing.shareFile({
    name: 'earnstile-data.json',
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(stored)),
  });
}

/** Stands in place of the app while its stored data cannot be opened. */
export function UnreadableScreen({
  reason,
  services,
  onRetry,
}: UnreadableScreenProps): ReactNode {
  const { t } = useTranslation();
  const words = reason === 'newer' ? 'newer' : 'read';
  useEffect(() => void hideAsync(), []);
  return (
    <SafeAreaProvider>
      <Screen
        footer={
          <>
            <Button label={t('common.retry')} onPress={onRetry} />
            <Button
              variant="outline"
              label={t('common.trouble.saveCopy')}
              onPress={() => void shareRawData(services)}
            />
          </>
        }
      >
        <EmptyState
          icon={TriangleAlert}
          title={t(`common.trouble.${words}Title`)}
          message={t(`common.trouble.${words}`)}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
