import { beforeEach, expect, test, vi } from 'vitest';
import { useApi } from '../../../test/harness.ts';
import {
  atOnce,
  codesOf,
  registerPushToken,
  reply,
  signOut,
  startConversation,
} from '../../../test/operations.ts';

const api = useApi();
let send;

beforeEach(async () => {
  await api.sql('delete from sign_ins');
  send = vi.spyOn(api.services.pushSender, 'send');
  return () => send.mockRestore();
});

async function phoneOf(login, token) {
  const phone = await api.customer(login);
  expect(await registerPushToken(phone, token)).toEqual({ problems: [] });
  return phone;
}

/** The tokens that a reply to this customer is pushed to. */
async function tokensReached(login = '10000001') {
  const [customer, clerk] = await Promise.all([api.customer(login), api.clerk()]);
  send.mockClear();
  const { item } = await startConversation({ customer, clerk });
  expect((await reply(clerk, item)).problems).toEqual([]);
  await api.jobsDone();
  return send.mock.calls.map(([device]) => device.token).sort();
}

const pushesOn = async (phone) => (await phone('{ me { pushes { id } } }')).me.pushes;

test('each device gets a push that holds only ids, until it acknowledges it', async () => {
  const [phone, tablet] = [await phoneOf('10000001', 'phone'), await phoneOf('10000001', 'tablet')];
  expect(await tokensReached()).toEqual(['phone', 'tablet']);
  expect(send.mock.calls[0][1]).toEqual({ type: 'message', threadId: expect.any(String) });

  const ids = [...(await pushesOn(phone)), ...(await pushesOn(tablet))].map(({ id }) => id);
  await phone('mutation ($ids: [ID!]!) { acknowledgePushes(ids: $ids) { problems { code } } }', {
    ids,
  });
  expect([await pushesOn(phone), await pushesOn(tablet)]).toEqual([[], [{ id: ids[1] }]]);
});

test('a device that signed out gets none', async () => {
  const { refreshToken } = await phoneOf('10000001', 'phone');
  const tablet = await phoneOf('10000001', 'tablet');
  await signOut(api.anonymous, { refreshToken });
  expect(await tokensReached()).toEqual(['tablet']);
  await tablet('mutation { signOutEverywhere { problems { code } } }');
  expect(await tokensReached()).toEqual([]);
});

test('a device whose sign-in ran out gets none', async () => {
  await phoneOf('10000001', 'phone');
  const { item } = await startConversation({
    customer: await api.customer(),
    clerk: await api.clerk(),
  });
  api.advance(90 * 86_400 + 1);
  expect((await reply(await api.clerk(), item)).problems).toEqual([]);
  await api.jobsDone();
  expect(send).not.toHaveBeenCalled();
});

test("a second customer on the same phone gets none of the first one's", async () => {
  await phoneOf('10000001', 'phone');
  await tokensReached('10000001');
  const second = await phoneOf('10000004', 'phone');
  expect(await tokensReached('10000001')).toEqual([]);
  expect(await pushesOn(second)).toEqual([]);
  expect(await tokensReached('10000004')).toEqual(['phone']);
});

test('a new token replaces the old one, also when several arrive at once', async () => {
  const phone = await phoneOf('10000001', 'old');
  const outcomes = await atOnce(8, (index) => registerPushToken(phone, `new-${index}`));
  expect(codesOf(outcomes)).toEqual(Array(8).fill('OK'));
  expect(await tokensReached()).toEqual([expect.stringMatching(/^new-/)]);
});

test('a failed delivery stops neither the reply nor the other devices', async () => {
  const devices = [await phoneOf('10000001', 'phone'), await phoneOf('10000001', 'tablet')];
  send.mockRejectedValueOnce(new Error('unreachable'));
  await tokensReached();
  expect((await Promise.all(devices.map(pushesOn))).flat()).toHaveLength(1);
});
