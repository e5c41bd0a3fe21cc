import { addressLines } from './address.ts';
import { formatIban } from './iban-format.ts';
import type { ProfileField } from './profile-rules.ts';

type Shown = Partial<Record<Exclude<ProfileField, 'phone'> | 'readablePhone', string | null>>;

/** One part of a profile as it is read. The country is named only if it is not `home`. */
export function profileLines(values: Shown, home?: string) {
  const { street = null, postcode = null, city = null, country, iban } = values;
  return [
    ...addressLines({ street, postcode, city }),
    city && country !== home && country,
    values.readablePhone,
    values.email,
    values.holder,
    iban && formatIban(iban),
  ].filter((line): line is string => Boolean(line));
}
