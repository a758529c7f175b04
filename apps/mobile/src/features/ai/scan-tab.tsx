import { Banner } from '@earnstile/ui';
import { useCallback, type ReactNode } from 'react';
import { useLoaded } from '../../shell/use-loaded';
import { AiForm, type AiTabProps } from './ai-form';
import { excerptOf } from './pdf-excerpt';
import { PdfPages } from './pdf-pages';
import { PhotoPages } from './photo-pages';
import type { Material } from './plan-parts';
import { ScanStart } from './scan-start';
import { useScanSource } from './use-scan-source';

export function ScanTab(props: AiTabProps): ReactNode {
  const source = useScanSource();
  const { photos, pdf, problem } = source;
  const excerpt = useLoaded(
    useCallback(async () => (pdf ? excerptOf(pdf) : undefined), [pdf])
  );
  const notice = problem !== null && <Banner tone="wrong" message={problem} />;

  if (!pdf && photos.length === 0) {
    return <ScanStart source={source} notice={notice} />;
  }

  function material(): Material | null {
    if (!pdf) return { kind: 'photos', images: photos };
    return excerpt?.ok
      ? { kind: 'pdf', text: excerpt.text, fileName: pdf.name }
      : null;
  }

  return (
    <AiForm {...props} filled material={source.busy ? null : material()}>
      {notice}
      {pdf ? (
        <PdfPages pdf={pdf} excerpt={excerpt} onChange={source.setPdf} />
      ) : (
        <PhotoPages source={source} />
      )}
    </AiForm>
  );
}
