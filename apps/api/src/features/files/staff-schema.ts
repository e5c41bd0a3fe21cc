import { forAnyCaller } from '../../graphql/builder.ts';
import { idArg } from '../../graphql/pages.ts';
import { builder } from '../../graphql/staff-builder.ts';
import { fileForStaff } from './queries.ts';
import { defineAttachment } from './types.ts';

defineAttachment(forAnyCaller(builder));

builder.objectField('Attachment', 'customerId', (t) => t.exposeID('customerId'));

builder.queryField('attachment', (t) =>
  t.field({
    type: 'Attachment',
    nullable: true,
    description: "One of a customer's files, for a fresh link.",
    args: { customerId: t.arg.id({ required: true }), id: t.arg.id({ required: true }) },
    resolve: (_root, { customerId, id }, { read }) =>
      read.first(fileForStaff, { customerId: idArg(customerId), id: idArg(id) }),
  }),
);
