import type { PackLanguage } from '../../src/packs/pack-languages';

export interface Program {
  command: string;
  /** The Debian packages that provide `command` and its data. */
  debianPackages: string;
}

/** A synthesiser that reads text from stdin and writes a WAV file. */
export interface Voice extends Program {
  buildArgs(wavPath: string): string[];
}

const createPicoVoice = (locale: string): Voice => ({
  command: 'pico2wave',
  debianPackages: 'libttspico-utils',
  buildArgs: (wavPath) => ['-l', locale, '-w', wavPath],
});

const ESPEAK_WORDS_PER_MINUTE = '135';

const createEspeakVoice = (voiceName: string): Voice => ({
  command: 'espeak-ng',
  debianPackages: 'espeak-ng',
  buildArgs: (wavPath) => [
    '-v',
    voiceName,
    '-s',
    ESPEAK_WORDS_PER_MINUTE,
    '-w',
    wavPath,
  ],
});

/** Each voice must permit commercial use and be credited in NOTICE.md. */
export const VOICES: Record<PackLanguage, Voice> = {
  en: createPicoVoice('en-GB'),
  es: createPicoVoice('es-ES'),
  fr: createPicoVoice('fr-FR'),
  de: createPicoVoice('de-DE'),
  it: createPicoVoice('it-IT'),
  'pt-BR': {
    command: 'RHVoice-test',
    debianPackages: 'rhvoice rhvoice-brazilian-portuguese',
    buildArgs: (wavPath) => ['-p', 'Letícia-F123', '-q', 'max', '-o', wavPath],
  },
  ru: {
    command: 'text2wave',
    debianPackages: 'festival festvox-ru',
    buildArgs: (wavPath) => [
      '-eval',
      '(voice_msu_ru_nsh_clunits)',
      '-o',
      wavPath,
    ],
  },
  'zh-Hans': createEspeakVoice('cmn-latn-pinyin'),
  ja: {
    command: 'open_jtalk',
    debianPackages:
      'open-jtalk open-jtalk-mecab-naist-jdic hts-voice-nitech-jp-atr503-m001',
    buildArgs: (wavPath) => [
      '-x',
      '/var/lib/mecab/dic/open-jtalk/naist-jdic',
      '-m',
      '/usr/share/hts-voice/nitech-jp-atr503-m001/nitech_jp_atr503_m001.htsvoice',
      '-ow',
      wavPath,
    ],
  },
  ko: createEspeakVoice('ko'),
  hi: createEspeakVoice('hi'),
  tr: createEspeakVoice('tr'),
};
