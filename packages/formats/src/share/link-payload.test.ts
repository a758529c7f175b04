import fc from 'fast-check';
import { packPayload, unpackPayload } from './link-payload';

it('round-trips a large value that compresses well', () => {
  const value = 'card '.repeat(50_000);
  expect(unpackPayload(packPayload(value) ?? '')).toBe(value);
});

it('returns null for a large value that compresses poorly', () => {
  expect(packPayload(fc.sample(fc.noBias(fc.uuid()), 2000))).toBeNull();
});
