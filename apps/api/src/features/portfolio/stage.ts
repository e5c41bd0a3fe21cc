import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import { Flaw, type PortfolioRecord, type PortfolioSource } from './records.ts';
import { maxProblems, type ImportProblem, type Progress } from './report.ts';

const batchSize = 1000;

// Numbers are only ever compared, and sorting them by bytes is several times faster.
const createStaging = sql`
  create temporary table staged (
    position integer, file integer, line integer, delivery integer, revision integer,
    agency_number text, agency_name text,
    customer_number text collate "C", title text, first_name text, last_name text, birth_date date,
    street text, postcode text, city text, country text,
    has_contact boolean, email text, phone text,
    contract_number text collate "C", product text, kind contract_kind, status contract_status,
    start_date date, end_date date, annual_premium_cents integer, premium_includes_tax boolean,
    payment_interval payment_interval, insured_object text
  ) on commit drop`;

function rowOf(record: PortfolioRecord, file: number, position: number) {
  const { line, delivery, revision, agency, customer, contact, contract } = record;
  return {
    position,
    file,
    line,
    delivery,
    revision,
    agency_number: agency.number,
    agency_name: agency.name,
    customer_number: customer.number,
    contract_number: contract?.number,
    has_contact: contact !== undefined,
    ...customer,
    ...contact,
    ...contract,
  };
}

/** The sources' records one after the other. Their flaws go to `problems`. */
export async function* recordsOf(
  sources: PortfolioSource[],
  problems: ImportProblem[],
  progress: Progress,
) {
  for (const [file, { name, read }] of sources.entries()) {
    let count = 0;
    for await (const entry of read()) {
      if (!(entry instanceof Flaw)) yield { file, record: entry };
      else if (problems.length < maxProblems) {
        problems.push({ file: name, line: entry.line, message: entry.message });
      }
      if (++count % batchSize === 0)
        progress(`${name}: ${count.toLocaleString('en')} records read`);
    }
  }
}

/** Fills the temporary table `staged`, holding two batches in memory at most. */
export async function stage({ db }: Transaction, records: ReturnType<typeof recordsOf>) {
  await createStaging.execute(db);
  let batch: object[] = [];
  let sending: Promise<unknown> | undefined;

  // The database takes in one batch while the next is read.
  async function send() {
    const rows = JSON.stringify(batch);
    batch = [];
    await sending;
    sending =
      sql`insert into staged select * from json_populate_recordset(null::staged, ${rows})`.execute(
        db,
      );
    // Its failure surfaces where it is awaited, and must not end the process before that.
    sending.catch(() => undefined);
  }

  let position = 0;
  for await (const { file, record } of records) {
    if (batch.push(rowOf(record, file, ++position)) === batchSize) await send();
  }
  await send();
  await sending;
  await sql`analyze staged`.execute(db);
}
