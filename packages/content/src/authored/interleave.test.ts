import fc from 'fast-check';
import { interleave } from './interleave';

it('spreads a short group through a long one', () => {
  expect(interleave([[...'abcd'], [...'XY']]).join('')).toBe('aXbcYd');
});

it('keeps every item, and the order within each group', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { maxLength: 8 }), (sizes) => {
      const groups = sizes.map((length, group) =>
        Array.from({ length }, (_, place) => ({ group, place }))
      );
      const mixed = interleave(groups);
      expect(
        groups.map((_, index) => mixed.filter(({ group }) => group === index))
      ).toEqual(groups);
    })
  );
});
