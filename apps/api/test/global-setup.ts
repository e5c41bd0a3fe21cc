import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import {
  copyOfDemoData,
  prepareDemoTemplate,
  removeFolder,
  temporaryFolder,
} from '@insurance/test-support/demo';
import { startServer } from '@insurance/test-support/program';
import { openEmbedded } from '../src/db/pools.ts';
import { createTestDatabase, postgresUrl } from './databases.ts';

/** Seeds the demo once. Each test file then starts from a copy. */
export default async function setUp(project) {
  // Every worker and every start of the program would otherwise compile the same source again.
  process.env.NODE_COMPILE_CACHE ??= resolve('node_modules/.cache/node-compile');
  const removeTemplate = await prepareDemoTemplate();
  const folder = await (postgresUrl ? temporaryFolder() : copyOfDemoData());
  const database = postgresUrl && (await createTestDatabase());

  if (database) {
    await (await startServer(['demo', '--data', folder], { DATABASE_URL: database.url })).stop();
  } else {
    const embedded = await openEmbedded({ dataDir: join(folder, 'database') });
    await writeFile(join(folder, 'dump.tar'), (await embedded.dump()).stream());
    await embedded.close();
  }
  project.provide('seeded', { folder, database: database?.name });

  return async () => {
    await Promise.all([removeTemplate(), removeFolder(folder), database?.drop()]);
  };
}
