import type { AuthoredCard } from '../../src/authored/to-cards';
import { choice } from './choice';
import type { Notation } from './notation';
import currencies from './questions/currencies.json';
import type { Wording } from './wording';

export function currencyCards(
  { say, name, label }: Wording,
  { sum }: Notation
): AuthoredCard[] {
  const { symbols, codes } = currencies;
  const key = symbols.map(({ symbol, code }) => `${symbol} ${code}`);
  return [
    {
      id: 'currency-symbols',
      mode: 'match',
      prompt: say('matchCurrencies'),
      answer: '',
      pairs: symbols.map(({ symbol, code }) => ({
        left: symbol,
        right: label('currency', code),
      })),
      explanation: `${say('currencySymbolRule')}\n${sum(key.join(', '))}`,
    },
    ...codes.map(({ code, wrong }) => {
      const country = code.slice(0, 2);
      return {
        id: `currency-${code.toLowerCase()}`,
        prompt: say('currencyCode', { code }),
        ...choice({ answer: code, wrong }, (other) => label('currency', other)),
        explanation: `${say('currencyCodeRule')}\n${name('region', country)} = ${country}`,
      };
    }),
  ];
}
