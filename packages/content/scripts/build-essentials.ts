/** Writes the Essentials cards that are asked in every interface language. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isRightToLeft, LANGUAGES, type Language } from '@earnstile/i18n';
import type { AuthoredCard } from '../src/authored/to-cards';
import { createNotation } from './essentials/notation';
import { createWording, type Phrases } from './essentials/wording';
import { worldwideCards } from './essentials/worldwide-cards';

const PHRASES = join(__dirname, 'essentials/phrases');
const OUTPUT = join(__dirname, '../src/essentials/generated');

function cardsIn(language: Language): AuthoredCard[] {
  const phrases: Phrases = JSON.parse(
    readFileSync(join(PHRASES, `${language}.json`), 'utf8')
  );
  // The other English cards spell "metre" and "litre".
  const locale = language === 'en' ? 'en-GB' : language;
  return worldwideCards(
    createWording(locale, phrases),
    createNotation(locale, isRightToLeft(language))
  );
}

for (const language of LANGUAGES) {
  const rows = cardsIn(language).map((card) => JSON.stringify(card));
  writeFileSync(
    join(OUTPUT, `${language}.json`),
    `[\n${rows.join(',\n')}\n]\n`
  );
}

// English loads its own together with the cards that only it has.
const loaders = LANGUAGES.filter((language) => language !== 'en').map(
  (language) => `  ['${language}', () => import('./${language}.json')],\n`
);
writeFileSync(
  join(OUTPUT, 'index.ts'),
  `// Made by scripts/build-essentials.ts.
import type { AuthoredCard } from '../../authored/to-cards';

export const WORLDWIDE_COUNT = ${cardsIn('en').length};

export const translations = new Map<string, () => Promise<{ default: AuthoredCard[] }>>([
${loaders.join('')}]);
`
);
console.log(`${LANGUAGES.length} languages`);
