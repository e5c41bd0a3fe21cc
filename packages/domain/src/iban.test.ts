import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { problemsOf } from './fields.ts';
import { formatIban } from './iban-format.ts';
import { iban, isFullLengthIban } from './iban.ts';

const codeFor = (typed) => problemsOf(iban.safeParse(typed).error)[0].code;

test.each([
  'gb82 west 1234 5698 7654 32',
  'GB82\u00a0WEST\u00a01234\u00a05698\u00a07654\u00a032',
  '\u202aGB82 WEST 1234 5698 7654 32\u202c\n',
  'IBAN: GB82-WEST-1234-5698-7654-32',
])('%j is accepted in its compact upper-case form', (typed) => {
  expect(iban.parse(typed)).toBe('GB82WEST12345698765432');
});

test.each([
  ['GB00HLFX11016111455365', 'IBAN_INVALID'],
  ['GB01BARC20714583608387', 'IBAN_INVALID'],
  ['DE89370400440532013001', 'IBAN_INVALID'],
  ['DE8937040044053201300', 'IBAN_LENGTH'],
  ['DE893704004405320130000', 'IBAN_LENGTH'],
  ['0532013000', 'IBAN_COUNTRY'],
  ['US89370400440532013000', 'IBAN_COUNTRY'],
  ['  ', 'REQUIRED'],
])('%j is refused with %s', (typed, code) => {
  expect(codeFor(typed)).toBe(code);
});

test('every single wrong digit is noticed', () => {
  const right = 'DE89370400440532013000';
  for (let place = 2; place < right.length; place++) {
    for (const digit of '0123456789'.replace(right[place], '')) {
      expect(codeFor(right.slice(0, place) + digit + right.slice(place + 1))).toBe('IBAN_INVALID');
    }
  }
});

test('an IBAN is at full length when it has as many characters as its country uses', () => {
  expect(isFullLengthIban('de89 3704 0044 0532 0130 0')).toBe(false);
  expect(isFullLengthIban('de89 3704 0044 0532 0130 01')).toBe(true);
});

const samples = process.env.SAMPLES_DIR;
test.skipIf(!samples)("the registry's example of each SEPA country is accepted", () => {
  const examples = readFileSync(`${samples}/iban/sepa-valid.txt`, 'utf8').trim().split(/\s+/);
  expect(examples).toHaveLength(36);
  expect(examples.map((example) => iban.safeParse(formatIban(example)).data)).toEqual(examples);
});
