import * as fc from 'fast-check';
import { Settings } from 'luxon';
import { afterEach, expect, test } from 'vitest';
import { addDays, countDays } from './calendar.ts';
import { coversInstant } from './contracts.ts';
import { mandateForm, periodForm, quoteForm, tagNumber } from './cover-forms.ts';
import {
  endOfInsuranceYear,
  isRenewalDue,
  lastWithdrawalDay,
  overlapping,
  tagColourOn,
} from './cover-rules.ts';
import { problemsOf } from './fields.ts';
import { importantDates } from './important-dates.ts';
import { priceOf } from './tariffs.ts';

const seeded = { seed: 20270106, numRuns: 300 };
const refusals = (schema, value) => {
  const { error } = schema.safeParse(value);
  return error ? problemsOf(error).map(({ code, path }) => `${path.join('.')} ${code}`) : [];
};

const deviceZone = process.env.TZ;
afterEach(() => {
  if (deviceZone === undefined) delete process.env.TZ;
  else process.env.TZ = deviceZone;
  Settings.resetCaches();
});

test('days are counted alike across both clock changes and 29 February, in any time zone', () => {
  const awkward = ['2027-03-28', '2027-10-31', '2028-02-29', '2027-03-14', '2027-11-07'];
  const shifted = (day, days) =>
    new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);
  const [before, after] = [fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 40 })];
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(fc.constantFrom(...awkward), before, after, zones, (day, back, on, zone) => {
      process.env.TZ = zone;
      const [start, end, count] = [shifted(day, -back), shifted(day, on), back + on + 1];
      expect(countDays(start, end)).toBe(count);
      expect(addDays(start, count - 1)).toBe(end);
      const price = priceOf({ perDayCents: 100, minimumCents: 0 }, 0, { start, end });
      expect(price.grossCents).toBe(count * 100);
      expect(periodForm('TRAVEL', start).safeParse({ start, end }).success).toBe(count <= 56);
    }),
    seeded,
  );
});

test('net plus tax is gross, and the tax is within half a cent of its rate', () => {
  const period = { start: '2027-05-01', end: '2027-05-01' };
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.integer({ min: 0, max: 30 }), (net, percent) => {
      const price = priceOf({ perDayCents: net, minimumCents: 0 }, percent, period);
      expect(price.netCents).toBe(net);
      expect(price.taxCents).toBe(Number((BigInt(net * percent) + 50n) / 100n));
      expect(price.netCents + price.taxCents).toBe(price.grossCents);
    }),
    {
      ...seeded,
      examples: [
        [50, 19],
        [150, 19],
        [1050, 19],
      ],
    },
  );
});

test('a tariff has a minimum, or a price for each start month', () => {
  const march = { start: '2027-03-31', end: '2027-04-01' };
  expect(priceOf({ perDayCents: 100, minimumCents: 500 }, 19, march).grossCents).toBe(595);
  const byStartMonthCents = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
  expect(priceOf({ byStartMonthCents }, 0, march).netCents).toBe(3);
});

test.each([
  ['TRAVEL', '2027-01-06', '2027-01-06', []],
  ['TRAVEL', '2027-01-06', '2027-03-02', []],
  ['TRAVEL', '2027-01-06', '2027-03-03', ['end TRAVEL_TOO_LONG']],
  ['TRAVEL', '2027-01-05', '2027-01-06', ['start START_IN_PAST']],
  ['TRAVEL', '2027-01-07', '2027-01-06', ['end END_BEFORE_START']],
  ['TRAVEL', '2027-01-07', '', ['end REQUIRED']],
  ['TRAVEL', '2027-02-29', '2027-03-01', ['start DATE_INVALID']],
  ['TRAVEL', '2028-01-06', '2028-01-07', []],
  ['TRAVEL', '2028-01-07', '2028-01-07', ['start START_TOO_LATE']],
  ['RENTAL_CAR', '2027-02-01', '2027-03-03', []],
  ['RENTAL_CAR', '2027-02-01', '2027-03-04', ['end RENTAL_CAR_TOO_LONG']],
])('%s from %s to %s, asked on 6 January 2027: %j', (product, start, end, expected) => {
  expect(refusals(quoteForm(product, '2027-01-06'), { start, end })).toEqual(expected);
});

test('a moped needs its tag, or its make and number, and runs to the end of February', () => {
  const form = quoteForm('MOPED', '2027-01-06');
  const start = '2027-03-01';
  expect(refusals(form, { start })).toContain('tag REQUIRED');
  expect(refusals(form, { start, vehicleMake: 'Vespa' })).toEqual(['vehicleNumber REQUIRED']);
  expect(form.parse({ start, end: '2027-03-02', tag: '1a' }).end).toBe('2028-02-29');
  expect(form.parse({ start, vehicleMake: 'Simson', vehicleNumber: '512 3456' })).toMatchObject({
    vehicleNumber: '5123456',
  });
});

test.each([
  ['123abc', '123 ABC'],
  [' 123 - ABC ', '123 ABC'],
  ['abc\u00a0007', '007 ABC'],
  ['1234 AB', undefined],
  ['123 ABCD', undefined],
  ['K-AL 1486', undefined],
  ['123', undefined],
])('the tag %j reads %j', (typed, tag) => expect(tagNumber.safeParse(typed).data).toBe(tag));

test.each([
  ['2026-03-01', '2027-02-28', 'BLACK'],
  ['2027-02-28', '2027-02-28', 'BLACK'],
  ['2027-03-01', '2028-02-29', 'BLUE'],
  ['2028-02-29', '2028-02-29', 'BLUE'],
  ['2028-12-31', '2029-02-28', 'GREEN'],
  ['2029-03-01', '2030-02-28', 'BLACK'],
])('a tag from %s lasts until %s and is %s', (day, end, colour) => {
  expect([endOfInsuranceYear(day), tagColourOn(day)]).toEqual([end, colour]);
});

test.each([
  ['2027-02-01', '2027-02-28', true],
  ['2027-02-01', '2027-02-27', false],
  ['2028-02-01', '2028-02-28', false],
  ['2027-03-01', '2027-03-30', false],
  ['2027-03-15', '2027-04-14', true],
  ['2027-01-31', '2027-02-27', false],
  ['2027-01-31', '2027-02-28', true],
])('cover from %s to %s can be withdrawn: %s', (start, end, can) => {
  expect(lastWithdrawalDay('2027-01-06', { start, end })).toBe(can ? '2027-01-20' : null);
});

const moped = {
  id: 'a',
  status: 'ACTIVE',
  coverProduct: 'MOPED',
  startDate: '2026-06-01',
  endDate: '2027-02-28',
};

test('a renewal is due in February, until it is bought and stays bought', () => {
  const renewal = { ...moped, id: 'b', renewsId: 'a' };
  const due = (today, ...others) => isRenewalDue(today, moped, [moped, ...others]);
  expect(['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01'].map((day) => due(day))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(due('2027-02-10', renewal)).toBe(false);
  expect(due('2027-02-10', { ...renewal, withdrawnAt: '2027-02-09T10:00:00Z' })).toBe(true);
});

test('cover overlaps when it shares a day with the same product', () => {
  const found = (product, start, end) => overlapping([moped], { product, start, end }).length;
  expect(found('MOPED', '2027-02-28', '2027-03-05')).toBe(1);
  expect(found('MOPED', '2027-03-01', '2027-03-05')).toBe(0);
  expect(found('TRAVEL', '2027-02-01', '2027-02-05')).toBe(0);
});

test('cover runs from the moment of purchase to the midnight after its last day', () => {
  const contract = { ...moped, coverStartsAt: '2026-06-01T12:00:00Z', withdrawnAt: null };
  const covers = (instant, change) =>
    coversInstant({ ...contract, ...change }, new Date(instant), 'Europe/Berlin');
  expect(covers('2026-06-01T11:59:59Z')).toBe(false);
  expect(covers('2026-06-01T12:00:00Z')).toBe(true);
  expect(covers('2027-02-28T22:59:59Z')).toBe(true);
  expect(covers('2027-02-28T23:00:00Z')).toBe(false);
  expect(covers('2026-06-02T12:00:00Z', { withdrawnAt: '2026-06-03T12:00:00Z' })).toBe(false);
});

test('a mandate needs an account that SEPA reaches', () => {
  expect(refusals(mandateForm, { iban: 'TR330006100519786457841326', accepted: false })).toEqual([
    'iban IBAN_NOT_SEPA',
    'accepted MANDATE_NOT_ACCEPTED',
  ]);
});

test('the dates that matter are awaited answers, then all that ends within 30 days', () => {
  const plain = { ...moped, coverProduct: null, withdrawableUntil: null };
  const dates = importantDates('2027-02-10', {
    contracts: [
      { ...moped, withdrawableUntil: '2026-06-15' },
      { ...moped, id: 'renewed', withdrawableUntil: null },
      {
        ...plain,
        id: 'next',
        renewsId: 'renewed',
        startDate: '2027-03-01',
        withdrawableUntil: '2027-02-10',
      },
      { ...plain, id: 'soon', endDate: '2027-03-12' },
      { ...plain, id: 'later', endDate: '2027-03-13' },
      { ...plain, id: 'open', endDate: null },
    ],
    cards: [
      { id: 'card', validUntil: '2027-02-20' },
      { id: 'expired', validUntil: '2027-02-09' },
    ],
    claims: [
      { id: 'asked', state: 'INFO_REQUESTED' },
      { id: 'quiet', state: 'IN_REVIEW' },
    ],
  });
  expect(dates.map(({ id, day }) => `${day} ${id}`)).toEqual([
    '2027-02-11 ANSWER-asked',
    '2027-02-10 WITHDRAWAL-next',
    '2027-02-20 CARD_ENDS-card',
    '2027-02-28 RENEWAL-a',
    '2027-03-12 COVER_ENDS-soon',
  ]);
});
