import {
  fieldsOfPart,
  type ProfilePart,
  type ProfileValues,
} from '@insurance/domain/profile-rules';
import type { Transaction } from '../../db/database.ts';

export const valuesOfPart = (part: ProfilePart, all: ProfileValues): ProfileValues =>
  Object.fromEntries(fieldsOfPart[part].map((field) => [field, all[field] ?? null]));

export const sameValues = (part: ProfilePart, one: ProfileValues, other: ProfileValues) =>
  fieldsOfPart[part].every((field) => one[field] === other[field]);

/** What is on file for one part. */
export async function currentValues({ db }: Transaction, customerId: string, part: ProfilePart) {
  const all = await db
    .selectFrom('customers')
    .leftJoin('bank_accounts', 'customer_id', 'id')
    .select(['street', 'postcode', 'city', 'country', 'phone', 'email', 'holder', 'iban'])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  return valuesOfPart(part, all);
}
