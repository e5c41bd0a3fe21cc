import type { Builder } from '../../graphql/builder.ts';
import { documentPath } from './offer-documents.ts';
import type { PurchaseRow } from './queries.ts';

export function definePurchase(builder: Builder) {
  const DebitState = builder.enumType('DebitState', {
    values: ['ANNOUNCED', 'FILED', 'BOOKED', 'CANCELLED'] as const,
  });

  return builder.objectRef<PurchaseRow>('Purchase').implement({
    fields: (t) => ({
      id: t.exposeID('id'),
      contractNumber: t.exposeString('contractNumber'),
      boughtAt: t.expose('boughtAt', { type: 'DateTime' }),
      start: t.expose('start', { type: 'Date' }),
      end: t.expose('end', { type: 'Date' }),
      version: t.exposeString('version', { description: 'Of the terms that were accepted.' }),
      informationSheetUrl: t.string({ resolve: (row) => documentPath(row.informationSheet) }),
      termsUrl: t.string({ resolve: ({ terms }) => documentPath(terms) }),
      tag: t.string({
        nullable: true,
        description: 'Null for a vehicle until the agency has issued one.',
        resolve: ({ issuedTag, tag }) => issuedTag ?? tag,
      }),
      previousTag: t.exposeString('previousTag', { nullable: true }),
      vehicleMake: t.exposeString('vehicleMake', { nullable: true }),
      vehicleNumber: t.exposeString('vehicleNumber', { nullable: true }),
      grossCents: t.exposeInt('grossCents'),
      collectOn: t.expose('collectOn', { type: 'Date' }),
      debitState: t.expose('debitState', { type: DebitState }),
      refundPaidAt: t.expose('refundPaidAt', { type: 'DateTime', nullable: true }),
    }),
  });
}
