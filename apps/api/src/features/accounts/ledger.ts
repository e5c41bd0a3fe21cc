import type { EntryKind } from '@insurance/domain/account-entries';
import type { Day } from '@insurance/domain/calendar';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import type { Job } from '../../db/jobs.ts';
import { today, type Services } from '../../services.ts';

interface Entry {
  customerId: string;
  id?: string;
  contractId: string | null;
  amountCents: number;
  text: string;
}

/** An amount above zero is in the customer's favour. */
export async function bookEntry({ db, now }: Transaction, kind: EntryKind, entry: Entry) {
  await db
    .insertInto('account_entries')
    .values({
      customer_id: entry.customerId,
      id: entry.id,
      contract_id: entry.contractId,
      kind,
      amount_cents: entry.amountCents,
      text: entry.text,
      booked_at: now,
    })
    .execute();
}

/** Charges a premium and announces the debit that collects it. */
export async function chargePremium(
  tx: Transaction,
  charge: Entry & { id: string; mandateId: string; collectOn: Day },
) {
  await bookEntry(tx, 'CHARGE', { ...charge, amountCents: -charge.amountCents });
  await tx.db
    .insertInto('debits')
    .values({
      customer_id: charge.customerId,
      id: charge.id,
      mandate_id: charge.mandateId,
      amount_cents: charge.amountCents,
      remittance: charge.text,
      collect_on: charge.collectOn,
      state: 'ANNOUNCED',
    })
    .execute();
}

/** Credits a charge in full. Its debit is cancelled unless it has gone to the bank. */
export async function refundCharge(tx: Transaction, customerId: string, chargeId: string) {
  const { numUpdatedRows } = await tx.db
    .updateTable('debits')
    .set({ state: 'CANCELLED' })
    .where('customer_id', '=', customerId)
    .where('id', '=', chargeId)
    .where('state', '=', 'ANNOUNCED')
    .executeTakeFirstOrThrow();
  const charge = await tx.db
    .selectFrom('account_entries')
    .select(['contract_id as contractId', 'amount_cents as amountCents', 'text'])
    .where('customer_id', '=', customerId)
    .where('id', '=', chargeId)
    .executeTakeFirstOrThrow();
  await bookEntry(tx, 'REFUND', { ...charge, customerId, amountCents: -charge.amountCents });
  return { debitCancelled: numUpdatedRows > 0n };
}

/** Books the payment of each debit that is in a bank file and due, dated on its collection day. */
export const bookDebits: Job<Services, object> = {
  name: 'book-debits',
  retries: 3,
  schedule: '1 * * * *',
  async run(services) {
    await services.database.transaction({ role: 'jobs' }, ({ db }) =>
      sql`
        with due as (
          update debits set state = 'BOOKED'
          where state = 'FILED' and collect_on <= ${today(services)}
          returning customer_id, id, amount_cents, collect_on
        )
        insert into account_entries (customer_id, contract_id, kind, amount_cents, text, booked_at)
        select customer_id, charge.contract_id, 'PAYMENT', due.amount_cents, charge.text,
          collect_on::timestamp at time zone ${services.insurer.timeZone}
        from due join account_entries charge using (customer_id, id)`.execute(db),
    );
  },
};
