import { forAnyCaller, outcome } from '../../graphql/builder.ts';
import { builder, WorkItem, WorkItemOutcome } from '../../graphql/staff-builder.ts';
import { workItemById } from '../work-queue/index.ts';
import { threadById } from './queries.ts';
import { reply } from './reply.ts';
import { defineThreads } from './types.ts';

const { Thread } = defineThreads(forAnyCaller(builder));

const ReplyInput = builder.inputType('ReplyInput', {
  fields: (t) => ({
    id: t.id({ required: true, description: 'A UUID made by the client.' }),
    workItemId: t.id({ required: true }),
    seenVersion: t.int({ required: true }),
    body: t.string({ required: true }),
    close: t.boolean({ required: true, description: 'False to wait for the customer.' }),
  }),
});

builder.objectField(WorkItem, 'thread', (t) =>
  t.field({
    type: Thread,
    nullable: true,
    resolve: ({ customerId, subjectId }, _args, { read }) =>
      read.first(threadById, { customerId, threadId: subjectId }),
  }),
);

builder.mutationField('reply', (t) =>
  t.field({
    type: WorkItemOutcome,
    args: { input: t.arg({ type: ReplyInput, required: true }) },
    resolve: (_root, { input }, context) =>
      outcome(async () => {
        const id = await context.write((tx) => reply(tx, context.caller, input));
        return context.read.one(workItemById, { agencyId: context.caller.agencyId, id });
      }),
  }),
);
