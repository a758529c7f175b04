import { Box, Loading, Sheet, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useLoaded } from '../../../shell/use-loaded';
import type { Credit } from './credits';
import type licences from './licences.json';

const loadLicences = async (): Promise<typeof licences> =>
  (await import('./licences.json')).default;

interface LicenceSheetProps extends Credit {
  onClose: () => void;
}

export function LicenceSheet({
  name,
  notice,
  licence,
  onClose,
}: LicenceSheetProps): ReactNode {
  const paragraphs = useLoaded(loadLicences)?.[licence];
  return (
    <Sheet open title={name} onClose={onClose}>
      <Text variant="label">{notice}</Text>
      {paragraphs ? (
        // A keyboard can scroll only what holds something focusable.
        <Box tabIndex={0}>
          <Text variant="detail" color="muted">
            {paragraphs.join('\n\n')}
          </Text>
        </Box>
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
