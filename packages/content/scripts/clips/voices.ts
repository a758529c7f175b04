import type { PackLanguage } from '../../src/packs/pack-languages';

/** A program that reads text from its input and writes a WAV file. */
export interface Voice {
  program: string;
  /** The Debian packages that hold the program and its voice. */
  packages: string;
  args(wavPath: string): string[];
}

const festival = (voice: string, voicePackage: string): Voice => ({
  program: 'text2wave',
  packages: `festival ${voicePackage}`,
  args: (wav) => ['-eval', `(voice_${voice})`, '-o', wav],
});

const pico = (locale: string): Voice => ({
  program: 'pico2wave',
  packages: 'libttspico-utils',
  args: (wav) => ['-l', locale, '-w', wav],
});

const ESPEAK_WORDS_A_MINUTE = '135';

const espeak = (voice: string): Voice => ({
  program: 'espeak-ng',
  packages: 'espeak-ng',
  args: (wav) => ['-v', voice, '-s', ESPEAK_WORDS_A_MINUTE, '-w', wav],
});

export const VOICES: Record<PackLanguage, Voice> = {
  en: festival('cmu_us_slt_arctic_hts', 'festvox-us-slt-hts'),
  es: pico('es-ES'),
  fr: pico('fr-FR'),
  de: pico('de-DE'),
  it: pico('it-IT'),
  'pt-BR': {
    program: 'RHVoice-test',
    packages: 'rhvoice rhvoice-brazilian-portuguese',
    args: (wav) => ['-p', 'Letícia-F123', '-q', 'max', '-o', wav],
  },
  ru: festival('msu_ru_nsh_clunits', 'festvox-ru'),
  'zh-Hans': espeak('cmn-latn-pinyin'),
  ja: {
    program: 'open_jtalk',
    packages:
      'open-jtalk open-jtalk-mecab-naist-jdic hts-voice-nitech-jp-atr503-m001',
    args: (wav) => [
      '-x',
      '/var/lib/mecab/dic/open-jtalk/naist-jdic',
      '-m',
      '/usr/share/hts-voice/nitech-jp-atr503-m001/nitech_jp_atr503_m001.htsvoice',
      '-ow',
      wav,
    ],
  },
  ko: espeak('ko'),
  hi: espeak('hi'),
  tr: espeak('tr'),
};
