import type { Offer } from '../../services';
import { getSaving } from './offers';

it.each([
  [3.99, 23.99, 0.49],
  [5, 48, 0.2],
  [5, 60, 0],
  [5, 72, 0],
])(
  'at %d a month, %d a year saves %d, never rounded up',
  (monthlyPrice, yearlyPrice, expectedSaving) => {
    const monthly: Offer = {
      plan: 'monthly',
      price: monthlyPrice,
      currency: 'EUR',
    };
    const yearly: Offer = {
      plan: 'yearly',
      price: yearlyPrice,
      currency: 'EUR',
    };
    expect(getSaving(yearly, [monthly, yearly])).toBe(expectedSaving);
  }
);
