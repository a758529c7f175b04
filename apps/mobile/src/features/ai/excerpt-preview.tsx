import { Banner, Box, FieldError, Loading, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAGES } from './page-range';
import type { Excerpt } from './pdf-excerpt';

/** More than three lines hold on a tablet. */
const PREVIEW_LENGTH = 400;

interface ExcerptPreviewProps {
  excerpt: Excerpt | undefined;
  pageCount: number;
  onUsePhotos: () => void;
}

/** How the chosen pages begin, or what is wrong with them. */
export function ExcerptPreview({
  excerpt,
  pageCount,
  onUsePhotos,
}: ExcerptPreviewProps): ReactNode {
  const { t } = useTranslation();
  if (!excerpt) return <Loading />;
  if (!excerpt.ok) {
    const { reason } = excerpt;
    const message = t(`ai.scan.${reason}`, {
      last: pageCount,
      number: MAX_PAGES,
    });
    const action = { label: t('ai.pdf.usePhotos'), onPress: onUsePhotos };
    return reason === 'no-text' || reason === 'damaged' ? (
      <Banner tone="wrong" message={message} action={action} />
    ) : (
      <FieldError message={message} />
    );
  }
  return (
    <>
      <Box tw="rounded-md bg-quiet p-3">
        <Text variant="detail" color="muted" numberOfLines={3}>
          {excerpt.text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
        </Text>
      </Box>
      {excerpt.pagesWithoutText > 0 && (
        <Text variant="detail" color="accent-ink">
          {t('ai.pdf.leftOut', { count: excerpt.pagesWithoutText })}
        </Text>
      )}
    </>
  );
}
