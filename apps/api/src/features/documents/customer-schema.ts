import { forAnyCaller, outcome } from '../../graphql/builder.ts';
import { builder } from '../../graphql/customer-builder.ts';
import { idArg } from '../../graphql/pages.ts';
import { outcomeType } from '../../graphql/wrappers.ts';
import { markDocumentRead } from './mark-read.ts';
import { documentById, unreadDocuments } from './queries.ts';
import { defineDocuments } from './types.ts';

const { Document } = defineDocuments(forAnyCaller(builder));
const DocumentOutcome = outcomeType(builder, 'document', Document);

builder.objectFields('Customer', (t) => ({
  document: t.field({
    type: Document,
    nullable: true,
    args: { id: t.arg.id({ required: true }) },
    resolve: ({ customerId }, { id }, { read }) =>
      read.first(documentById, { customerId, id: idArg(id) }),
  }),
  unreadDocuments: t.int({
    resolve: async (customer, _args, { read }) => (await read.one(unreadDocuments, customer)).count,
  }),
}));

builder.mutationField('markDocumentRead', (t) =>
  t.field({
    type: DocumentOutcome,
    args: { id: t.arg.id({ required: true }) },
    resolve: (_root, args, context) =>
      outcome(async () => {
        const { customerId } = context.caller;
        const id = idArg(args.id);
        await context.write((tx) => markDocumentRead(tx, customerId, id));
        return context.read.one(documentById, { customerId, id });
      }),
  }),
);
