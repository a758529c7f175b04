import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MPEGDecoder } from 'mpg123-decoder';
import { CONCEPTS } from './concepts';
import { PACK_LANGUAGES } from './pack-languages';

const CLIPS = join(__dirname, '../../clips');
const clipsOf = (language: string) =>
  CONCEPTS.map(({ id }) => join(CLIPS, language, `${id}.mp3`));

async function measure(path: string) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(
    readFileSync(path)
  );
  decoder.free();
  const samples = channelData[0]!;
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return {
    path,
    errors,
    seconds: samples.length / sampleRate,
    decibels: 10 * Math.log10(energy / samples.length),
  };
}

describe('the clips', () => {
  it.each([...PACK_LANGUAGES])(
    'of %s decode to an audible word each',
    async (language) => {
      const clips = [];
      for (const path of clipsOf(language)) clips.push(await measure(path));
      const sound = clips.filter(
        ({ errors, seconds, decibels }) =>
          errors.length === 0 && seconds > 0.2 && seconds < 2 && decibels > -30
      );
      expect(sound).toEqual(clips);
    }
  );

  it('are 1,440 different files, under 6 MB together', () => {
    const files = readdirSync(CLIPS, { recursive: true, encoding: 'utf8' })
      .map((name) => join(CLIPS, name))
      .filter((path) => statSync(path).isFile());
    expect(files.sort()).toEqual(PACK_LANGUAGES.flatMap(clipsOf).sort());
    expect(
      new Set(files.map((path) => readFileSync(path, 'base64'))).size
    ).toBe(1440);
    expect(
      files.reduce((bytes, path) => bytes + statSync(path).size, 0)
    ).toBeLessThan(6_000_000);
  });
});
