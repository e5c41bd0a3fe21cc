import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseLanguage, formats } from './formats.ts';

test.each([
  ['money', 0, '0,00\u00a0€', '€0.00'],
  ['money', 123_456, '1.234,56\u00a0€', '€1,234.56'],
  ['sum', 100_000_000_00, '100.000.000\u00a0€', '€100,000,000'],
  ['sum', 150_50, '150,50\u00a0€', '€150.50'],
  ['day', '1989-03-06', '06.03.1989', '6 Mar 1989'],
  ['weekday', 1, 'Mo', 'Mon'],
  ['weekday', 7, 'So', 'Sun'],
])('%s(%j) is %s and %s', (format, value, german, english) => {
  expect([formats.de[format](value), formats.en[format](value)]).toEqual([german, english]);
});

test('money never loses a cent', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e13 }),
      (cents) => Number(formats.de.money(cents).replace(/\D/g, '')) === cents,
    ),
    { seed: 1 },
  );
});

test('a recent instant shows its time today and its day from midnight on', () => {
  const instant = new Date(2027, 2, 6, 23, 59).toISOString();
  expect(formats.de.recent(instant, new Date(2027, 2, 6, 23, 59, 59))).toBe('23:59');
  expect(formats.de.recent(instant, new Date(2027, 2, 7))).toBe('06.03.2027');
});

test.each([
  [['de-AT', 'en'], 'de'],
  [['tr-TR', 'de', 'en'], 'de'],
  [['en-US', 'de'], 'en'],
  [['fr'], 'en'],
  [[], 'en'],
])('for %j the language is %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});
