import { removeFolder, temporaryFolder } from '@insurance/test-support/demo';
import { startServer } from '@insurance/test-support/program';
import { expect, onTestFinished } from 'vitest';

/** A folder that goes away with the test. */
export async function folderForTest(make = temporaryFolder) {
  const folder = await make();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

/** The real program, which ends with the test. */
export async function serverForTest(args, variables = {}) {
  const server = await startServer(args, variables);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** A mistake is one line on standard error, and a failing exit. */
export function expectMistake({ status, stderr }, cause) {
  expect(stderr).toMatch(cause);
  expect(stderr).toMatch(/^error: .*\n$/);
  expect(status).toBe(1);
}
