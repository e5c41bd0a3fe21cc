import { randomUUID } from 'node:crypto';
import { clerkActions } from '@insurance/domain/claim-rules';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import {
  actOnClaim,
  addInformation,
  claimFields,
  contractOf,
  itemOfClaim,
  report,
  submitClaim,
} from '../../../test/claiming.ts';
import { useApi } from '../../../test/harness.ts';
import { atOnce, codesOf, move, refused, registerPushToken } from '../../../test/operations.ts';
import { uploaded } from '../../../test/uploading.ts';

const api = useApi();
let customer;
let clerk;

beforeAll(async () => {
  [customer, clerk] = [await api.customer(), await api.clerk()];
});

const newClaim = async (input) => (await submitClaim(customer, input)).claim;
const itemOf = ({ id }) => itemOfClaim({ customer, clerk }, id);
const act = async (claim, action, input) => actOnClaim(clerk, await itemOf(claim), action, input);
const fresh = async ({ id }) =>
  (await customer(`{ me { claim(id: "${id}") { ${claimFields} } } }`)).me.claim;

test('the demo has a settled claim, and one that waits for the customer', async () => {
  const { me } = await customer('{ me { claims { nodes { state attachments { mime } } } } }');
  expect(me.claims.nodes).toEqual([
    { state: 'INFO_REQUESTED', attachments: [{ mime: 'image/jpeg' }] },
    { state: 'SETTLED', attachments: [] },
  ]);
});

test('a claim gets a number, heads the list and reaches the agency', async () => {
  const claim = await newClaim();
  expect(claim).toMatchObject({ state: 'SUBMITTED', iban: null, events: [{ step: 'SUBMIT' }] });
  expect(claim.number).toMatch(/^S-\d{4}-\d{6}$/);
  const { me } = await customer('{ me { claims(first: 1) { nodes { id } } } }');
  expect(me.claims.nodes).toEqual([{ id: claim.id }]);
  expect(await itemOf(claim)).toMatchObject({ state: 'NEEDS_ACTION' });
});

test('a claim that is sent again, also at once, is one claim with the first result', async () => {
  const input = await report(customer, { attachmentIds: [await uploaded(api, customer)] });
  const outcomes = await atOnce(3, () => submitClaim(customer, input));
  expect(codesOf(outcomes)).toEqual(['OK', 'OK', 'OK']);
  expect(new Set(outcomes.map(({ claim }) => claim.number)).size).toBe(1);
  expect((await fresh(input)).attachments).toHaveLength(1);
  expect(await submitClaim(customer, { ...input, place: 'Bonn' })).toMatchObject(
    refused('ID_REUSED', 'id'),
  );
});

test.each([
  [{ description: `${' '.repeat(30)}Zu kurz` }, 'DESCRIPTION_TOO_SHORT', 'description'],
  [{ description: 'x'.repeat(10_001) }, 'TOO_LONG', 'description'],
  [{ place: ' ' }, 'REQUIRED', 'place'],
  [{ occurredAt: '2099-01-01T00:00:00Z' }, 'DATE_IN_FUTURE', 'occurredAt'],
  [{ occurredAt: '1999-01-01T00:00:00Z' }, 'OUTSIDE_COVER', 'occurredAt'],
  [{ occurredAt: '0000-01-01T00:00:00Z' }, 'OUTSIDE_COVER', 'occurredAt'],
  [{ iban: 'DE89370400440532013001' }, 'IBAN_INVALID', 'iban'],
  [{ iban: 'GB00HLFX11016111455365' }, 'IBAN_INVALID', 'iban'],
  [{ contractId: 'KF-4100231' }, 'NOT_FOUND', 'contractId'],
  [
    { attachmentIds: Array.from({ length: 11 }, () => randomUUID()) },
    'TOO_MANY_FILES',
    'attachmentIds',
  ],
])(
  'refusal %#: nothing is stored, and the mended claim goes under the same id',
  async (input, code, field) => {
    const id = randomUUID();
    expect(await submitClaim(customer, { id, ...input })).toMatchObject(refused(code, field));
    expect(await newClaim({ id })).toMatchObject({ id, events: [{ step: 'SUBMIT' }] });
  },
);

test('an ended contract still takes a claim for its last day, and none for the next', async () => {
  const { id: contractId, endDate } = await contractOf(customer, 'ACCIDENT');
  const at = (time) => submitClaim(customer, { contractId, occurredAt: `${endDate}T${time}Z` });
  expect(await at('21:59:00')).toMatchObject({ problems: [] });
  expect(await at('23:00:00')).toMatchObject(refused('OUTSIDE_COVER', 'occurredAt'));
});

test('a pasted IBAN is stored compact, and the clerk gets it beside the one on file', async () => {
  const claim = await newClaim({ iban: 'gb82\u00a0west 1234 5698 7654 32' });
  expect((await itemOf(claim)).claim).toEqual({
    iban: 'GB82WEST12345698765432',
    ibanOnFile: 'DE89370400440532013000',
  });
});

test('each receipt keeps its own time and file names, whatever happens later', async () => {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  const files = async () => [
    await uploaded(api, customer, 'Ärztliches Attest (2).pdf'),
    await uploaded(api, customer, 'Foto.jpg', await picture.clone().jpeg().toBuffer()),
    await uploaded(api, customer, 'Skizze.png', await picture.clone().png().toBuffer()),
  ];
  const names = ['Ärztliches Attest (2).pdf', 'Foto.jpg', 'Skizze.png'].map((name) => ({ name }));
  const input = await report(customer, { attachmentIds: await files() });
  const claim = await newClaim(input);
  api.advance(60);
  await addInformation(customer, claim.id, { text: null, attachmentIds: await files() });
  await act(claim, 'SETTLE', { amountCents: 1 });

  const later = await newClaim(input);
  expect(later.submittedAt).toBe(claim.submittedAt);
  expect(later.events[0]).toEqual(claim.events[0]);
  expect(later.events.map(({ attachments }) => attachments)).toEqual([names, names, []]);
  expect((await fetch(api.url + later.attachments[5].url)).status).toBe(200);
  const writers = `select grantee from information_schema.column_privileges
    where table_name = 'claim_events' and privilege_type = 'UPDATE' and grantee like 'insurance\\_%'
      and grantee <> current_user`;
  expect(await api.sql(writers)).toEqual([]);
});

test('a file that the server lacks is named, and the claim is not stored without it', async () => {
  const input = { id: randomUUID(), attachmentIds: [await uploaded(api, customer), randomUUID()] };
  expect(await submitClaim(customer, input)).toMatchObject(
    refused('FILE_MISSING', 'attachmentIds', '1'),
  );
  expect(await fresh(input)).toBeNull();
});

test('a request pushes, the answer returns the claim to review, and a settlement ends it', async () => {
  await registerPushToken(customer);
  const claim = await newClaim();
  const { since } = await itemOf(claim);
  api.advance(1);
  await act(claim, 'START_REVIEW');
  expect(await itemOf(claim)).toMatchObject({ state: 'NEEDS_ACTION', since });
  const asked = await act(claim, 'REQUEST_INFORMATION', { items: [' Rechnung ', 'Foto'] });
  expect(asked.workItem.state).toBe('WAITING');
  expect((await fresh(claim)).state).toBe('INFO_REQUESTED');
  await api.jobsDone();
  expect((await customer('{ me { pushes { type claimId } } }')).me.pushes).toContainEqual({
    type: 'claimInfoRequested',
    claimId: claim.id,
  });

  const answer = { id: randomUUID() };
  await atOnce(2, () => addInformation(customer, claim.id, answer));
  expect((await fresh(claim)).state).toBe('IN_REVIEW');
  expect((await itemOf(claim)).state).toBe('NEEDS_ACTION');

  const settled = await act(claim, 'SETTLE', { amountCents: 125_050, items: ['ignored'] });
  expect(settled.workItem.state).toBe('DONE');
  // The answer's own reply was lost, and it comes again after the decision.
  expect((await addInformation(customer, claim.id, answer)).claim).toMatchObject({
    state: 'SETTLED',
    events: [
      { step: 'SUBMIT', authorName: null },
      { step: 'START_REVIEW', authorName: 'Katrin Sommerfeld' },
      { step: 'REQUEST_INFORMATION', items: ['Rechnung', 'Foto'] },
      { step: 'ADD_INFORMATION', text: 'Nachtrag' },
      { step: 'SETTLE', amountCents: 125_050, items: [] },
    ],
  });
});

test.each([
  ['REQUEST_INFORMATION', { items: [] }, 'REQUIRED', 'items'],
  ['SETTLE', {}, 'REQUIRED', 'amountCents'],
  ['SETTLE', { amountCents: 0 }, 'INVALID', 'amountCents'],
  ['REJECT', { text: ' ' }, 'REQUIRED', 'text'],
])('%s with %j is refused', async (action, input, code, field) => {
  expect(await act(await newClaim(), action, input)).toMatchObject(refused(code, field));
});

test('a decided claim takes no further step, and stays out of the queue', async () => {
  const claim = await newClaim();
  await act(claim, 'REJECT', { text: 'Nicht versichert.' });
  expect(await addInformation(customer, claim.id)).toMatchObject(refused('CLAIM_CLOSED'));
  for (const action of clerkActions) {
    const outcome = await act(claim, action, { text: 'x', items: ['x'], amountCents: 1 });
    expect(outcome).toMatchObject(refused('NOT_ALLOWED'));
  }
  expect(await move(clerk, await itemOf(claim), 'REOPEN')).toMatchObject(refused('NOT_ALLOWED'));
  expect((await itemOf(claim)).state).toBe('DONE');
});

test('a claim is neither closed without a decision nor decided over unseen news', async () => {
  const claim = await newClaim();
  const seen = await itemOf(claim);
  expect(await move(clerk, seen, 'CLOSE')).toMatchObject(refused('NOT_ALLOWED'));
  await addInformation(customer, claim.id);
  expect(await actOnClaim(clerk, seen, 'REJECT', { text: 'Nein' })).toMatchObject(
    refused('CHANGED_MEANWHILE'),
  );
  expect((await fresh(claim)).state).toBe('SUBMITTED');
});

test('an addition needs words or a file, and a timeline has a longest length', async () => {
  const { id } = await newClaim();
  expect(await addInformation(customer, id, { text: ' ' })).toMatchObject(
    refused('NOTHING_TO_SEND', 'text'),
  );
  await api.sql(
    `insert into claim_events (customer_id, id, claim_id, step, happened_at)
     select $1, gen_random_uuid(), $2, 'ADD_INFORMATION', now() from generate_series(1, 198)`,
    [customer.customerId, id],
  );
  expect(await addInformation(customer, id)).toMatchObject({ problems: [] });
  expect(await addInformation(customer, id)).toMatchObject(refused('CLAIM_FULL'));
});
