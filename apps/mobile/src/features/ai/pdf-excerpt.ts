import { pagesIn } from './page-range';
import { MAX_TEXT } from './plan-parts';
import type { PickedPdf } from './use-scan-source';

export type Excerpt =
  | { ok: true; text: string; pagesWithoutText: number }
  | {
      ok: false;
      reason:
        'outside' | 'too-many-pages' | 'too-much-text' | 'no-text' | 'damaged';
    };

/** The text of the chosen pages, which is all that is sent of a PDF. */
export async function excerptOf({ file, range }: PickedPdf): Promise<Excerpt> {
  const numbers = pagesIn(range, file.pageCount);
  if (typeof numbers === 'string') return { ok: false, reason: numbers };

  const pages = await Promise.all(numbers.map(file.pageText)).catch(() => null);
  if (!pages) return { ok: false, reason: 'damaged' };
  const written = pages.filter(Boolean);
  const text = written.join('\n\n');
  if (!text) return { ok: false, reason: 'no-text' };
  if (text.length > MAX_TEXT) return { ok: false, reason: 'too-much-text' };
  return { ok: true, text, pagesWithoutText: pages.length - written.length };
}
