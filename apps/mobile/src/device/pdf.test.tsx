import { execFileSync } from 'node:child_process';
import { openPdf } from './pdf';

/** In plain Node, because the PDF writer needs more than the phone provides. */
function makePdf(...given: unknown[]) {
  const maker = require.resolve('../../../../packages/formats/test/make-pdf');
  const script = `require(${JSON.stringify(maker)})
    .makePdf(...${JSON.stringify(given)})
    .then((bytes) => process.stdout.write(bytes))`;
  return execFileSync(process.execPath, ['-r', 'tsx/cjs', '-e', script]);
}

test("a PDF is read under the phone's polyfills", async () => {
  const opening = await openPdf(makePdf(['One', 'Größe']));
  expect(await (opening.ok && opening.pdf.pageText(2))).toBe('Größe');
});

test('a password is still named as the cause', async () => {
  const bytes = makePdf(['One'], { userPassword: 'a' });
  expect(await openPdf(bytes)).toEqual({ ok: false, reason: 'password' });
});
