import { getCountrySpecifications, isValidIBAN } from 'ibantools';
import { refuseWith, requiredString } from './fields.ts';
import { compact } from './text.ts';

/** Invoices print it with its label, and some with hyphens or dots between the groups. */
export const compactIban = (typed: string) =>
  compact(typed)
    .replace(/^IBAN:?/, '')
    .replace(/[-.\u2010-\u2015]/g, '');

const countries = getCountrySpecifications();
const lengthFor = (compacted: string) => countries[compacted.slice(0, 2)]?.chars ?? null;

/** Gives the compact upper-case form. */
export const iban = requiredString(compactIban, 100)
  .refine((value) => lengthFor(value) !== null, refuseWith('IBAN_COUNTRY'))
  .refine((value) => lengthFor(value) === value.length, refuseWith('IBAN_LENGTH'))
  .refine((value) => isValidIBAN(value), refuseWith('IBAN_INVALID'));

/** Whether typing is over, so that a mistake can be pointed out before the field is left. */
export function isFullLengthIban(typed: string) {
  const value = compactIban(typed);
  return value.length >= (lengthFor(value) ?? Infinity);
}
