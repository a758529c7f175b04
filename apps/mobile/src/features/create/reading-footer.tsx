import { Banner } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkProgress } from '../review/work-progress';
import { refusalText } from './refusal-text';
import type { Reading } from './use-reading';

interface ReadingFooterProps {
  reading: Reading;
  /** The buttons, which give way to the progress. */
  children: ReactNode;
}

export function ReadingFooter({
  reading,
  children,
}: ReadingFooterProps): ReactNode {
  const { t } = useTranslation();
  const { progress, refusal, cancel } = reading;
  if (progress !== null)
    return <WorkProgress share={progress} onCancel={cancel} />;
  return (
    <>
      {refusal && (
        <Banner
          tone={refusal === 'needs-pro' ? 'accent' : 'wrong'}
          message={refusalText(t, refusal)}
        />
      )}
      {children}
    </>
  );
}
