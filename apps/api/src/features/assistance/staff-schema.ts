import { forAnyCaller, outcome } from '../../graphql/builder.ts';
import { builder, forRoles, WorkItem, WorkItemOutcome } from '../../graphql/staff-builder.ts';
import { workItemById } from '../work-queue/index.ts';
import { dispatchHelp } from './change-case.ts';
import { caseById } from './queries.ts';
import { defineAssistance } from './types.ts';

const { AssistanceCase } = defineAssistance(forAnyCaller(builder));
const extensions = forRoles('ASSISTANCE_DESK');

const DispatchHelpInput = builder.inputType('DispatchHelpInput', {
  fields: (t) => ({
    workItemId: t.id({ required: true }),
    seenVersion: t.int({ required: true }),
    minutes: t.int({ required: true, description: 'From now until help is expected.' }),
  }),
});

builder.objectField(WorkItem, 'assistanceCase', (t) =>
  t.field({
    type: AssistanceCase,
    nullable: true,
    extensions,
    resolve: ({ customerId, subjectId }, _args, { read }) =>
      read.first(caseById, { customerId, id: subjectId }),
  }),
);

builder.mutationField('dispatchHelp', (t) =>
  t.field({
    type: WorkItemOutcome,
    extensions,
    args: { input: t.arg({ type: DispatchHelpInput, required: true }) },
    resolve: (_root, { input }, context) =>
      outcome(async () => {
        const id = await context.write((tx) => dispatchHelp(tx, context.caller, input));
        return context.read.one(workItemById, { agencyId: context.caller.agencyId, id });
      }),
  }),
);
