import { Box, Group, IconButton, Row, TextField } from '@earnstile/ui';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExcerptPreview } from './excerpt-preview';
import type { Excerpt } from './pdf-excerpt';
import type { PickedPdf } from './use-scan-source';

const ENDS = ['from', 'to'] as const;

interface PdfPagesProps {
  pdf: PickedPdf;
  /** Undefined while the pages are being read. */
  excerpt: Excerpt | undefined;
  onChange: (pdf: PickedPdf | null) => void;
}

export function PdfPages({ pdf, excerpt, onChange }: PdfPagesProps): ReactNode {
  const { t } = useTranslation();
  const { name, file, range } = pdf;
  return (
    <Group>
      <Row
        icon={FileText}
        tone="accent"
        title={name}
        detail={t('ai.scan.pages', { count: file.pageCount })}
        trailing={
          <IconButton
            filled
            icon={X}
            label={t('ai.pdf.remove')}
            onPress={() => onChange(null)}
          />
        }
      />
      <Box tw="gap-3 py-3">
        <Box tw="flex-row items-end gap-3">
          {ENDS.map((end) => (
            <Box key={end} tw="flex-1">
              <TextField
                selectTextOnFocus
                inputMode="numeric"
                label={t(`ai.pdf.${end}`)}
                value={range[end]}
                onChangeText={(page) =>
                  onChange({ ...pdf, range: { ...range, [end]: page } })
                }
              />
            </Box>
          ))}
        </Box>
        <ExcerptPreview
          excerpt={excerpt}
          pageCount={file.pageCount}
          onUsePhotos={() => onChange(null)}
        />
      </Box>
    </Group>
  );
}
