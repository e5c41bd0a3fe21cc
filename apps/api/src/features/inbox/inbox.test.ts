import { randomUUID } from 'node:crypto';
import { replyAsClerk } from '@insurance/test-support/clients';
import { expect, test } from 'vitest';
import { useApi } from '../../../test/harness.ts';

const api = useApi();

async function send(customer, input) {
  const { sendMessage } = await customer(
    `mutation ($input: SendMessageInput!) {
      sendMessage(input: $input) { message { id threadId body } problems { code path } }
    }`,
    { input: { id: randomUUID(), ...input } },
  );
  return sendMessage;
}

test('check 11, agency reply: a push arrives and the thread shows unread 1', async () => {
  const customer = await api.customer('10000002');
  await customer(
    'mutation { registerPushToken(input: { token: "phone", platform: IOS }) { problems { code } } }',
  );
  const { message } = await send(customer, { subject: 'Umzug', body: 'Ich ziehe im Mai um.' });

  await replyAsClerk(await api.clerk('hamburg@lindenhof.example'), 'Umzug', 'Wohin denn?');
  await api.jobsDone();

  const { me } = await customer(
    '{ me { unreadMessages pushes { type threadId } threads { nodes { id unread } } } }',
  );
  expect(me).toEqual({
    unreadMessages: 1,
    pushes: [{ type: 'message', threadId: message.threadId }],
    threads: { nodes: [{ id: message.threadId, unread: 1 }] },
  });
});
