import { expect } from 'vitest';
import {
  markDocumentRead,
  publishDocument,
  retractDocument,
  uploadedByClerk,
} from '../uploading.ts';

async function newestDocument({ customer }) {
  const { me } = await customer('{ me { documents(type: INVOICE) { nodes { id contractId } } } }');
  return me.documents.nodes[0];
}

export const customer = {
  'Customer.document(id)': {
    id: async (owner) => (await newestDocument(owner)).id,
    attempt: ({ customer }, id) => customer(`{ me { document(id: "${id}") { title url } } }`),
    ownerGets: { me: { document: { title: expect.any(String) } } },
  },
  'Customer.documents(contractId)': {
    id: async (owner) => (await newestDocument(owner)).contractId,
    attempt: ({ customer }, id) =>
      customer(`{ me { documents(contractId: "${id}") { nodes { type } } } }`),
    ownerGets: { me: { documents: { nodes: expect.arrayContaining([{ type: 'INVOICE' }]) } } },
  },
  'Mutation.markDocumentRead(id)': {
    id: async (owner) => (await newestDocument(owner)).id,
    attempt: ({ customer }, id) => markDocumentRead(customer, id),
    ownerGets: { document: { read: true } },
  },
};

// These writes take several ids. Each case varies one, and takes the others from here.
let others;
let url;

async function draft({ customer: { customerId }, clerk }, api) {
  others = { customerId, id: await uploadedByClerk(api.url, clerk, customerId) };
  return others;
}

async function published(owner, api) {
  await publishDocument(owner.clerk, await draft(owner, api));
  return others;
}

const varying = (write, arrange, field) => ({
  id: async (owner, api) => (await arrange(owner, api))[field],
  attempt: ({ clerk }, id) => write(clerk, { ...others, [field]: id }),
  ownerGets: { problems: [] },
});

export const staff = {
  'Customer.documents(contractId)': {
    ...customer['Customer.documents(contractId)'],
    attempt: ({ clerk, customer }, id) =>
      clerk(`{ me: customer(id: "${customer.customerId}") {
        documents(contractId: "${id}") { nodes { type } }
      } }`),
  },
  'Mutation.publishDocument(input.id)': varying(publishDocument, draft, 'id'),
  'Mutation.publishDocument(input.customerId)': varying(publishDocument, draft, 'customerId'),
  'Mutation.publishDocument(input.contractId)': {
    async id(owner, api) {
      url = api.url;
      return (await newestDocument(owner)).contractId;
    },
    async attempt({ clerk, customer: { customerId } }, contractId) {
      const id = await uploadedByClerk(url, clerk, customerId);
      return publishDocument(clerk, { id, customerId, contractId });
    },
    ownerGets: { problems: [] },
  },
  'Mutation.retractDocument(input.id)': varying(retractDocument, published, 'id'),
  'Mutation.retractDocument(input.customerId)': varying(retractDocument, published, 'customerId'),
};
