import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** A real PDF with a page for each text; an empty text gives a drawing. */
export function makePdf(
  pages: string[],
  options: PDFKit.PDFDocumentOptions = {}
): Promise<Buffer> {
  const document = new PdfDocument({ ...options, autoFirstPage: false });
  for (const text of pages) {
    if (text) document.addPage().text(text);
    else document.addPage().rect(72, 72, 300, 400).fill('grey');
  }
  document.end();
  return buffer(document);
}
