import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { copyOfDemoData, removeFolder, temporaryFolder } from '@insurance/test-support/demo';
import { gdvLines, inventedContracts, writeGdvFile } from '@insurance/test-support/gdv';
import { runProgram } from '@insurance/test-support/program';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, postgresUrl } from '../../test/databases.ts';

const folder = await temporaryFolder();
afterAll(() => removeFolder(folder));

test('a dry run loads nothing, and the import after it says what it added', async () => {
  const file = join(folder, 'good.txt');
  await writeGdvFile(file, inventedContracts(3), { agent: 'A1' });
  const database = postgresUrl ? await createTestDatabase() : undefined;
  const data = await (database ? temporaryFolder() : copyOfDemoData());
  onTestFinished(async () => void (await Promise.all([removeFolder(data), database?.drop()])));
  const run = (option) =>
    runProgram(['import', file, '--data', data, option], { DATABASE_URL: database?.url });

  const dry = await run('--dry-run');
  expect(dry.status).toBe(0);
  expect(dry.stdout).toContain('Contracts  3 to add, 0 to change, 0 unchanged');

  const real = await run('--json');
  expect(real.status).toBe(0);
  expect(JSON.parse(real.stdout)).toMatchObject({
    customers: 2,
    contracts: 3,
    problems: [],
    changes: { agencies: { added: 1 }, contracts: { added: 3 } },
  });
});

test('a file that is cut short gets one line, and no data folder is created', async () => {
  const file = join(folder, 'cut.txt');
  const lines = [...gdvLines(inventedContracts(3))].slice(0, -1);
  await writeFile(file, lines.join('\n'), 'latin1');
  const data = join(folder, 'data');

  const { status, stdout, stderr } = await runProgram(['import', file, '--json', '--data', data]);

  expect(status).toBe(1);
  const [{ line, message }] = JSON.parse(stdout).problems;
  expect([line, message]).toEqual([lines.length, expect.stringContaining('cut short')]);
  expect(stderr).toBe(`error: ${file}, line ${line}: ${message} Nothing was loaded.\n`);
  expect(existsSync(data)).toBe(false);
});
