import { randomUUID } from 'node:crypto';
import { queueLetter } from '../../src/features/letters/index.ts';
import { act, downloadLetters } from '../administration.ts';

export async function fill({ customer: { customerId } }, api) {
  const id = randomUUID();
  const letter = { date: '01.02.2027', subject: 'Mitteilung', blocks: [] };
  await queueLetter(api.services, { id, customerId, purpose: 'NOTICE', letter });
  return id;
}

export const staff = {
  'Mutation.orderLetter(customerId)': {
    id: ({ customer }) => customer.customerId,
    attempt: ({ clerk }, customerId) => act(clerk, 'orderLetter', { customerId }),
    ownerGets: { problems: [] },
  },
  'Mutation.downloadLetters(ids)': {
    by: 'administrator',
    id: fill,
    attempt: ({ clerk }, id) => downloadLetters(clerk, [id]),
    ownerGets: { problems: [] },
  },
  'Mutation.confirmPrinted(ids)': {
    by: 'administrator',
    async id(party, api) {
      const id = await fill(party, api);
      await downloadLetters(party.clerk, [id]);
      return id;
    },
    attempt: ({ clerk }, id) => act(clerk, 'confirmPrinted', { ids: [id] }),
    ownerGets: { problems: [] },
  },
};
