import { expect, test } from 'vitest';
import { cardValidUntil } from './service-cards.ts';

test.each([
  ['ACTIVE', null, '2028-02-29'],
  ['ACTIVE', '2040-01-01', '2028-02-29'],
  ['ACTIVE', '2027-02-10', '2027-02-10'],
  ['ACTIVE', '2027-02-09', '2027-02-09'],
  ['ENDED', '2026-03-01', '2026-03-01'],
  ['ENDED', '2026-02-28', null],
  ['ENDED', '2027-12-31', null],
  ['ENDED', null, null],
  ['PENDING', null, null],
])(
  'on 10 February 2027, a contract that is %s until %s has cards until %s',
  (status, endDate, last) => {
    expect(cardValidUntil('2027-02-10', { status, endDate })).toBe(last);
  },
);
