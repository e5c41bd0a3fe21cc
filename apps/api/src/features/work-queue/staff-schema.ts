import { workKinds, workStates } from '@insurance/domain/work-items';
import { outcome } from '../../graphql/builder.ts';
import { idArg, page, pageArgs } from '../../graphql/pages.ts';
import { builder, WorkItem, WorkItemOutcome } from '../../graphql/staff-builder.ts';
import { connectionType } from '../../graphql/wrappers.ts';
import { advanceWorkItem, lockWorkItem } from './change-state.ts';
import { countInState, queues, workItemById } from './queries.ts';

const WorkKind = builder.enumType('WorkKind', { values: workKinds });
const WorkState = builder.enumType('WorkState', { values: workStates });
const MoveAction = builder.enumType('MoveAction', { values: ['CLOSE', 'REOPEN'] as const });

WorkItem.implement({
  fields: (t) => ({
    id: t.exposeID('id'),
    kind: t.expose('kind', { type: WorkKind }),
    state: t.expose('state', { type: WorkState }),
    since: t.expose('since', { type: 'DateTime', description: 'When it entered its state.' }),
    version: t.exposeInt('version', { description: 'Send it back as `seenVersion` in a write.' }),
    customer: t.field({ type: 'Customer', resolve: (item) => item }),
  }),
});
const WorkItemConnection = connectionType(builder, WorkItem);

const MoveWorkItemInput = builder.inputType('MoveWorkItemInput', {
  fields: (t) => ({
    workItemId: t.id({ required: true }),
    seenVersion: t.int({ required: true }),
    action: t.field({ type: MoveAction, required: true }),
  }),
});

builder.queryFields((t) => ({
  queue: t.field({
    type: WorkItemConnection,
    args: { ...pageArgs(t.arg), state: t.arg({ type: WorkState, required: true }) },
    resolve: (_root, { state, ...args }, { read, caller }) =>
      page(args, (keyset) => read.all(queues[state], { agencyId: caller.agencyId, ...keyset })),
  }),
  queueCount: t.int({
    args: { state: t.arg({ type: WorkState, required: true }) },
    resolve: async (_root, { state }, { read, caller }) =>
      (await read.one(countInState, { agencyId: caller.agencyId, state })).count,
  }),
  workItem: t.field({
    type: WorkItem,
    nullable: true,
    args: { id: t.arg.id({ required: true }) },
    resolve: (_root, { id }, { read, caller }) =>
      read.first(workItemById, { agencyId: caller.agencyId, id: idArg(id) }),
  }),
}));

builder.mutationField('moveWorkItem', (t) =>
  t.field({
    type: WorkItemOutcome,
    args: { input: t.arg({ type: MoveWorkItemInput, required: true }) },
    resolve: (_root, { input }, context) =>
      outcome(async () => {
        const { caller, read } = context;
        const id = idArg(input.workItemId);
        await context.write(async (tx) =>
          advanceWorkItem(tx, await lockWorkItem(tx, caller, id), input),
        );
        return read.one(workItemById, { agencyId: caller.agencyId, id });
      }),
  }),
);
