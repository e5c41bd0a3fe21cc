// A phone on which nothing happens by itself: each write to its disk, each request and each reply
// waits in `pending` until the schedule lets it through, and a restart forgets those that wait.
import { uploadFile } from '@insurance/test-support/clients';
import { print } from 'graphql';
import { createOutbox, createShelf, jobKinds } from './app-modules.ts';

class NoNetwork extends Error {}

export function createPhone({ url, tokens, random, faults }) {
  const disk = { records: new Map(), files: new Map() };
  const phone = { disk, pending: [], timers: new Set(), now: 0, online: true, restart };
  let stop;

  const inTurn = (step) =>
    new Promise((resolve) => phone.pending.push({ run: () => resolve(step()) }));

  const backing = () => ({
    records: new Map([...disk.records].map(([key, text]) => [key, JSON.parse(text)])),
    writeRecord: (key, value) =>
      inTurn(() =>
        value === undefined
          ? disk.records.delete(key)
          : disk.records.set(key, JSON.stringify(value)),
      ),
    readFile: (name) => inTurn(() => disk.files.get(name)),
    writeFile: (name, content) => inTurn(() => disk.files.set(name, content)),
    removeFile: (name) => inTurn(() => disk.files.delete(name)),
  });

  async function deliver(send) {
    if (!phone.online) throw new NoNetwork();
    if (faults.strikes('dropped request')) throw new Error('Timed out');
    if (faults.strikes('5xx before the server')) return { status: 503, body: 'Unavailable' };
    const isExpired = faults.strikes('expired token');
    const reply = await send(isExpired ? tokens.expired : tokens.valid);
    if (isExpired && reply.status === 401) faults.saw('401');
    // The app refreshes and asks again, unless the refresh fails too.
    if (isExpired && random() < 0.5) return deliver(send);
    if (faults.strikes('dropped reply')) throw new Error('Timed out');
    if (faults.strikes('5xx after the server')) return { status: 502, body: 'Bad gateway' };
    return reply;
  }

  /** A request that has left may reach the server after the app has ended. */
  const exchange = (send) =>
    new Promise((resolve) => {
      const { life } = phone;
      async function run() {
        const reply = deliver(send);
        await reply.catch(() => undefined);
        if (life === phone.life) phone.pending.push({ run: () => resolve(reply) });
      }
      phone.pending.push({ run, hasLeft: true });
    });

  const transport = {
    canSend: () => phone.online,
    meansOffline: (error) => error instanceof NoNetwork,
    async request(document, variables) {
      const reply = await exchange((client) => client.raw(print(document), variables));
      if (!reply.data || reply.errors) throw new Error(`Status ${reply.status}`);
      if (JSON.stringify(reply.data).includes('FILE_MISSING')) faults.saw('FILE_MISSING');
      return reply.data;
    },
    upload: ({ file, content }) =>
      exchange(async (client) => {
        const { status, ...body } = await uploadFile(url, client, content, file);
        return { status, body: JSON.stringify(body) };
      }),
  };

  const clock = {
    now: () => phone.now,
    random,
    after(milliseconds, call) {
      const timer = { at: phone.now + milliseconds, call };
      phone.timers.add(timer);
      return () => phone.timers.delete(timer);
    },
  };

  function restart() {
    stop?.();
    phone.life = {};
    phone.pending = phone.pending.filter(({ hasLeft }) => hasLeft && random() < 0.5);
    phone.shelf = createShelf(backing()).shelf;
    phone.outbox = createOutbox({ kinds: jobKinds, storage: phone.shelf, transport, clock });
    stop = phone.outbox.run();
  }

  restart();
  return phone;
}
