import { strToU8, zipSync } from 'fflate';
import { Pacer } from '../work';
import { Archive } from './archive';

const CONTENT = strToU8('cat,gato');

const makeZip = () => Buffer.from(zipSync({ entry: CONTENT }, { level: 0 }));
const readEntry = (zip: Uint8Array) =>
  new Archive(zip, new Pacer({})).read('entry');

it('reads an intact entry', async () => {
  expect(await readEntry(makeZip())).toEqual(CONTENT);
});

it('refuses an entry whose content does not match its CRC-32', async () => {
  const zip = makeZip();
  zip.write('pato', zip.indexOf('gato'));
  await expect(readEntry(zip)).rejects.toMatchObject({ reason: 'damaged' });
});
