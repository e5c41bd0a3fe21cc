import { caseworkers } from '@insurance/domain/staff-rules';
import { cleanLine, compact } from '@insurance/domain/text';
import { canMoveByHand, workKinds, workStates } from '@insurance/domain/work-items';
import type { Staff } from '../../db/actors.ts';
import { outcome } from '../../graphql/builder.ts';
import { idArg, page, pageArgs } from '../../graphql/pages.ts';
import { builder, forRoles, WorkItem, WorkItemOutcome } from '../../graphql/staff-builder.ts';
import { connectionType } from '../../graphql/wrappers.ts';
import { refusal } from '../../refusal.ts';
import { recordFileOpened } from '../audit/index.ts';
import { advanceWorkItem, lockWorkItem } from './change-state.ts';
import { customerReads, maxFound } from './find-customers.ts';
import { countInState, queueOf, queues, workItemInQueue, workItemsOfCustomer } from './queries.ts';

const extensions = forRoles(...caseworkers);
const customersOf = ({ agencyId }: Staff) => customerReads[agencyId ? 'agency' : 'desk'];

const WorkKind = builder.enumType('WorkKind', { values: workKinds });
const WorkState = builder.enumType('WorkState', { values: workStates });
const MoveAction = builder.enumType('MoveAction', { values: ['CLOSE', 'REOPEN'] as const });

WorkItem.implement({
  fields: (t) => ({
    id: t.exposeID('id', { extensions }),
    kind: t.expose('kind', { type: WorkKind, extensions }),
    state: t.expose('state', { type: WorkState, extensions }),
    urgent: t.exposeBoolean('urgent', { extensions }),
    since: t.expose('since', {
      type: 'DateTime',
      extensions,
      description: 'When it entered its state.',
    }),
    version: t.exposeInt('version', {
      extensions,
      description: 'Send it back as `seenVersion` in a write.',
    }),
    customer: t.field({ type: 'Customer', extensions, resolve: (item) => item }),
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
    extensions,
    args: { ...pageArgs(t.arg), state: t.arg({ type: WorkState, required: true }) },
    resolve: (_root, { state, ...args }, { read, caller }) =>
      page(args, (keyset) => read.all(queues[state], { queue: queueOf(caller), ...keyset })),
  }),
  queueCount: t.int({
    extensions,
    args: { state: t.arg({ type: WorkState, required: true }) },
    resolve: async (_root, { state }, { read, caller }) =>
      (await read.one(countInState, { queue: queueOf(caller), state })).count,
  }),
  workItem: t.field({
    type: WorkItem,
    nullable: true,
    description: "Counts as opening the customer's file.",
    extensions,
    args: { id: t.arg.id({ required: true }) },
    async resolve(_root, { id }, { services, read, caller }) {
      const item = await read.first(workItemInQueue, { queue: queueOf(caller), id: idArg(id) });
      if (item) await recordFileOpened(services, caller, item.customerId);
      return item;
    },
  }),
  customer: t.field({
    type: 'Customer',
    nullable: true,
    extensions,
    args: { id: t.arg.id({ required: true }) },
    resolve: (_root, { id }, { read, caller }) =>
      read.first(customersOf(caller).byId, { queue: queueOf(caller), id: idArg(id) }),
  }),
  customers: t.field({
    type: ['Customer'],
    description: `The first ${maxFound} with this number, or with all these words in their name.`,
    extensions,
    args: { search: t.arg.string({ required: true }) },
    resolve: (_root, { search }, { read, caller }) =>
      read.all(customersOf(caller).search, {
        queue: queueOf(caller),
        number: compact(search),
        words: cleanLine(search).split(/[ ,]+/, 10),
      }),
  }),
}));

builder.objectField('Customer', 'workItems', (t) =>
  t.field({
    type: WorkItemConnection,
    description: "Those in the caller's own queue, latest first.",
    extensions,
    args: pageArgs(t.arg),
    resolve: ({ customerId }, args, { read, caller }) =>
      page(args, (keyset) =>
        read.all(workItemsOfCustomer, { queue: queueOf(caller), customerId, ...keyset }),
      ),
  }),
);

builder.mutationField('moveWorkItem', (t) =>
  t.field({
    type: WorkItemOutcome,
    extensions,
    args: { input: t.arg({ type: MoveWorkItemInput, required: true }) },
    resolve: (_root, { input }, context) =>
      outcome(async () => {
        const { caller, read } = context;
        const id = idArg(input.workItemId);
        await context.write(async (tx) => {
          const item = await lockWorkItem(tx, caller, id);
          if (!canMoveByHand(item.kind)) throw refusal('NOT_ALLOWED');
          await advanceWorkItem(tx, item, input);
        });
        return read.one(workItemInQueue, { queue: queueOf(caller), id });
      }),
  }),
);
