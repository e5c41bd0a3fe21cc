import { defineRead, type Slots } from '../../db/reads.ts';

export const profile = defineRead((db, { customerId }: Slots<{ customerId: string }>) =>
  db
    .selectFrom('customers')
    .select(['number', 'name', 'birth_date as birthDate', 'email', 'phone'])
    .select(['street', 'postcode', 'city', 'country'])
    .where('id', '=', customerId),
);

export const agencyOfCustomer = defineRead((db, { customerId }: Slots<{ customerId: string }>) =>
  db
    .selectFrom('customers')
    .innerJoin('agencies as agency', 'agency.id', 'agency_id')
    .select(['agency.id', 'agency.name', 'agency.phone', 'agency.email', 'agency.hours'])
    .select(['agency.street', 'agency.postcode', 'agency.city'])
    .where('customers.id', '=', customerId),
);

export const bankAccountOf = defineRead((db, { customerId }: Slots<{ customerId: string }>) =>
  db.selectFrom('bank_accounts').select(['holder', 'iban']).where('customer_id', '=', customerId),
);
