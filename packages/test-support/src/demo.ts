import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from './program.ts';

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'insurance-test-'));
export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** For a runner's global set-up: seeds the demo once, so that each test only has to copy it. */
export async function prepareDemoTemplate() {
  const folder = await temporaryFolder();
  await (await startServer(['demo', '--data', folder])).stop();
  process.env.DEMO_TEMPLATE = folder;
  return () => removeFolder(folder);
}

export async function copyOfDemoData() {
  const template = process.env.DEMO_TEMPLATE;
  if (!template) throw new Error('The global set-up has to call prepareDemoTemplate()');
  const folder = await temporaryFolder();
  await cp(template, folder, { recursive: true });
  return folder;
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** A demo of its own for one test. `prepare` can work on its data folder before it starts. */
export async function startDemo(prepare?: (folder: string) => Promise<unknown>) {
  const folder = await copyOfDemoData();
  await prepare?.(folder);
  const server = await startServer(['demo', '--data', folder]);
  return {
    ...server,
    async stop() {
      await server.stop();
      await removeFolder(folder);
    },
  };
}
