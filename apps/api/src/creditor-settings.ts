import { iban } from '@insurance/domain/iban';
import { compact } from '@insurance/domain/text';
import { z } from 'zod';

/** The check digits are an IBAN's, and leave out the business code behind them. */
function isCreditorId(id: string) {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{4,31}$/.test(id)) return false;
  const digits = (id.slice(7) + id.slice(0, 4)).replace(/[A-Z]/g, (letter) =>
    String(parseInt(letter, 36)),
  );
  return BigInt(digits) % 97n === 1n;
}

export const creditorSettings = z.strictObject({
  id: z.string().overwrite(compact).refine(isCreditorId, 'must be a SEPA creditor identifier'),
  name: z.string().trim().min(1).max(70),
  iban,
  bic: z
    .string()
    .overwrite(compact)
    .regex(/^[A-Z]{6}[A-Z\d]{2}([A-Z\d]{3})?$/, 'must have 8 or 11 characters')
    .optional(),
  /** Between a policy and its debit. Banks take a file at most two weeks ahead. */
  noticeDays: z.int().min(1).max(9).default(5),
});

export type Creditor = z.output<typeof creditorSettings>;
