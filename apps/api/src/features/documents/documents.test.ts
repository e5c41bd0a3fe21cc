import { expect, test } from 'vitest';
import { useApi } from '../../../test/harness.ts';

const api = useApi();

async function documentsOf(customer, contractId = null) {
  const { me } = await customer(
    `query ($contractId: ID) { me { documents(contractId: $contractId) {
      nodes { id type contractId createdAt url }
    } } }`,
    { contractId },
  );
  return me.documents.nodes;
}

const download = ({ url }) => fetch(new URL(url, api.url));

test('documents come newest first, all or those of one contract', async () => {
  const customer = await api.customer();
  const all = await documentsOf(customer);
  const times = all.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());

  const { contractId } = all.find(({ type }) => type === 'INVOICE');
  expect(await documentsOf(customer, contractId)).toMatchObject([
    { type: 'INVOICE', contractId },
    { type: 'POLICY', contractId },
  ]);
  expect(await documentsOf(customer, 'no id')).toEqual([]);
});

test('a link gives the PDF under its name, without a sign-in and uncached', async () => {
  await api.sql(`update files set name = 'Ärztliches Attest (2) für Ş.pdf'`);
  const response = await download((await documentsOf(await api.customer()))[0]);

  expect(await response.text()).toMatch(/^%PDF-[^]*%%EOF\n$/);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-disposition': expect.stringContaining(
      "filename*=UTF-8''%C3%84rztliches%20Attest%20%282%29%20f%C3%BCr%20%C5%9E.pdf",
    ),
  });
});

test('a link gives 403 after five minutes, and a new one works', async () => {
  const customer = await api.customer();
  const [document] = await documentsOf(customer);
  api.advance(280);
  expect((await download(document)).status).toBe(200);
  api.advance(21);
  expect((await download(document)).status).toBe(403);
  const { me } = await customer(`{ me { document(id: "${document.id}") { url } } }`);
  expect((await download(me.document)).status).toBe(200);
});

test("a link without its token, or altered to another customer's file, gives 403", async () => {
  const [own] = await documentsOf(await api.customer('10000002'));
  const [foreign] = await documentsOf(await api.customer('10000001'));
  const altered = own.url.split('.').with(1, foreign.url.split('.')[1]).join('.');
  for (const url of ['/files/download', altered])
    expect((await download({ url })).status).toBe(403);
});
