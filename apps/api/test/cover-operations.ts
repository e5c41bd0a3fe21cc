import { addDays, dayAt } from '@insurance/domain/calendar';
import { mutation } from './operations.ts';

export const inDays = (days) => addDays(dayAt(new Date(), 'Europe/Berlin'), days);

const quoteFields = 'quote { id start end netCents taxCents grossCents expiresAt collectOn }';
const contractFields = `contract { id number kind status startDate endDate annualPremiumCents
  insuredObject coverStartsAt withdrawableUntil withdrawnAt renewsId }`;

const createQuote = mutation('createQuote', 'CreateQuoteInput', quoteFields);
export const quote = (customer, input = {}) =>
  createQuote(customer, { product: 'TRAVEL', start: inDays(1), end: inDays(40), ...input });

const purchaseQuote = mutation('purchase', 'PurchaseInput', contractFields);
export const purchase = (customer, quoteId, input = {}) =>
  purchaseQuote(customer, { quoteId, consent: true, adviceWaived: true, ...input });

export const buy = async (customer, wanted = {}, order = {}) =>
  (await purchase(customer, (await quote(customer, wanted)).quote.id, order)).contract;

const ofContract = (name, selection) => async (customer, id) =>
  (
    await customer(
      `mutation ($id: ID!) { ${name}(contractId: $id) { ${selection} problems { code path } } }`,
      { id },
    )
  )[name];
export const withdraw = ofContract('withdrawContract', contractFields);
export const quoteRenewal = ofContract('quoteRenewal', quoteFields);

export const newMoped = {
  product: 'MOPED',
  vehicleMake: 'Vespa',
  vehicleNumber: 'ZAPC5310000001234',
};

export async function itemFor(clerk, kind, contract) {
  const { queue } = await clerk(`{ queue(state: NEEDS_ACTION, first: 100) { nodes {
    id kind version purchase { contractNumber previousTag debitedIban withdrawnAt } } } }`);
  return queue.nodes.find(
    (item) => item.kind === kind && item.purchase.contractNumber === contract.number,
  );
}

const onItem = (name) => async (clerk, item, tag) =>
  (
    await clerk(
      `mutation ($input: PurchaseWorkInput!) { ${name}(input: $input ${tag ? `, tag: "${tag}"` : ''}) {
        workItem { state } problems { code path } } }`,
      { input: { workItemId: item.id, seenVersion: item.version } },
    )
  )[name];
export const issueTag = onItem('issueTag');
export const confirmRefund = onItem('confirmRefund');

export async function createDebitFile(administrator) {
  const query =
    'mutation { createDebitFile { debitFile { id count totalCents url } problems { code } } }';
  return (await administrator(query)).createDebitFile;
}
