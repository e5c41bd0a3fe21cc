import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import { keepConfirmedChanges } from './confirmed-changes.ts';
import type { ImportedContact, ImportedContract, ImportedCustomer } from './records.ts';
import type { Changes } from './report.ts';

/** What an import writes, and so also what it compares. */
export const customerColumns = [
  'agency_id',
  'title',
  'first_name',
  'last_name',
  'birth_date',
  'street',
  'postcode',
  'city',
  'country',
  'email',
  'phone',
] satisfies (keyof (ImportedCustomer & ImportedContact) | 'agency_id')[];

export const contractColumns = [
  'product',
  'kind',
  'status',
  'start_date',
  'end_date',
  'annual_premium_cents',
  'premium_includes_tax',
  'payment_interval',
  'insured_object',
] satisfies (keyof ImportedContract)[];

export const list = (columns: string[], table?: string) =>
  sql.join(columns.map((column) => (table ? sql.id(table, column) : sql.id(column))));

const changeOf = (columns: string[]) => sql`
  case when stored.id is null then 'added'
    when (${list(columns, 'stored')}) is distinct from (${list(columns, 'given')}) then 'changed'
    else 'unchanged' end`;

/** A customer stands once for each contract, and not every copy is complete. */
const latestFilled = (column: string) => sql`
  array_agg(${sql.id(column)}
    order by file desc, delivery desc, ${sql.id(column)} is null, position desc)`;

const incomingAgencies = sql`
  create temporary table incoming_agencies on commit drop as
  select coalesce(stored.id, gen_random_uuid()) as id, given.number,
    coalesce(given.name, 'Agentur ' || given.number) as name,
    case when stored.id is null then 'added' else 'unchanged' end as change
  from (select agency_number as number, max(agency_name) as name from staged group by 1) given
  left join agencies stored using (number)`;

const incomingCustomers = sql`
  create temporary table incoming_customers on commit drop as
  with latest as (
    select max(position) as position, bool_or(has_contact) as has_contact,
      (${latestFilled('birth_date')})[1] as birth_date,
      (${latestFilled('email')} filter (where has_contact))[1] as email,
      (${latestFilled('phone')} filter (where has_contact))[1] as phone
    from staged group by customer_number
  )
  select coalesce(stored.id, gen_random_uuid()) as id, customer_number as number, file, line,
    latest.has_contact, given.*, ${changeOf(customerColumns)} as change
  from latest
  join staged using (position)
  join incoming_agencies agency on agency.number = agency_number
  left join customers stored on stored.number = customer_number collate "default"
  cross join lateral (
    select agency.id as agency_id, staged.title, staged.first_name, staged.last_name,
      latest.birth_date, staged.street, staged.postcode, staged.city, staged.country,
      case when latest.has_contact then latest.email else stored.email end as email,
      case when latest.has_contact then latest.phone else stored.phone end as phone
  ) given`;

const compareAgain = sql`
  update incoming_customers given set change = ${changeOf(customerColumns)}
  from customers stored
  where stored.id = given.id and given.id in (select customer_id from outdated_parts)`;

const incomingContracts = sql`
  create temporary table incoming_contracts on commit drop as
  select given.*, stored.id, stored.customer_id as former_customer_id,
    ${changeOf(['customer_id', ...contractColumns])} as change
  from (
    select distinct on (contract_number) contract_number as number, customer.id as customer_id,
      staged.file, staged.line, ${list(contractColumns)}
    from staged join incoming_customers customer on customer.number = customer_number
    where contract_number is not null
    order by contract_number, staged.file desc, delivery desc, revision desc, position desc
  ) given
  left join contracts stored on stored.number = given.number collate "default"`;

const tally = sql`
  'added', count(*) filter (where change = 'added'),
  'changed', count(*) filter (where change = 'changed'),
  'unchanged', count(*) filter (where change = 'unchanged')`;

/**
 * Reduces `staged` to one row for each agency, customer and contract, in the temporary tables
 * `incoming_…`, and marks each as added, changed or unchanged.
 */
export async function compare({ db }: Transaction): Promise<Changes> {
  const steps = {
    incoming_agencies: incomingAgencies,
    incoming_customers: incomingCustomers,
    incoming_contracts: incomingContracts,
  };
  for (const [table, create] of Object.entries(steps)) {
    await create.execute(db);
    await sql`analyze ${sql.id(table)}`.execute(db);
  }
  for (const statement of [...keepConfirmedChanges, compareAgain]) await statement.execute(db);
  const moved = sql`'moved', count(*) filter (where former_customer_id <> customer_id)`;
  return db
    .selectNoFrom([
      sql<Changes['agencies']>`(select json_build_object(${tally}) from incoming_agencies)`.as(
        'agencies',
      ),
      sql<Changes['customers']>`(select json_build_object(${tally}) from incoming_customers)`.as(
        'customers',
      ),
      sql<
        Changes['contracts']
      >`(select json_build_object(${tally}, ${moved}) from incoming_contracts)`.as('contracts'),
    ])
    .executeTakeFirstOrThrow();
}
