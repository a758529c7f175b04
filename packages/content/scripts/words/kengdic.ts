import { readFileSync } from 'node:fs';
import { plain, type Source } from './source';

const SENSE_SEPARATOR = /[,;/.()]/;
const ARTICLE_OR_INFINITIVE = /^(?:to be|to|be|an?|the) +/;

/** Loads kengdic.tsv. A Korean word matches if one of its senses is `english`. */
export function loadKengdic(tsvPath: string): Source {
  const rows = readFileSync(tsvPath, 'utf8')
    .split('\n')
    .map((line) => {
      const [, headword, , gloss = ''] = line.split('\t');
      return { headword, gloss };
    });
  return (english, { text }) =>
    rows
      .filter(({ headword }) => headword === text)
      .flatMap(({ gloss }) => gloss.split(SENSE_SEPARATOR))
      .some(
        (sense) => plain(sense).replace(ARTICLE_OR_INFINITIVE, '') === english
      );
}
