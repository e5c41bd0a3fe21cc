import { randomBytes, randomUUID } from 'node:crypto';
import type { Day } from '@insurance/domain/calendar';
import type { Transaction } from '../../db/database.ts';
import type { PostalAddress } from '../../ports.ts';

/** A line that shows no house number at either end stays whole. */
export function splitStreet(line: string | null) {
  const number = String.raw`\d+ ?[a-z]?(?: ?[-/] ?\d+ ?[a-z]?)*`;
  const parts =
    new RegExp(String.raw`^(?<street>.*[^\d\s,/-]),? *(?<house>${number})$`, 'i').exec(
      line ?? '',
    ) ?? new RegExp(String.raw`^(?<house>${number}),? +(?<street>\D.*)$`, 'i').exec(line ?? '');
  return { street: parts?.groups?.street ?? line, house_number: parts?.groups?.house ?? null };
}

interface NewMandate {
  customerId: string;
  payer: PostalAddress;
  iban: string;
  creditorId: string;
  acceptedText: string;
  today: Day;
}

/** The row is drawn up before it is stored, because the policy prints its reference. */
export function draftMandate({ customerId, payer, iban, creditorId, ...rest }: NewMandate) {
  return {
    customer_id: customerId,
    id: randomUUID(),
    reference: `M-${rest.today.replaceAll('-', '')}-${randomBytes(6).toString('hex').toUpperCase()}`,
    creditor_id: creditorId,
    payer_name: payer.name,
    iban,
    ...splitStreet(payer.street),
    postcode: payer.postcode,
    city: payer.city,
    country: payer.country,
    accepted_text: rest.acceptedText,
    signed_on: rest.today,
  };
}

export async function addMandate(
  { db, now }: Transaction,
  mandate: ReturnType<typeof draftMandate>,
) {
  await db
    .insertInto('mandates')
    .values({ ...mandate, created_at: now })
    .execute();
}

/** Enough to recognise an account by, on a screen or in a letter that others may see. */
export const maskedIban = (iban: string) => `${iban.slice(0, 2)}•• •••• ${iban.slice(-4)}`;
