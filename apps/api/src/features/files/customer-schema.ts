import { forAnyCaller } from '../../graphql/builder.ts';
import { builder } from '../../graphql/customer-builder.ts';
import { idArg } from '../../graphql/pages.ts';
import { ownUpload } from './queries.ts';
import { defineAttachment } from './types.ts';

defineAttachment(forAnyCaller(builder));

builder.objectField('Customer', 'attachment', (t) =>
  t.field({
    type: 'Attachment',
    nullable: true,
    description: 'A file that the customer uploaded, for a fresh link.',
    args: { id: t.arg.id({ required: true }) },
    resolve: ({ customerId }, { id }, { read }) =>
      read.first(ownUpload, { customerId, id: idArg(id) }),
  }),
);
