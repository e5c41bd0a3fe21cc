// Writes both GraphQL schemas as the API builds them. With --check, fails if a committed one differs.
import { readFileSync, writeFileSync } from 'node:fs';
import { printSchema } from 'graphql';
import { customerApi } from '../apps/api/src/graphql/customer-api.ts';
import { staffApi } from '../apps/api/src/graphql/staff-api.ts';

for (const [name, { schema }] of Object.entries({ customer: customerApi, staff: staffApi })) {
  const path = `apps/api/generated/${name}.graphql`;
  const printed = `${printSchema(schema)}\n`;
  if (!process.argv.includes('--check')) {
    writeFileSync(path, printed);
  } else if (readFileSync(path, 'utf8') !== printed) {
    console.error(`${path} is out of date. Run: npm run generate`);
    process.exitCode = 1;
  }
}
