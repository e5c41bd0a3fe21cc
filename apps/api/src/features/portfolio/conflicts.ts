import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import { contractColumns, list } from './compare.ts';
import { maxProblems } from './report.ts';

/** One difference is a marriage or a correction. Two would show a stranger someone's contracts. */
const isAnotherPerson = sql`
  (upper(one.last_name) <> upper(other.last_name))::int
  + coalesce(upper(one.first_name) <> upper(other.first_name), false)::int
  + coalesce(one.birth_date <> other.birth_date, false)::int >= 2`;

const terms = ['customer_number', ...contractColumns];

// Each row is held against its neighbour only: all pairs of a much repeated number would be too many.
const contradictoryContracts = sql`
  select file, line,
    format('Contract %s is also on line %s, with other details.', contract_number, other_line)
  from (
    select file, line, contract_number, lag(line) over same as other_line,
      kind <> lag(kind) over same or (revision = lag(revision) over same
        and row(${list(terms)}) is distinct from lag(row(${list(terms)})) over same) as differs
    from staged
    where contract_number in (select contract_number from staged group by 1 having count(*) > 1)
    window same as (partition by contract_number, file, delivery order by revision, position)
  ) repeated
  where differs`;

const sharedCustomerNumbers = sql`
  select one.file, one.line,
    format('Customer number %s belongs to another person on line %s%s.', other.number, other.line,
      case when one.file <> other.file then ' of a later file' end)
  from staged one join incoming_customers other on other.number = one.customer_number
  where ${isAnotherPerson}`;

const takenCustomerNumbers = sql`
  select one.file, one.line, format(case when other.invented
    then 'Customer number %s belongs to an invented customer of the demo.'
    else 'Customer number %s is stored for another person: two of surname, first name and birth date differ.'
    end, one.number)
  from incoming_customers one join customers other using (id)
  where other.invented or (one.change = 'changed' and ${isAnotherPerson})`;

const takenContractNumbers = sql`
  select file, line,
    format('Contract %s belongs to an invented customer of the demo.', contract.number)
  from incoming_contracts contract join customers on customers.id = former_customer_id
  where invented`;

/** What is wrong only beside another record or the stored data. Runs after `compare`. */
export async function findConflicts({ db }: Transaction) {
  const checks = [
    contradictoryContracts,
    sharedCustomerNumbers,
    takenCustomerNumbers,
    takenContractNumbers,
  ];
  const { rows } = await sql<{ file: number; line: number; message: string }>`
    select * from (${sql.join(checks, sql` union all `)}) conflict (file, line, message)
    order by file, line, message limit ${sql.lit(maxProblems)}`.execute(db);
  return rows;
}
