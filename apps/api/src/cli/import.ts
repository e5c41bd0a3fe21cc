import { Command } from 'commander';
import { insurerFrom } from '../config.ts';
import { gdvFile, importPortfolio, maxProblems, refusalOf } from '../features/portfolio/index.ts';
import type {
  Changes,
  ImportProblem,
  ImportReport,
  Progress,
} from '../features/portfolio/index.ts';
import { kindOfFolder } from '../installation/data-folder.ts';
import { Mistake } from '../mistake.ts';
import type { Open } from './open-runtime.ts';
import { withDataOptions, type DataOptions } from './options.ts';

interface ImportOptions extends DataOptions {
  dryRun?: boolean;
  json?: boolean;
}

const progressEveryMs = 2000;

/** Says what is going on at a steady pace, also during one long statement. Short work is silent. */
function showProgress() {
  const started = performance.now();
  let shown = started;
  let activity = 'Starting';
  function show() {
    if (performance.now() - shown < progressEveryMs) return;
    shown = performance.now();
    console.error(`${activity} (${Math.round((shown - started) / 1000)} s)`);
  }
  const timer = setInterval(show, progressEveryMs / 4);
  const report: Progress = (latest) => {
    activity = latest;
    // The embedded database works on this thread and holds the timer up.
    show();
  };
  return { report, [Symbol.dispose]: () => clearInterval(timer) };
}

async function run(open: Open, paths: string[], options: ImportOptions) {
  const filesFor = ({ country }: { country: string }) =>
    paths.map((path) => gdvFile(path, country));
  // Opening a new folder sets up an installation, which a bad file should not leave behind.
  if (!kindOfFolder(options.data)) {
    using progress = showProgress();
    const refusal = await refusalOf(filesFor(insurerFrom({})), (activity) =>
      progress.report(`Checking ${activity}`),
    );
    if (refusal) return refusal;
  }
  await using runtime = await open(options);
  using progress = showProgress();
  const { database, insurer } = runtime.services;
  return await importPortfolio(database, filesFor(insurer), {
    dryRun: options.dryRun,
    progress: progress.report,
  });
}

const figure = (count: number) => count.toLocaleString('en');

function summary(changes: Changes, dryRun = false) {
  const labels = { agencies: 'Agencies', customers: 'Customers', contracts: 'Contracts' } as const;
  const [add, change, move] = dryRun
    ? ['to add', 'to change', 'to move']
    : ['added', 'changed', 'moved'];
  const lines = (['agencies', 'customers', 'contracts'] as const).map((table) => {
    const { added, changed, unchanged } = changes[table];
    return `${labels[table].padEnd(10)} ${figure(added)} ${add}, ${figure(changed)} ${change}, ${figure(unchanged)} unchanged`;
  });
  const { moved } = changes.contracts;
  if (moved > 0) lines.push(`Contracts ${move} to another customer: ${figure(moved)}`);
  if (dryRun) lines.push('This was a dry run: nothing was loaded.');
  return lines.join('\n');
}

const located = ({ file, line, message }: ImportProblem) =>
  `${file ?? ''}${line === null ? '' : `, line ${line}`}: ${message}`;

function refuse(problems: ImportProblem[]): never {
  const lines = problems.map(located);
  if (lines.length === 1) throw new Mistake(`${lines.join()} Nothing was loaded.`);
  console.error(lines.join('\n'));
  const count = `${lines.length}${lines.length === maxProblems ? ' or more' : ''}`;
  throw new Mistake(`Found ${count} problems. Nothing was loaded.`);
}

export const importCommand = (open: Open) =>
  withDataOptions(new Command('import'))
    .description('load customers, contracts and agencies from GDV files: all of them, or nothing')
    .argument('<file...>', 'where files disagree, the later one counts')
    .option('--dry-run', 'check the files and say what would change')
    .option('--json', 'print the result as one JSON object')
    .action(async (paths: string[], options: ImportOptions) => {
      const printJson = (report: ImportReport) =>
        console.log(JSON.stringify({ ...report, dryRun: options.dryRun ?? false }));

      const report = await run(open, paths, options).catch((error: unknown) => {
        const problems = [{ file: null, line: null, message: (error as Error).message }];
        if (options.json) printJson({ customers: 0, contracts: 0, problems, changes: null });
        throw error;
      });
      if (options.json) printJson(report);
      if (!report.changes) refuse(report.problems);
      if (!options.json) console.log(summary(report.changes, options.dryRun));
    });
