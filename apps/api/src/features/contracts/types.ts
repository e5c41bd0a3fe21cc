import {
  contractKinds,
  contractStatuses,
  paymentIntervals,
  statusOn,
  type CoverageLine,
} from '@insurance/domain/contracts';
import type { RowOf } from '../../db/reads.ts';
import type { Builder } from '../../graphql/builder.ts';
import { today } from '../../services.ts';
import { contractsOfCustomer } from './queries.ts';

export function defineContracts(builder: Builder) {
  const Kind = builder.enumType('ContractKind', { values: contractKinds });
  const Status = builder.enumType('ContractStatus', { values: contractStatuses });
  const Interval = builder.enumType('PaymentInterval', { values: paymentIntervals });

  const Line = builder.objectRef<CoverageLine>('CoverageLine').implement({
    fields: (t) => ({
      name: t.exposeString('name'),
      limitCents: t.exposeFloat('limitCents', {
        nullable: true,
        description: 'Whole cents. A Float, because sums insured pass the range of Int.',
      }),
      deductibleCents: t.exposeInt('deductibleCents', { nullable: true }),
    }),
  });

  const Contract = builder.objectRef<RowOf<typeof contractsOfCustomer>>('Contract').implement({
    fields: (t) => ({
      id: t.exposeID('id'),
      number: t.exposeString('number'),
      product: t.exposeString('product', { nullable: true }),
      kind: t.expose('kind', { type: Kind }),
      status: t.expose('status', { type: Status }),
      startDate: t.expose('startDate', { type: 'Date' }),
      endDate: t.expose('endDate', { type: 'Date', nullable: true }),
      annualPremiumCents: t.exposeInt('annualPremiumCents', {
        description: 'With the interval SINGLE, the one premium.',
      }),
      premiumIncludesTax: t.exposeBoolean('premiumIncludesTax'),
      interval: t.expose('interval', { type: Interval }),
      insuredObject: t.exposeString('insuredObject', { nullable: true }),
      coverage: t.expose('coverage', { type: [Line] }),
    }),
  });

  builder.objectField('Customer', 'contracts', (t) =>
    t.field({
      type: [Contract],
      async resolve(customer, _args, { read, services }) {
        const contracts = await read.all(contractsOfCustomer, customer);
        const day = today(services);
        return contracts
          .map((contract) => ({ ...contract, status: statusOn(day, contract) }))
          .sort((a, b) => contractStatuses.indexOf(a.status) - contractStatuses.indexOf(b.status));
      },
    }),
  );
}
