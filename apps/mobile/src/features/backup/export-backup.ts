import type { ShareResult } from '../../services';
import type { Store } from '../../store';

type ExportResult = ShareResult | 'too-big' | 'failed';

/** Hands everything to the learner as one file. It works during focus too. */
export async function exportBackup(
  store: Store,
  { withPictures }: { withPictures: boolean }
): Promise<ExportResult> {
  const { pictures, sharing } = store.services;
  try {
    const { writeBackup } = await import('@earnstile/formats/backup');
    const written = await writeBackup(await store.snapshot(), async (name) =>
      withPictures ? pictures.read(name) : null
    );
    return written.ok ? await sharing.shareFile(written.file) : written.reason;
  } catch {
    return 'failed';
  }
}
