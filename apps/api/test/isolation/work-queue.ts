import { move, startConversation } from '../operations.ts';

const itemId = async (owner) => (await startConversation(owner)).item.id;

export const staff = {
  'Query.customer(id)': {
    id: ({ customer }) => customer.customerId,
    attempt: ({ clerk }, id) => clerk(`{ customer(id: "${id}") { name birthDate } }`),
    ownerGets: { customer: { name: 'Anna Lindner' } },
  },
  'Query.workItem(id)': {
    id: itemId,
    attempt: ({ clerk }, id) => clerk(`{ workItem(id: "${id}") { customer { name } } }`),
    ownerGets: { workItem: { customer: { name: 'Anna Lindner' } } },
  },
  'Mutation.moveWorkItem(input.workItemId)': {
    id: itemId,
    attempt: ({ clerk }, id) => move(clerk, { id, version: 1 }, 'CLOSE'),
    ownerGets: { workItem: { state: 'DONE' } },
  },
};
