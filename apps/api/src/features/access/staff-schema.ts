import { defineRead, type Slots } from '../../db/reads.ts';
import { builder } from '../../graphql/staff-builder.ts';

const activation = defineRead((db, { customerId }: Slots<{ customerId: string }>) =>
  db.selectFrom('accounts').select('activated_at as at').where('customer_id', '=', customerId),
);

builder.objectField('Customer', 'activatedAt', (t) =>
  t.field({
    type: 'DateTime',
    nullable: true,
    resolve: async (customer, _args, { read }) => (await read.first(activation, customer))?.at,
  }),
);
