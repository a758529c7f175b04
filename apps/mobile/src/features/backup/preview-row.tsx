import { Box, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PreviewRowProps {
  label: string;
  present: string;
  saved: string;
  header?: boolean;
}

export function PreviewRow({
  label,
  present,
  saved,
  header,
}: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const heading =
    header &&
    ({
      role: 'columnheader',
      variant: 'caption',
      color: 'muted',
    } as const);
  return (
    // Native screen readers have no tables, so each row names its columns.
    <Box
      accessible
      role="row"
      aria-label={
        header ? label : t('backup.restore.row', { label, present, saved })
      }
      tw="flex-row items-center gap-2 py-3"
    >
      <Text role="rowheader" tw="flex-1" {...heading}>
        {label}
      </Text>
      <Text role="cell" color="muted" tw="w-[22%] text-end" {...heading}>
        {present}
      </Text>
      <Text role="cell" variant="strong" tw="w-[30%] text-end" {...heading}>
        {saved}
      </Text>
    </Box>
  );
}
