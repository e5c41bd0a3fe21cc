import { signInCustomer } from '@insurance/test-support/clients';
import { runProgram } from '@insurance/test-support/program';
import { expect, onTestFinished, test } from 'vitest';
import { buy } from '../../test/cover-operations.ts';
import { createTestDatabase } from '../../test/databases.ts';
import { expectMistake, folderForTest, serverForTest } from '../../test/spawning.ts';

// It takes several processes at once, and so a real server.
test.skipIf(!process.env.TEST_DATABASE_URL)(
  'two exports at once print one file, which its id prints again',
  async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const variables = { DATABASE_URL: database.url };
    const data = ['--data', await folderForTest()];
    const server = await serverForTest(['demo', ...data], variables);
    await buy(await signInCustomer(server.url));
    const run = (...options) => runProgram(['export', 'debits', ...data, ...options], variables);

    const runs = await Promise.all([run(), run()]);
    const [empty, full] = runs.sort((a, b) => a.stdout.length - b.stdout.length);
    expect(empty).toMatchObject({
      status: 0,
      stdout: '',
      stderr: expect.stringContaining('No debit'),
    });
    expect(full.status).toBe(0);
    expect(full.stdout).toMatch(/^<\?xml .*<NbOfTxs>1<.*<\/Document>\n$/s);

    const [, id] = /<MsgId>(\w+)</.exec(full.stdout);
    expect(full.stderr.replaceAll('-', '')).toContain(id);
    expect((await run('--id', id)).stdout).toBe(full.stdout);
    expectMistake(await run('--id', 'nothing'), 'no bank file');
  },
);
