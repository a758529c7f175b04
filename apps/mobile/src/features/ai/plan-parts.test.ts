import { deckRequestSchema, scanRequestSchema } from '@earnstile/relay-client';
import fc from 'fast-check';
import { CARD_COUNTS, MAX_PHOTOS, MAX_TEXT, planParts } from './plan-parts';

const SCHEMAS = { deck: deckRequestSchema, scan: scanRequestSchema };

const text = fc.record({
  kind: fc.constantFrom('notes', 'pdf'),
  text: fc
    .integer({ min: 1, max: MAX_TEXT })
    .map((length) => ''.padEnd(length, 'Cells divide. ')),
});
const photos = fc.record({
  kind: fc.constant('photos'),
  images: fc.array(
    fc.nat().map((page) => `data:image/jpeg;base64,${btoa(`${page}`)}`),
    { minLength: 1, maxLength: MAX_PHOTOS }
  ),
});

test('a large order on a topic is asked ten cards at a time', () => {
  const material = { kind: 'topic', text: 'Cells' } as const;
  const part = { route: 'deck', body: { topic: 'Cells' }, count: 10 };
  expect(planParts({ material, language: 'en', count: 20 })).toEqual([
    { ...part, again: false },
    { ...part, again: true },
  ]);
});

test('the parts cover the count and the material, and the relay takes each', () => {
  fc.assert(
    fc.property(
      fc.oneof(text, photos),
      fc.constantFrom(...CARD_COUNTS),
      (material, count) => {
        const parts = planParts({ material, language: 'en', count });
        expect(parts.reduce((sum, part) => sum + part.count, 0)).toBe(count);
        for (const { route, body, count } of parts) {
          const request = { ...body, count, language: 'en' };
          expect(SCHEMAS[route].safeParse(request).error).toBeUndefined();
          expect(count).toBeLessThanOrEqual(10);
        }

        const sent = parts
          .filter(({ again }) => !again)
          .flatMap(({ body }) => Object.values(body).flat());
        const whole = 'text' in material ? [material.text] : material.images;
        expect(sent.join(' ')).toBe(whole.join(' ').trim());
      }
    )
  );
});
