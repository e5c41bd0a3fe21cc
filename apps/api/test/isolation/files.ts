import { uploadFile } from '@insurance/test-support/clients';
import { refused, sendMessage } from '../operations.ts';
import { pdf, sendDocument, uploaded } from '../uploading.ts';

// An attempt is given neither the API nor the owner, and these need both.
let sent;

async function sentFile({ customer }, api) {
  const id = await uploaded(api, customer);
  await sendMessage(customer, { attachmentIds: [id] });
  sent = { url: api.url, customerId: customer.customerId, id };
  return id;
}

const upload = ({ customer }, api) => uploaded(api, customer);
const problemsOf = async (outcome) => ({ problems: (await outcome).problems });

async function sendOwnFile(customer, input) {
  const { id } = await uploadFile(sent.url, customer, pdf());
  return problemsOf(sendDocument(customer, { attachmentIds: [id], ...input }));
}

export const fill = sentFile;

export const customer = {
  'Customer.attachment(id)': {
    id: upload,
    attempt: ({ customer }, id) => customer(`{ me { attachment(id: "${id}") { name url } } }`),
    ownerGets: { me: { attachment: { name: 'Nachweis.pdf' } } },
  },
  'Mutation.sendMessage(input.attachmentIds)': {
    id: upload,
    attempt: ({ customer }, id) => problemsOf(sendMessage(customer, { attachmentIds: [id] })),
    ownerGets: { problems: [] },
  },
  'Mutation.sendDocument(input.attachmentIds)': {
    id: upload,
    attempt: ({ customer }, id) => problemsOf(sendDocument(customer, { attachmentIds: [id] })),
    ownerGets: { problems: [] },
  },
  'Mutation.sendDocument(input.contractId)': {
    async id(owner, api) {
      await sentFile(owner, api);
      return (await owner.customer('{ me { contracts { id } } }')).me.contracts[0].id;
    },
    attempt: ({ customer }, contractId) => sendOwnFile(customer, { contractId }),
    ownerGets: { problems: [] },
  },
  'Mutation.sendDocument(input.id)': {
    async id(owner, api) {
      const attachmentIds = [await sentFile(owner, api)];
      return (await sendDocument(owner.customer, { attachmentIds })).message.id;
    },
    attempt: ({ customer }, id) => sendOwnFile(customer, { id }),
    ownerGets: refused('ID_REUSED', 'id'),
  },
};

const look = (clerk, { customerId, id }) =>
  clerk(`{ attachment(customerId: "${customerId}", id: "${id}") { name url } }`);

export const staff = {
  'Query.attachment(id)': {
    id: sentFile,
    attempt: ({ clerk }, id) => look(clerk, { ...sent, id }),
    ownerGets: { attachment: { name: 'Nachweis.pdf' } },
  },
  'Query.attachment(customerId)': {
    id: (owner, api) => sentFile(owner, api).then(() => sent.customerId),
    attempt: ({ clerk }, customerId) => look(clerk, { ...sent, customerId }),
    ownerGets: { attachment: { name: 'Nachweis.pdf' } },
  },
};
