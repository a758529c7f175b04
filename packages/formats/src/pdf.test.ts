import { makePdf } from '../test/make-pdf';
import { openPdf } from './pdf';

async function pagesOf(bytes: Uint8Array) {
  const opening = await openPdf(bytes);
  if (!opening.ok) return opening.reason;
  const { pageCount, pageText, close } = opening.pdf;
  const pages = Array.from({ length: pageCount }, (_, at) => pageText(at + 1));
  return Promise.all(pages).finally(close);
}

test('each page gives its own text, with its lines and accents', async () => {
  const pages = ['Le cœur\npompe le sang.', 'Größe: 12 cm', 'Page three'];
  expect(await pagesOf(await makePdf(pages))).toEqual(pages);
});

test('a drawing, or a page number alone, is no text', async () => {
  expect(await pagesOf(await makePdf(['', '- 2 -']))).toEqual(['', '']);
});

test.each(['1.4', '1.7', '1.7ext3'] as const)(
  'a password on a version %s file is named as the cause',
  async (pdfVersion) => {
    const bytes = await makePdf(['Text'], { pdfVersion, userPassword: 'a' });
    expect(await pagesOf(bytes)).toBe('password');
  }
);

test('a password that only guards editing is no obstacle', async () => {
  const bytes = await makePdf(['Text'], { ownerPassword: 'a' });
  expect(await pagesOf(bytes)).toEqual(['Text']);
});

test('an empty file, a web page and half a PDF are damaged', async () => {
  const half = (await makePdf(['Text'])).subarray(0, 200);
  for (const bytes of [new Uint8Array(), Buffer.from('<html></html>'), half]) {
    expect(await pagesOf(bytes)).toBe('damaged');
  }
});

test("the caller's bytes can be opened again", async () => {
  const bytes = new Uint8Array(await makePdf(['Text']));
  await pagesOf(bytes);
  expect(await pagesOf(bytes)).toEqual(['Text']);
});
