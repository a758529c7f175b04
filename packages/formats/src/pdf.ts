import { getDocumentProxy } from 'unpdf';
import type { Outcome } from './outcome';

export interface Pdf {
  pageCount: number;
  /** Counted from 1. Empty for a page without words, such as a scan. */
  pageText(pageNumber: number): Promise<string>;
  close(): Promise<void>;
}

type PdfOpening = Outcome<{ pdf: Pdf }, 'password' | 'damaged'>;

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** PDF.js prints its warnings, which can quote the file. */
const ERRORS_ONLY = 0;

async function readPage(
  document: PdfDocument,
  pageNumber: number
): Promise<string> {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const text = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('')
    .trim();
  // A scan often carries a page number and nothing else.
  return /\p{L}/u.test(text) ? text : '';
}

export async function openPdf(bytes: Uint8Array): Promise<PdfOpening> {
  try {
    // A copy, because PDF.js takes over the buffer that it is given.
    const document = await getDocumentProxy(new Uint8Array(bytes), {
      verbosity: ERRORS_ONLY,
    });
    return {
      ok: true,
      pdf: {
        pageCount: document.numPages,
        pageText: (pageNumber) => readPage(document, pageNumber),
        close: () => document.destroy(),
      },
    };
  } catch (error) {
    switch ((error as Error).name) {
      case 'PasswordException':
        return { ok: false, reason: 'password' };
      case 'InvalidPDFException':
      case 'UnknownErrorException':
        return { ok: false, reason: 'damaged' };
      default:
        throw error;
    }
  }
}
