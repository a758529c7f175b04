/**
 * Synthesises one MP3 per word into clips/<language>/, for the pack languages
 * given as arguments (default: all). Requires SoX with MP3 support and the
 * programs listed in clips/voices.ts. Installs nothing.
 */
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CONCEPTS } from '../src/packs/concepts';
import {
  PACK_LANGUAGES,
  packCardId,
  parsePackLanguage,
  type PackLanguage,
} from '../src/packs/pack-languages';
import { withArticle, wordIn } from '../src/packs/word';
import { loadWordList } from '../src/packs/word-lists';
import { VOICES, type Program, type Voice } from './clips/voices';

const CLIPS_DIRECTORY = join(__dirname, '../clips');
const MODULES_DIRECTORY = join(__dirname, '../src/packs/generated');

const SOX: Program = { command: 'sox', debianPackages: 'sox libsox-fmt-mp3' };
/** 22.05 kHz, mono, 32 kbit/s at encoder quality 2. */
const MP3_FORMAT = ['-r', '22050', '-c', '1', '-C', '32.2'];
/** The 0.2% threshold is low enough to keep quiet consonants such as f and h. */
const TRIM_LEADING_SILENCE = ['silence', '1', '0.005', '0.2%'];
const SOX_EFFECTS = [
  ['highpass', '60'],
  ['norm', '-3'],
  TRIM_LEADING_SILENCE,
  ['reverse', ...TRIM_LEADING_SILENCE, 'reverse'],
  // Some decoders drop the final frames, so the last 0.1 s is padding.
  ['pad', '0.02', '0.1'],
].flat();

function runProgram(
  { command, debianPackages }: Program,
  args: string[],
  input?: string
): void {
  const { status, stderr, error } = spawnSync(command, args, { input });
  if (status === 0) return;
  throw new Error(
    `Command "${command}" failed: ${error?.message ?? stderr}\nRequired Debian packages: ${debianPackages}`
  );
}

function synthesiseClip(voice: Voice, text: string, mp3Path: string): void {
  const wavPath = `${mp3Path}.wav`;
  // The synthesisers recognise elision only with the ASCII apostrophe.
  runProgram(voice, voice.buildArgs(wavPath), text.replaceAll('’', "'"));
  // -R seeds SoX's dither, which makes the output reproducible.
  runProgram(SOX, ['-R', wavPath, ...MP3_FORMAT, mp3Path, ...SOX_EFFECTS]);
  rmSync(wavPath);
}

function writeAssetModule(language: PackLanguage): void {
  const rows = CONCEPTS.map(
    ({ id }) =>
      `  '${packCardId(language, id)}': require('../../../clips/${language}/${id}.mp3'),\n`
  );
  mkdirSync(MODULES_DIRECTORY, { recursive: true });
  writeFileSync(
    join(MODULES_DIRECTORY, `clips-${language}.ts`),
    `// Made by scripts/build-clips.ts.\nexport const clips = {\n${rows.join('')}};\n`
  );
}

/** Replaces the clips of `language` only after all of them are synthesised. */
async function buildPackClips(language: PackLanguage): Promise<void> {
  const wordList = await loadWordList(language);
  const stagingDirectory = mkdtempSync(join(tmpdir(), 'clips-'));
  try {
    for (const { id } of CONCEPTS) {
      const word = wordIn(wordList, id);
      synthesiseClip(
        VOICES[language],
        word.spoken ?? withArticle(word),
        join(stagingDirectory, `${id}.mp3`)
      );
    }
    const outputDirectory = join(CLIPS_DIRECTORY, language);
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    cpSync(stagingDirectory, outputDirectory, { recursive: true });
  } finally {
    rmSync(stagingDirectory, { recursive: true });
  }
  writeAssetModule(language);
  console.log(`${language}: ${CONCEPTS.length} clips`);
}

async function buildClips(languageCodes: readonly string[]): Promise<void> {
  const languages =
    languageCodes.length > 0
      ? languageCodes.map(parsePackLanguage)
      : PACK_LANGUAGES;
  for (const language of languages) await buildPackClips(language);
}

buildClips(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
