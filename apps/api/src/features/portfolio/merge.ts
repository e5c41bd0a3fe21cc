import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import { contractColumns, customerColumns, list } from './compare.ts';
import { releaseConfirmedChanges } from './confirmed-changes.ts';
import type { Progress } from './report.ts';

const add = (table: string, columns: string[]) => sql`
  insert into ${sql.id(table)} (${list(columns)})
  select ${list(columns)} from ${sql.id(`incoming_${table}`)} where change = 'added'`;

const change = (table: string, columns: string[], sameRow: ReturnType<typeof sql>) => sql`
  update ${sql.id(table)} stored set (${list(columns)}) = (${list(columns, 'given')})
  from ${sql.id(`incoming_${table}`)} given where given.change = 'changed' and ${sameRow}`;

// Letters and invoices stay with the person to whom they were sent.
const detachDocuments = sql`
  update documents set contract_id = null from incoming_contracts moved
  where moved.former_customer_id <> moved.customer_id
    and (documents.customer_id, documents.contract_id) = (moved.former_customer_id, moved.id)`;

// So do requests for help, whereas the former holder's service cards end.
const ofMovedContract = sql`incoming_contracts moved
  where moved.former_customer_id <> moved.customer_id
    and (held.customer_id, held.contract_id) = (moved.former_customer_id, moved.id)`;
const detachHelp = [
  sql`update assistance_cases held set contract_id = null from ${ofMovedContract}`,
  sql`update legal_requests held set contract_id = null from ${ofMovedContract}`,
  sql`delete from service_cards held using ${ofMovedContract}`,
];

// Claims stay with the person who reported them.
const detachClaims = sql`update claims held set contract_id = null from ${ofMovedContract}`;

// Premiums and orders stay with the person who paid.
const detachPurchases = [
  sql`update account_entries held set contract_id = null from ${ofMovedContract}`,
  sql`update purchases held set contract_id = null from ${ofMovedContract}`,
];

const steps = {
  agencies: [add('agencies', ['id', 'number', 'name'])],
  customers: [
    add('customers', ['id', 'number', ...customerColumns]),
    change('customers', customerColumns, sql`stored.id = given.id`),
    releaseConfirmedChanges,
  ],
  contracts: [
    add('contracts', ['customer_id', 'number', ...contractColumns]),
    detachDocuments,
    ...detachHelp,
    detachClaims,
    ...detachPurchases,
    change(
      'contracts',
      ['customer_id', ...contractColumns],
      sql`(stored.customer_id, stored.id) = (given.former_customer_id, given.id)`,
    ),
  ],
};

/** Writes the rows that `compare` marked, and touches no other. */
export async function merge({ db }: Transaction, progress: Progress) {
  for (const [table, statements] of Object.entries(steps)) {
    progress(`Writing ${table}`);
    for (const statement of statements) await statement.execute(db);
  }
  await db
    .updateTable('installation')
    .set({ holds_imported_rows: true })
    .where('holds_imported_rows', '=', false)
    .execute();
}
