import fc from 'fast-check';
import { formatMoney, fromCents, parsePrice, toCents } from '../src';

const seeded = { seed: 649 };

test.each([
  ['0.05', '$0.05'],
  ['1250.00', '$1,250.00'],
  ['1234567.89', '$1,234,567.89'],
  ['-8.75', '−$8.75'],
])('%s is shown as %s', (amount, shown) =>
  expect(formatMoney(amount)).toBe(shown),
);

test('cents survive the wire form', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (cents) => {
      expect(toCents(fromCents(cents))).toBe(cents);
    }),
    seeded,
  );
});

test('a price can be typed back as it is shown', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999 }), (cents) => {
      const price = fromCents(cents);
      expect(parsePrice(formatMoney(price))).toEqual({
        ok: true,
        value: price,
      });
    }),
    seeded,
  );
});
