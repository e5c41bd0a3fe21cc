import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { graphqlClient, withToken } from '@insurance/test-support/clients';
import { copyOfDemoData } from '@insurance/test-support/demo';
import { runProgram } from '@insurance/test-support/program';
import { enrol } from '@insurance/test-support/staff';
import { expect, onTestFinished, test } from 'vitest';
import { activate, atOnce, newcomer, register, sendMessage } from './operations.ts';
import { expectMistake, folderForTest, serverForTest } from './spawning.ts';

// One story, because each start of the embedded database takes seconds.
test('a second process is refused, kill -9 loses nothing, and add-administrator gives a sign-in', async () => {
  const data = ['--data', await folderForTest(copyOfDemoData)];
  const first = await serverForTest(['demo', ...data]);
  expectMistake(await runProgram(['demo', '--port', '0', ...data]), /Another process is using/);

  const anonymous = graphqlClient(`${first.url}/graphql`);
  await register(anonymous, { ...newcomer, channel: 'SMS' });
  const form = {
    customerNumber: '10000003',
    code: await first.nextCode(),
    password: 'passwort-123',
  };
  const { accessToken } = (await activate(anonymous, form)).tokens;
  const sent = await atOnce(20, () => sendMessage(withToken(first.url, accessToken)));
  await first.stop('SIGKILL');

  const person = ['--email', 'Neu@Lindenhof.example', '--name', 'Kim Neu'];
  const added = await runProgram(['add-administrator', ...person, ...data]);
  expect(added.status).toBe(0);

  const second = await serverForTest(['demo', ...data]);
  const { me } = await withToken(second.url, accessToken)('{ me { threads { nodes { id } } } }');
  expect(me.threads.nodes.map(({ id }) => id).sort()).toEqual(
    sent.map(({ message }) => message.threadId).sort(),
  );
  const password = added.stdout.trim().split(' ').at(-1);
  const office = await enrol(second.url, { email: 'neu@lindenhof.example', password });
  expect(await office('{ viewer { name role } }')).toEqual({
    viewer: { name: 'Kim Neu', role: 'ADMINISTRATOR' },
  });
  expect(await second.stop()).toBe(0);
});

test('--help names the commands', async () => {
  const { status, stdout } = await runProgram(['--help']);
  expect(status).toBe(0);
  expect(stdout).toMatch(/demo[^]*serve[^]*add-administrator/);
});

test('a port in use is named', async () => {
  const taken = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => taken.close());
  await once(taken, 'listening');
  const { port } = taken.address();
  const args = ['demo', '--port', `${port}`, '--data', await folderForTest(copyOfDemoData)];
  expectMistake(await runProgram(args), new RegExp(`${port}: it is in use`));
});

// Refused by the folder alone, so the server in it is never contacted.
const database = { DATABASE_URL: 'postgres://127.0.0.1:1/unused' };

test.each([
  ['serve', 'without a database', {}, {}, /Set DATABASE_URL/],
  ['serve', 'on demo data', { kind: 'demo' }, database, /holds demo data/],
  ['demo', 'on live data', { kind: 'live' }, {}, /holds data that the demo did not create/],
  [
    'demo',
    'with invalid settings',
    { 'insurer.json': '{ "timeZone": "Berlin" }' },
    {},
    /insurer\.json: timeZone must be a zone/,
  ],
])(
  '%s %s stops with one line and writes nothing',
  async (command, _case, files, variables, cause) => {
    const folder = await folderForTest();
    for (const [name, content] of Object.entries(files))
      await writeFile(join(folder, name), content);
    expectMistake(await runProgram([command, '--port', '0', '--data', folder], variables), cause);
    expect(await readdir(folder)).toEqual(Object.keys(files));
  },
);
