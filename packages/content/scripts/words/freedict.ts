import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { plain, type Source } from './source';

const DICTD = '/usr/share/dictd';

/** Each is Debian's package dict-freedict-<name>. */
const DICTIONARIES: Record<string, string[]> = {
  ar: ['eng-ara', 'ara-eng'],
  cs: ['eng-ces'],
  da: ['eng-dan', 'dan-eng'],
  de: ['eng-deu', 'deu-eng'],
  el: ['eng-ell', 'ell-eng'],
  es: ['eng-spa', 'spa-eng'],
  fi: ['eng-fin'],
  fr: ['eng-fra', 'fra-eng'],
  hi: ['eng-hin'],
  hu: ['eng-hun', 'hun-eng'],
  id: ['eng-ind'],
  it: ['eng-ita', 'ita-eng'],
  ja: ['eng-jpn', 'jpn-eng'],
  nb: ['eng-nor'],
  nl: ['eng-nld', 'nld-eng'],
  pl: ['eng-pol', 'pol-eng'],
  'pt-BR': ['eng-por', 'por-eng'],
  ro: ['eng-rom'],
  ru: ['eng-rus'],
  sk: ['slk-eng'],
  sv: ['eng-swe', 'swe-eng'],
  tr: ['eng-tur', 'tur-eng'],
};

const INFINITIVE_MARKER = /^(?:to|att?|å|a) /;
const NOTES = /<[^>]*>|\[[^\]]*\]|\([^)]*\)|\d+\./g;

const headword = (text: string): string =>
  plain(text).replace(INFINITIVE_MARKER, '');

/** A dictd index gives offsets and lengths as base-64 numbers. */
const indexNumber = (digits: string): number =>
  Buffer.from(digits.padStart(8, 'A'), 'base64').readUIntBE(0, 6);

function openDictionary(name: string): (word: string) => string[] {
  const path = `${DICTD}/freedict-${name}`;
  const articles = gunzipSync(readFileSync(`${path}.dict.dz`));
  const index = readFileSync(`${path}.index`, 'utf8').split('\n');
  return (word) =>
    index
      .filter((row) => row.startsWith(`${word}\t`))
      .flatMap((row) => {
        const [start = 0, length = 0] = row
          .split('\t')
          .slice(1, 3)
          .map(indexNumber);
        const article = articles.toString('utf8', start, start + length);
        // The first line only repeats the word that was looked up.
        return article
          .slice(article.indexOf('\n'))
          .replace(NOTES, ',')
          .split(/[\n,;،.!?)]/);
      })
      .map(headword);
}

/** Confirms a word that is a whole translation in the other's article. */
export function freedict(language: string): Source[] {
  return (DICTIONARIES[language] ?? []).map((name) => {
    const translate = openDictionary(name);
    return (english, { text }) =>
      name.startsWith('eng-')
        ? translate(english).includes(headword(text))
        : translate(headword(text)).includes(english);
  });
}
