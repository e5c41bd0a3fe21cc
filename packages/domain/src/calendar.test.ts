import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt, isDay } from './calendar.ts';
import { statusOn } from './contracts.ts';

test.each(['2000-02-29', '0001-01-01', '9999-12-31'])('%s is a day', (text) => {
  expect(isDay(text)).toBe(true);
});

test.each(['1900-02-29', '2027-04-31', '0000-01-01', '2027-1-1', '20270101', '2027-01-01\n', ''])(
  '%j is no day',
  (text) => expect(isDay(text)).toBe(false),
);

test.each([
  ['2027-03-27T22:59:59Z', 'Europe/Berlin', '2027-03-27'],
  ['2027-03-27T23:00:00Z', 'Europe/Berlin', '2027-03-28'],
  ['2027-03-28T21:59:59Z', 'Europe/Berlin', '2027-03-28'],
  ['2027-03-28T22:00:00Z', 'Europe/Berlin', '2027-03-29'],
  ['2027-10-31T22:59:59Z', 'Europe/Berlin', '2027-10-31'],
  ['2027-01-01T07:59:59Z', 'America/Los_Angeles', '2026-12-31'],
])('%s falls in %s on %s', (instant, zone, day) => {
  expect(dayAt(new Date(instant), zone)).toBe(day);
});

test('an unknown zone is an error, not a wrong day', () => {
  expect(() => dayAt(new Date(), 'Berlin')).toThrow(RangeError);
});

test('days are real, and sort as their instants do', () => {
  const instant = fc.date({
    min: new Date('1900-01-02'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.array(instant), (instants) => {
      const days = instants.sort((a, b) => a - b).map((each) => dayAt(each, 'Europe/Berlin'));
      expect(days.filter(isDay).sort()).toEqual(days);
    }),
    { seed: 1 },
  );
});

test.each([
  ['ACTIVE', null, 'ACTIVE'],
  ['ACTIVE', '2027-03-31', 'ACTIVE'],
  ['ACTIVE', '2027-03-30', 'ENDED'],
  ['PENDING', '2027-03-31', 'PENDING'],
  ['PENDING', '2027-03-30', 'ENDED'],
  ['ENDED', '2030-01-01', 'ENDED'],
])('on 31 March 2027, a contract stored as %s until %s is %s', (status, endDate, shown) => {
  expect(statusOn('2027-03-31', { status, endDate })).toBe(shown);
});
