// Old phones linger, so the customer schema may only grow. The baseline is the schema of the last
// release: when you release the app, copy customer.graphql over it.
import { readFileSync } from 'node:fs';
import { buildSchema, findBreakingChanges } from 'graphql';

const schema = (name: string) =>
  buildSchema(readFileSync(`apps/api/generated/${name}.graphql`, 'utf8'));

for (const { description } of findBreakingChanges(
  schema('customer-baseline'),
  schema('customer'),
)) {
  console.error(`This would break apps that are already installed: ${description}`);
  process.exitCode = 1;
}
