import type { RowOf } from '../../db/reads.ts';
import { builder } from '../../graphql/customer-builder.ts';
import { idArg, page, pageArgs } from '../../graphql/pages.ts';
import { connectionType } from '../../graphql/wrappers.ts';
import { signedLink } from '../files/index.ts';
import { documentById, documentsOfContract, documentsOfCustomer } from './queries.ts';

const DocumentType = builder.enumType('DocumentType', {
  values: ['POLICY', 'INVOICE', 'LETTER', 'UPLOAD'] as const,
});

const Document = builder.objectRef<RowOf<typeof documentById>>('Document').implement({
  fields: (t) => ({
    id: t.exposeID('id'),
    contractId: t.exposeID('contractId', { nullable: true }),
    type: t.expose('type', { type: DocumentType }),
    title: t.exposeString('title'),
    createdAt: t.expose('createdAt', { type: 'DateTime' }),
    url: t.string({
      description: "A short-lived signed link, from the server's root.",
      resolve: (document, _args, { services }) => signedLink(services, document),
    }),
  }),
});
const DocumentConnection = connectionType(builder, Document);

builder.objectFields('Customer', (t) => ({
  documents: t.field({
    type: DocumentConnection,
    args: { ...pageArgs(t.arg), contractId: t.arg.id() },
    resolve: ({ customerId }, { contractId, ...args }, { read }) =>
      page(args, (keyset) =>
        contractId == null
          ? read.all(documentsOfCustomer, { customerId, ...keyset })
          : read.all(documentsOfContract, { customerId, contractId: idArg(contractId), ...keyset }),
      ),
  }),
  document: t.field({
    type: Document,
    nullable: true,
    args: { id: t.arg.id({ required: true }) },
    resolve: ({ customerId }, { id }, { read }) =>
      read.first(documentById, { customerId, id: idArg(id) }),
  }),
}));
