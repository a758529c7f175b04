/**
 * Speaks the words of the named packs, or of all, into clips/. It needs SoX
 * with MP3 support and the programs in clips/voices.ts, and installs nothing.
 */
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CONCEPTS } from '../src/packs/concepts';
import {
  PACK_LANGUAGES,
  packCardId,
  type PackLanguage,
} from '../src/packs/pack-languages';
import { withArticle, wordIn } from '../src/packs/word';
import { loadWordList } from '../src/packs/word-lists';
import { VOICES, type Voice } from './clips/voices';

const CLIPS = join(__dirname, '../clips');
const MODULES = join(__dirname, '../src/packs/generated');

const SOX = { program: 'sox', packages: 'sox libsox-fmt-mp3' };
const MONO_MP3 = '-r 22050 -c 1 -C 32.2'.split(' ');
/** Low enough to keep a soft f or h at either end of the word. */
const TRIM_ONE_END = 'silence 1 0.005 0.25% reverse';
const LEVEL_AND_TRIM =
  `norm -3 ${TRIM_ONE_END} ${TRIM_ONE_END} pad 0.02 0.02`.split(' ');

function run(
  { program, packages }: Omit<Voice, 'args'>,
  args: string[],
  input?: string
): void {
  const { status, stderr, error } = spawnSync(program, args, { input });
  if (status === 0) return;
  throw new Error(
    `${program} failed: ${error?.message ?? stderr}\nOn Debian it needs: ${packages}`
  );
}

function speak(voice: Voice, text: string, mp3: string): void {
  const wav = `${mp3}.wav`;
  // The synthesisers know elision only by the straight apostrophe.
  run(voice, voice.args(wav), text.replaceAll('’', "'"));
  run(SOX, ['-R', wav, ...MONO_MP3, mp3, ...LEVEL_AND_TRIM]);
  rmSync(wav);
}

function writeModule(language: PackLanguage): void {
  const rows = CONCEPTS.map(
    ({ id }) =>
      `  '${packCardId(language, id)}': require('../../../clips/${language}/${id}.mp3'),\n`
  );
  mkdirSync(MODULES, { recursive: true });
  writeFileSync(
    join(MODULES, `clips-${language}.ts`),
    `// Made by scripts/build-clips.ts.\nexport const clips = {\n${rows.join('')}};\n`
  );
}

/** The old clips are replaced only once every new one is made. */
async function buildPack(language: PackLanguage): Promise<void> {
  const list = await loadWordList(language);
  const staging = mkdtempSync(join(tmpdir(), 'clips-'));
  try {
    for (const { id } of CONCEPTS) {
      const word = wordIn(list, id);
      speak(
        VOICES[language],
        word.spoken ?? withArticle(word),
        join(staging, `${id}.mp3`)
      );
    }
    const folder = join(CLIPS, language);
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    cpSync(staging, folder, { recursive: true });
  } finally {
    rmSync(staging, { recursive: true });
  }
  writeModule(language);
  console.log(`${language}: ${CONCEPTS.length} clips`);
}

async function buildClips(codes: readonly string[]): Promise<void> {
  for (const code of codes) {
    const language = PACK_LANGUAGES.find((known) => known === code);
    if (!language)
      throw new Error(`${code} is none of ${PACK_LANGUAGES.join(', ')}`);
    await buildPack(language);
  }
}

const named = process.argv.slice(2);
buildClips(named.length > 0 ? named : PACK_LANGUAGES).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
