// Fails if a front end's committed graphql-env.d.ts is not what its schema now gives.
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempDisposableSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

using scratch = mkdtempDisposableSync(join(tmpdir(), 'insurance-types-'));

for (const app of ['mobile', 'office']) {
  const fresh = join(scratch.path, `${app}.d.ts`);
  execFileSync('gql.tada', ['generate', 'output', '--output', fresh], { cwd: `apps/${app}` });
  const [committed] = globSync(`apps/${app}/{,src/**/}graphql-env.d.ts`);
  if (!committed || readFileSync(committed, 'utf8') !== readFileSync(fresh, 'utf8')) {
    console.error(`graphql-env.d.ts of apps/${app} is out of date. Run: npm run generate`);
    process.exitCode = 1;
  }
}
