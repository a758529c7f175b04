import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MPEGDecoder } from 'mpg123-decoder';
import { CONCEPTS } from './concepts';
import { PACK_LANGUAGES } from './pack-languages';

const CLIPS_DIRECTORY = join(__dirname, '../../clips');
const CLIP_PATHS = PACK_LANGUAGES.flatMap((language) =>
  CONCEPTS.map(({ id }) => join(CLIPS_DIRECTORY, language, `${id}.mp3`))
);

async function measureClip(path: string) {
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
    durationSeconds: samples.length / sampleRate,
    rmsDecibels: 10 * Math.log10(energy / samples.length),
  };
}

describe('clip files', () => {
  it('exist for every word and for nothing else', () => {
    const actualPaths = readdirSync(CLIPS_DIRECTORY, {
      recursive: true,
      encoding: 'utf8',
    })
      .map((name) => join(CLIPS_DIRECTORY, name))
      .filter((path) => statSync(path).isFile());
    expect(actualPaths.sort()).toEqual([...CLIP_PATHS].sort());
  });

  it('have 1,440 distinct contents', () => {
    const contents = CLIP_PATHS.map((path) => readFileSync(path, 'base64'));
    expect(new Set(contents).size).toBe(1440);
  });

  it('total less than 6 MB', () => {
    const totalBytes = CLIP_PATHS.reduce(
      (sum, path) => sum + statSync(path).size,
      0
    );
    expect(totalBytes).toBeLessThan(6_000_000);
  });
});

describe('every clip', () => {
  const clips: Awaited<ReturnType<typeof measureClip>>[] = [];
  beforeAll(async () => {
    for (const path of CLIP_PATHS) clips.push(await measureClip(path));
  });

  it('decodes without errors', () => {
    expect(clips.filter(({ errors }) => errors.length > 0)).toEqual([]);
  });

  it('is louder than -30 dBFS', () => {
    expect(clips.filter(({ rmsDecibels }) => rmsDecibels <= -30)).toEqual([]);
  });

  it('lasts between 0.2 and 2 seconds', () => {
    expect(
      clips.filter(
        ({ durationSeconds }) => durationSeconds < 0.2 || durationSeconds > 2
      )
    ).toEqual([]);
  });
});
