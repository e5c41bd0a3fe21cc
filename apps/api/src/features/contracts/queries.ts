import { defineRead, type Slots } from '../../db/reads.ts';

export const contractsOfCustomer = defineRead((db, { customerId }: Slots<{ customerId: string }>) =>
  db
    .selectFrom('contracts')
    .select([
      'id',
      'number',
      'product',
      'kind',
      'status',
      'start_date as startDate',
      'end_date as endDate',
      'annual_premium_cents as annualPremiumCents',
      'premium_includes_tax as premiumIncludesTax',
      'payment_interval as interval',
      'insured_object as insuredObject',
      'coverage',
    ])
    .where('customer_id', '=', customerId)
    .orderBy('kind')
    .orderBy('number'),
);
