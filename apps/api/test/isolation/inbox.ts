import { randomUUID } from 'node:crypto';
import { markRead, refused, reply, sendMessage, startConversation } from '../operations.ts';

const threadId = async ({ customer }) =>
  (await sendMessage(customer, { subject: 'Privat' })).message.threadId;

async function replyId(owner) {
  const id = randomUUID();
  await reply(owner.clerk, (await startConversation(owner)).item, { id });
  return id;
}

async function write(customer, input) {
  const { message, problems } = await sendMessage(customer, { body: 'Neu', ...input });
  return { body: message?.body, problems };
}

export const customer = {
  'Customer.thread(id)': {
    id: threadId,
    attempt: ({ customer }, id) => customer(`{ me { thread(id: "${id}") { subject } } }`),
    ownerGets: { me: { thread: { subject: 'Privat' } } },
  },
  'Mutation.sendMessage(input.threadId)': {
    id: threadId,
    attempt: ({ customer }, id) => write(customer, { threadId: id }),
    ownerGets: { body: 'Neu', problems: [] },
  },
  // To anyone else the id is a fresh one: it neither shows the message nor tells that it exists.
  'Mutation.sendMessage(input.id)': {
    id: async ({ customer }) => (await sendMessage(customer, { body: 'Privat' })).message.id,
    attempt: ({ customer }, id) => write(customer, { id }),
    ownerGets: refused('ID_REUSED', 'id'),
  },
  'Mutation.markRead(messageId)': {
    id: replyId,
    attempt: ({ customer }, id) => markRead(customer, id),
    ownerGets: { thread: { unread: 0 } },
  },
};

export const staff = {
  'Mutation.reply(input.workItemId)': {
    id: async (owner) => (await startConversation(owner)).item.id,
    attempt: ({ clerk }, id) => reply(clerk, { id, version: 1 }),
    ownerGets: { workItem: { state: 'WAITING' } },
  },
  'Mutation.reply(input.id)': {
    id: replyId,
    async attempt(party, id) {
      const { item } = await startConversation(party);
      return { problems: (await reply(party.clerk, item, { id })).problems };
    },
    ownerGets: refused('ID_REUSED', 'id'),
  },
};
