import { emailAddress } from '@insurance/domain/fields';
import { bestPhoneNumber } from '@insurance/domain/phone';
import { LRUCache } from 'lru-cache';
import { Flaw, type ImportedContact, type ImportedCustomer } from '../records.ts';
import type { Line } from '../text-file.ts';
import { isoCountry } from './countries.ts';
import { day, identifier, invalid, joined, raw, words, type Span } from './fields.ts';

/** The parts of a 0100 record. */
export interface PersonLines {
  1: Line;
  2?: Line;
  3?: Line;
}

const first = {
  salutation: [43, 43],
  name1: [44, 73],
  name2: [74, 103],
  name3: [104, 133],
  title: [134, 153],
  country: [154, 156],
  postcode: [157, 162],
  city: [163, 187],
  street: [188, 217],
  poBox: [218, 225],
  birthDate: [226, 233],
  addressMark: [237, 238],
} as const;

const customerNumber: Span = [43, 59];

/** Each is a type of two digits followed by the number or address. */
const contactFields = [
  [2, 157, 178],
  [2, 179, 200],
  [2, 201, 222],
  [2, 223, 244],
  [3, 43, 104],
  [3, 105, 166],
  [3, 167, 228],
] as const;

const companySalutation = '3';

export const addressMarkOf = (line: Line) => raw(line, first.addressMark);
export const customerNumberOf = (person: PersonLines) => identifier(person[2], customerNumber);

export function customerOf(line: Line, number: string, homeCountry: string): ImportedCustomer {
  const names = [first.name1, first.name2, first.name3].map((span) => words(line, span));
  // A company's name runs on through all three fields.
  const hasFirstName = raw(line, first.salutation) !== companySalutation && (names[0] ?? names[1]);
  const firstName = hasFirstName ? names.pop() : null;
  const lastName = joined(names);
  if (!lastName) throw new Flaw(line.number, 'The policyholder has no name.');

  const sign = identifier(line, first.country);
  const country = sign ? isoCountry(sign) : homeCountry;
  if (!country) throw invalid(line, first.country, 'Länderkennzeichen', 'a known country code');

  const postcode = words(line, first.postcode);
  const lostItsZero = country === 'DE' && /^\d{4}$/.test(postcode ?? '');
  const poBox = identifier(line, first.poBox);
  return {
    number,
    title: words(line, first.title),
    first_name: firstName ?? null,
    last_name: lastName,
    birth_date: day(line, first.birthDate, 'Geburtsdatum', 'none'),
    street: words(line, first.street) ?? (poBox && `Postfach ${poBox}`),
    postcode: lostItsZero ? joined(['0', postcode], '') : postcode,
    city: words(line, first.city),
    country,
  };
}

// Checking phone numbers is the dearest step of reading, and each contract repeats its holder's.
const recentPhones = new LRUCache<string, { phone: string | null }, [string[], string]>({
  max: 10_000,
  memoMethod: (_key, _stale, { context }) => ({ phone: bestPhoneNumber(...context) }),
});

/** What is no valid phone number or e-mail address is passed over: codes are sent to these. */
export function contactOf(person: PersonLines, country: string): ImportedContact | undefined {
  if (!person[2] && !person[3]) return undefined;
  const phones: string[] = [];
  let email: string | null = null;
  for (const [part, from, to] of contactFields) {
    const line = person[part];
    if (!line) continue;
    const type = raw(line, [from, from + 1]);
    const value = raw(line, [from + 2, to]);
    if (/^[1-3]\d$/.test(type)) phones.push(value);
    if (type === '50') email ??= emailAddress.safeParse(value.toWellFormed()).data ?? null;
  }
  const key = [country, ...phones].join('\n');
  return { email, ...recentPhones.memo(key, { context: [phones, country] }) };
}
