import {
  buy,
  confirmRefund,
  createDebitFile,
  inDays,
  issueTag,
  itemFor,
  newMoped,
  purchase,
  quote,
  quoteRenewal,
  withdraw,
} from '../cover-operations.ts';
import { refused } from '../operations.ts';

const contractId = async ({ customer }) => (await buy(customer)).id;

export const customer = {
  'Mutation.purchase(input.quoteId)': {
    id: async ({ customer }) => (await quote(customer)).quote.id,
    attempt: ({ customer }, id) => purchase(customer, id),
    ownerGets: { contract: { kind: 'SHORT_TERM' } },
  },
  'Mutation.withdrawContract(contractId)': {
    id: contractId,
    attempt: ({ customer }, id) => withdraw(customer, id),
    ownerGets: { contract: { status: 'ENDED' } },
  },
  // Only the owner learns that this contract is not one to renew.
  'Mutation.quoteRenewal(contractId)': {
    id: contractId,
    attempt: ({ customer }, id) => quoteRenewal(customer, id),
    ownerGets: refused('NOT_ALLOWED'),
  },
  'Customer.purchase(contractId)': {
    id: contractId,
    attempt: ({ customer }, id) => customer(`{ me { purchase(contractId: "${id}") { start } } }`),
    ownerGets: { me: { purchase: { start: inDays(1) } } },
  },
};

export const staff = {
  'Mutation.issueTag(input.workItemId)': {
    id: async ({ customer, clerk }) =>
      (await itemFor(clerk, 'TAG', await buy(customer, newMoped))).id,
    attempt: ({ clerk }, id) => issueTag(clerk, { id, version: 1 }, '123 ABC'),
    ownerGets: { workItem: { state: 'DONE' } },
  },
  'Mutation.confirmRefund(input.workItemId)': {
    async id({ customer, clerk }, api) {
      const contract = await buy(customer);
      await createDebitFile(await api.clerk('admin@lindenhof.example'));
      await withdraw(customer, contract.id);
      await api.sql(`update debits set state = 'BOOKED'
        where id in (select charge_id from purchases where contract_id = '${contract.id}')`);
      return (await itemFor(clerk, 'REFUND', contract)).id;
    },
    attempt: ({ clerk }, id) => confirmRefund(clerk, { id, version: 1 }),
    ownerGets: { workItem: { state: 'DONE' } },
  },
};

export const fill = contractId;
