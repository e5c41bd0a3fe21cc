import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { activateForm, registerForm, signInForm, staffSignInForm } from './access-forms.ts';
import { codeRules } from './access-rules.ts';
import { problemsOf } from './fields.ts';

const seeded = { seed: 1 };
const forms = {
  register: [
    registerForm({ today: '2027-03-01', country: 'DE' }),
    { customerNumber: '1', birthDate: '1989-03-06', postcode: '01067', channel: 'SMS' },
  ],
  activate: [activateForm, { customerNumber: '1', code: '4K7Q9M2A', password: 'abcdefghi1' }],
  signIn: [signInForm, { login: '1', password: 'x' }],
  staff: [staffSignInForm, { email: 'a@b.example', password: 'x' }],
};

function parse(name, field, typed) {
  const [form, valid] = forms[name];
  const { data, error } = form.safeParse({ ...valid, [field]: typed });
  return error ? problemsOf(error) : data[field];
}

test.each([
  ['register', 'customerNumber', ' k 100\u00a0２\u200b', 'K1002'],
  ['register', 'birthDate', '1900-01-01', '1900-01-01'],
  ['register', 'birthDate', '2024-02-29', '2024-02-29'],
  ['register', 'birthDate', '2027-03-01', '2027-03-01'],
  ['register', 'email', undefined, null],
  ['register', 'email', ' \u200b\u0000', null],
  ['register', 'email', ' Jörg.Weiß@Mail.Example\u200b', 'jörg.weiß@mail.example'],
  ['register', 'phone', '0151 / 123 456-78', '+4915112345678'],
  ['register', 'phone', '\u202a+49 (0)151 12345678\u202c', '+4915112345678'],
  ['register', 'phone', '0043 664 1234567', '+436641234567'],
  ['activate', 'code', '4k7q – 9m2a', '4K7Q9M2A'],
  ['activate', 'password', 'a\u0308'.repeat(9) + '1', 'ä'.repeat(9) + '1'],
  ['activate', 'password', ' abcdefg1 ', ' abcdefg1 '],
  ['activate', 'password', 'a1'.repeat(100), 'a1'.repeat(100)],
  ['signIn', 'login', ' Jörg.Weiß @Mail.Example\u200b', 'jörg.weiß@mail.example'],
  ['staff', 'email', '\ufeffKoeln@Lindenhof.example\u200e', 'koeln@lindenhof.example'],
])('%s: %s %j is read as %j', (form, field, typed, value) => {
  expect(parse(form, field, typed)).toBe(value);
});

test.each([
  ['register', 'customerNumber', ' ', 'REQUIRED'],
  ['register', 'customerNumber', '1'.repeat(41), 'TOO_LONG'],
  ['register', 'birthDate', '', 'REQUIRED'],
  ['register', 'birthDate', '1899-12-31', 'DATE_INVALID'],
  ['register', 'birthDate', '2023-02-29', 'DATE_INVALID'],
  ['register', 'birthDate', '2027-03-02', 'DATE_IN_FUTURE'],
  ['register', 'email', 'anna@mail', 'EMAIL_INVALID'],
  ['register', 'email', 'anna lindner@mail.example', 'EMAIL_INVALID'],
  ['register', 'phone', '12', 'PHONE_INVALID'],
  ['register', 'channel', undefined, 'REQUIRED'],
  ['activate', 'code', '4K7Q9M2', 'CODE_LENGTH'],
  ['activate', 'code', '4K7Q9M2AA', 'CODE_LENGTH'],
  ['activate', 'password', 'abcdefgh1', 'PASSWORD_TOO_SHORT'],
  ['activate', 'password', 'abcdefghij', 'PASSWORD_NEEDS_LETTER_AND_DIGIT'],
  ['activate', 'password', '1234567890', 'PASSWORD_NEEDS_LETTER_AND_DIGIT'],
  ['activate', 'password', `${'a1'.repeat(100)}a`, 'TOO_LONG'],
  ['signIn', 'password', '', 'REQUIRED'],
])('%s: %s %j is refused as %s', (form, field, typed, code) => {
  expect(parse(form, field, typed)).toEqual([{ code, path: [field] }]);
});

test('every code is read back, in any letter case and with any spacing', () => {
  const character = fc.record({
    symbol: fc.constantFrom(...codeRules.alphabet),
    lower: fc.boolean(),
    gap: fc.constantFrom('', ' ', '-', '\u00a0', '\u200b', '\n'),
  });
  const code = fc.array(character, { minLength: codeRules.length, maxLength: codeRules.length });
  fc.assert(
    fc.property(code, (characters) => {
      const typed = characters.map(
        ({ symbol, lower, gap }) => gap + (lower ? symbol.toLowerCase() : symbol),
      );
      expect(parse('activate', 'code', typed.join(''))).toBe(
        characters.map(({ symbol }) => symbol).join(''),
      );
    }),
    seeded,
  );
});

test('the alphabet of codes has no two characters that look alike', () => {
  for (const alike of ['0OQ', '0OD', '1IL', '8B', '5S', '2Z', 'UV']) {
    expect([...alike].filter((each) => codeRules.alphabet.includes(each)).length).toBeLessThan(2);
  }
});

test('an address that registration accepts is the same as a login', () => {
  const name = fc.string({ unit: fc.constantFrom(...'aZßẞıİöÖſ.+7ｋ'), minLength: 1 });
  fc.assert(
    fc.property(name, (local) => {
      const typed = `${local}@mail.example`;
      expect(parse('signIn', 'login', typed)).toBe(parse('register', 'email', typed));
    }),
    seeded,
  );
});
