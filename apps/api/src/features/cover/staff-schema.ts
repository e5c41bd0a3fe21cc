import type { Staff } from '../../db/actors.ts';
import { forAnyCaller, outcome } from '../../graphql/builder.ts';
import type { Context } from '../../graphql/context.ts';
import { idArg } from '../../graphql/pages.ts';
import { builder, WorkItem, WorkItemOutcome } from '../../graphql/staff-builder.ts';
import { contractById } from '../contracts/index.ts';
import { workItemById } from '../work-queue/index.ts';
import { confirmRefund, issueTag } from './agency-work.ts';
import { debitedAccount, purchaseById } from './queries.ts';
import { definePurchase } from './types.ts';

const Purchase = definePurchase(forAnyCaller(builder));

forAnyCaller(builder).objectFields(Purchase, (t) => ({
  withdrawnAt: t.field({
    type: 'DateTime',
    nullable: true,
    resolve: async ({ customerId, contractId: id }, _args, { read }) =>
      id && (await read.one(contractById, { customerId, id })).withdrawnAt,
  }),
  debitedIban: t.string({
    resolve: async ({ customerId, chargeId: id }, _args, { read }) =>
      (await read.one(debitedAccount, { customerId, id })).iban,
  }),
}));

builder.objectField(WorkItem, 'purchase', (t) =>
  t.field({
    type: Purchase,
    nullable: true,
    resolve: ({ kind, customerId, subjectId: id }, _args, { read }) =>
      kind === 'TAG' || kind === 'REFUND' ? read.first(purchaseById, { customerId, id }) : null,
  }),
);

const PurchaseWorkInput = builder.inputType('PurchaseWorkInput', {
  fields: (t) => ({
    workItemId: t.id({ required: true }),
    seenVersion: t.int({ required: true }),
  }),
});

const perform = (
  context: Context<Staff>,
  useCase: typeof issueTag,
  input: Parameters<typeof issueTag>[2] & { tag?: string | null },
) =>
  outcome(async () => {
    const { caller, read } = context;
    await context.write((tx) => useCase(tx, caller, input));
    return read.one(workItemById, { agencyId: caller.agencyId, id: idArg(input.workItemId) });
  });

builder.mutationFields((t) => ({
  issueTag: t.field({
    type: WorkItemOutcome,
    args: {
      input: t.arg({ type: PurchaseWorkInput, required: true }),
      tag: t.arg.string({ description: 'Left out where the contract has been withdrawn.' }),
    },
    resolve: (_root, { input, tag }, context) => perform(context, issueTag, { ...input, tag }),
  }),
  confirmRefund: t.field({
    type: WorkItemOutcome,
    args: { input: t.arg({ type: PurchaseWorkInput, required: true }) },
    resolve: (_root, { input }, context) => perform(context, confirmRefund, input),
  }),
}));
