// Runs the API tests on a throw-away PostgreSQL server. Arguments go to Vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '@insurance/test-support/postgres';

await using postgres = await startPostgres({ max_connections: '300' });
const vitest = spawn('vitest', ['run', '--project', 'api', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
// An interrupted run ends through Vitest, so that the server is still cleared away.
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => vitest.kill(signal));
await once(vitest, 'exit');
process.exitCode = vitest.exitCode ?? 1;
