import { MEGABYTE } from '@earnstile/formats/limits';
import type { Pdf } from '@earnstile/formats/pdf';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickFile, type PickFileRefusal } from '../../device/pick-file';
import { pickPhotos } from '../../device/pick-photos';
import { firstPages, type TypedRange } from './page-range';
import { MAX_PHOTOS } from './plan-parts';

export const MAX_PDF_MB = 50;

/** Enough for a textbook's small print, at a few hundred kilobytes a page. */
const PHOTO_SIDE = 1600;

export interface PickedPdf {
  name: string;
  file: Pdf;
  range: TypedRange;
}

export type Picker = 'camera' | 'library' | 'pdf';

type Refusal =
  PickFileRefusal | 'camera-denied' | 'too-many' | 'password' | 'damaged';

export interface ScanSource {
  /** As JPEG data URIs, held in memory only. */
  photos: readonly string[];
  pdf: PickedPdf | null;
  /** The picker that is open, or whose choice is being read. */
  busy: Picker | null;
  problem: string | null;
  pick: (picker: Picker) => void;
  removePhoto: (index: number) => void;
  setPdf: (pdf: PickedPdf | null) => void;
}

export function useScanSource(): ScanSource {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState<readonly string[]>([]);
  const [pdf, setPdf] = useState<PickedPdf | null>(null);
  const [busy, setBusy] = useState<Picker | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const openFile = pdf?.file;
  useEffect(() => () => void openFile?.close(), [openFile]);

  async function addPhotos(
    from: 'camera' | 'library'
  ): Promise<Refusal | null> {
    const limit = MAX_PHOTOS - photos.length;
    const picked = await pickPhotos({ from, limit, longestSide: PHOTO_SIDE });
    if (!picked.ok) return picked.reason;
    const { toBase64 } = await import('@exodus/bytes/base64.js');
    const added = picked.photos
      .slice(0, limit)
      .map(({ bytes }) => `data:image/jpeg;base64,${toBase64(bytes)}`);
    setPhotos((earlier) => [...earlier, ...added]);
    return picked.photos.length > limit ? 'too-many' : null;
  }

  async function addPdf(): Promise<Refusal | null> {
    const picked = await pickFile(MAX_PDF_MB * MEGABYTE, 'application/pdf');
    if (!picked.ok) return picked.reason;
    const { openPdf } = await import('../../device/pdf');
    const opening = await openPdf(picked.bytes);
    if (!opening.ok) return opening.reason;
    const { pdf: file } = opening;
    setPdf({ name: picked.name, file, range: firstPages(file.pageCount) });
    return null;
  }

  async function pick(picker: Picker): Promise<void> {
    if (busy) return;
    setBusy(picker);
    setProblem(null);
    const adding = picker === 'pdf' ? addPdf() : addPhotos(picker);
    const refusal = await adding.catch(() => 'unreadable' as const);
    setBusy(null);
    if (refusal === 'unreadable') setProblem(t('create.refusal.unreadable'));
    else if (refusal && refusal !== 'cancelled') {
      setProblem(
        t(`ai.scan.${refusal}`, { size: MAX_PDF_MB, number: MAX_PHOTOS })
      );
    }
  }

  return {
    photos,
    pdf,
    busy,
    problem,
    pick: (picker) => void pick(picker),
    removePhoto(index) {
      setProblem(null);
      setPhotos(photos.filter((_, place) => place !== index));
    },
    setPdf,
  };
}
