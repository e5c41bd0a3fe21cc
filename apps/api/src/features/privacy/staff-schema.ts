import { deletionDueMonths } from '@insurance/domain/privacy-rules';
import { DateTime } from 'luxon';
import type { RowOf } from '../../db/reads.ts';
import { outcome } from '../../graphql/builder.ts';
import { builder, WorkItem, WorkItemOutcome } from '../../graphql/staff-builder.ts';
import { workItemById } from '../work-queue/index.ts';
import { completeDeletion } from './deletion.ts';
import { conversationsToJudge, deletionRequests } from './queries.ts';

const Conversation = builder
  .objectRef<RowOf<typeof conversationsToJudge>>('DeletionConversation')
  .implement({
    fields: (t) => ({
      id: t.exposeID('id'),
      subject: t.exposeString('subject'),
      updatedAt: t.expose('updatedAt', { type: 'DateTime' }),
      hasReceipt: t.exposeBoolean('hasReceipt', { description: 'Documents were sent in it.' }),
    }),
  });

const Deletion = builder.objectRef<RowOf<typeof deletionRequests>>('Deletion').implement({
  fields: (t) => ({
    requestedAt: t.expose('requestedAt', { type: 'DateTime' }),
    erasedAt: t.expose('erasedAt', { type: 'DateTime', nullable: true }),
    dueAt: t.field({
      type: 'DateTime',
      resolve: ({ requestedAt }, _args, { services }) =>
        DateTime.fromISO(requestedAt, { zone: services.insurer.timeZone })
          .plus({ months: deletionDueMonths })
          .toJSDate(),
    }),
    conversations: t.field({
      type: [Conversation],
      resolve: (request, _args, { read }) => read.all(conversationsToJudge, request),
    }),
  }),
});

const CompleteDeletionInput = builder.inputType('CompleteDeletionInput', {
  fields: (t) => ({
    workItemId: t.id({ required: true }),
    seenVersion: t.int({ required: true }),
    eraseThreadIds: t.idList({
      required: true,
      description: 'The others are kept as business letters.',
    }),
  }),
});

builder.objectField(WorkItem, 'deletion', (t) =>
  t.field({
    type: Deletion,
    nullable: true,
    resolve: async (item, _args, { read }) =>
      item.kind === 'DELETION'
        ? (await read.all(deletionRequests, item)).find(({ id }) => id === item.subjectId)
        : null,
  }),
);

builder.mutationField('completeDeletion', (t) =>
  t.field({
    type: WorkItemOutcome,
    args: { input: t.arg({ type: CompleteDeletionInput, required: true }) },
    resolve: (_root, { input }, context) =>
      outcome(async () => {
        const id = await context.write((tx) => completeDeletion(tx, context.caller, input));
        return context.read.one(workItemById, { agencyId: context.caller.agencyId, id });
      }),
  }),
);
