import { forAnyCaller } from '../../graphql/builder.ts';
import { idArg } from '../../graphql/pages.ts';
import { builder } from '../../graphql/staff-builder.ts';
import { recordFileOpened } from '../audit/index.ts';
import { issueUploadTicket } from './links.ts';
import { fileForStaff } from './queries.ts';
import { defineAttachment } from './types.ts';

defineAttachment(forAnyCaller(builder));

builder.objectField('Attachment', 'customerId', (t) => t.exposeID('customerId'));

builder.objectField('Customer', 'uploadTicket', (t) =>
  t.string({
    description: 'A short-lived Bearer token for `POST /office/files`, good for this customer.',
    resolve: ({ customerId }, _args, { services }) => issueUploadTicket(services, customerId),
  }),
);

builder.queryField('attachment', (t) =>
  t.field({
    type: 'Attachment',
    nullable: true,
    description: "One of a customer's files, for a fresh link.",
    args: { customerId: t.arg.id({ required: true }), id: t.arg.id({ required: true }) },
    async resolve(_root, { customerId, id }, { read, services, caller }) {
      const file = await read.first(fileForStaff, { customerId: idArg(customerId), id: idArg(id) });
      if (file) await recordFileOpened(services, caller, file.customerId);
      return file;
    },
  }),
);
