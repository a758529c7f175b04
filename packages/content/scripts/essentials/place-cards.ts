import type { AuthoredCard } from '../../src/authored/to-cards';
import { choice } from './choice';
import places from './questions/places.json';
import type { Wording } from './wording';

const flagOf = (country: string): string => `flag-${country.toLowerCase()}`;

const countries = ({ list, name }: Wording, codes: string[]): string =>
  list(codes.map((code) => name('region', code)));

export function flagCards({ say, name, label }: Wording): AuthoredCard[] {
  return places.flags.map(({ country, wrong, ...facts }) => ({
    id: flagOf(country),
    prompt: say('flag', { emblem: say(facts.emblem) }),
    ...choice({ answer: country, wrong, picture: flagOf(country) }, (code) =>
      label('region', code)
    ),
    explanation: say('countryFacts', {
      country: name('region', country),
      continent: name('region', facts.continent),
      language: name('language', facts.language),
      currency: name('currency', facts.currency),
    }),
  }));
}

export function continentCards(wording: Wording): AuthoredCard[] {
  const { say, name, label } = wording;
  return places.continents.map(({ country, continent, wrong, others }) => ({
    id: `continent-${country.toLowerCase()}`,
    prompt: say('continent', { country: name('region', country) }),
    ...choice({ answer: continent, wrong, picture: flagOf(country) }, (code) =>
      label('region', code)
    ),
    explanation: say('sameContinent', {
      countries: countries(wording, others),
    }),
  }));
}

export function languageCards(wording: Wording): AuthoredCard[] {
  const { say, name, label } = wording;
  return places.languages.map(({ country, language, wrong, others }) => ({
    id: `language-${country.toLowerCase()}`,
    prompt: say('language', { country: name('region', country) }),
    ...choice({ answer: language, wrong }, (code) => label('language', code)),
    explanation: say('sameLanguage', { countries: countries(wording, others) }),
  }));
}
