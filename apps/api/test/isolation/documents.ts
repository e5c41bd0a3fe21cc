import { expect } from 'vitest';
import { markDocumentRead } from '../uploading.ts';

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
