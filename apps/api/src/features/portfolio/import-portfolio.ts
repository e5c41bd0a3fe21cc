import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { compare } from './compare.ts';
import { findConflicts } from './conflicts.ts';
import { merge } from './merge.ts';
import type { PortfolioSource } from './records.ts';
import { maxProblems } from './report.ts';
import type { ImportProblem, ImportReport, Progress, Tally } from './report.ts';
import { recordsOf, stage } from './stage.ts';

interface Options {
  dryRun?: boolean;
  progress?: Progress;
}

const total = ({ added, changed, unchanged }: Tally) => added + changed + unchanged;

/** Loads all the sources in one transaction, or nothing if any of them has a problem. */
export function importPortfolio(
  database: Database,
  sources: PortfolioSource[],
  { dryRun = false, progress = () => undefined }: Options = {},
): Promise<ImportReport> {
  return database.transaction({ role: 'import' }, async (tx) => {
    const problems: ImportProblem[] = [];
    await stage(tx, recordsOf(sources, problems, progress));

    progress('Comparing with the stored portfolio');
    // A second import waits here, and then compares with what the first one wrote.
    await sql`select pg_advisory_xact_lock(hashtext('portfolio import'))`.execute(tx.db);
    const changes = await compare(tx);
    for (const conflict of await findConflicts(tx)) {
      problems.push({ ...conflict, file: sources[conflict.file]?.name ?? null });
    }

    const contracts = total(changes.contracts);
    const customers = total(changes.customers);
    if (problems.length > 0) {
      return { customers, contracts, problems: problems.slice(0, maxProblems), changes: null };
    }
    if (!dryRun && customers > 0) await merge(tx, progress);
    return { customers, contracts, problems, changes };
  });
}

/** The report on sources that cannot be read in full, or nothing. It needs no database. */
export async function refusalOf(
  sources: PortfolioSource[],
  progress: Progress,
): Promise<ImportReport | undefined> {
  const found: ImportProblem[] = [];
  const firstReading = recordsOf(sources, found, progress);
  while (found.length === 0 && !(await firstReading.next()).done);
  await firstReading.return();
  if (found.length === 0) return undefined;

  // Counting here means keeping the numbers in memory, which sound files are spared.
  const problems: ImportProblem[] = [];
  const customers = new Set<string>();
  const contracts = new Set<string>();
  for await (const { record } of recordsOf(sources, problems, progress)) {
    // Cloned, because a slice of a string keeps the whole of it alive.
    customers.add(structuredClone(record.customer.number));
    if (record.contract) contracts.add(structuredClone(record.contract.number));
  }
  return { customers: customers.size, contracts: contracts.size, problems, changes: null };
}
