import { legalStatuses, statusOfWork } from '@insurance/domain/legal-rules';
import type { RowOf } from '../../db/reads.ts';
import type { Builder } from '../../graphql/builder.ts';
import type { requestById } from './queries.ts';

export function defineLegalRequest(builder: Builder) {
  const Status = builder.enumType('LegalStatus', { values: legalStatuses });

  return builder.objectRef<RowOf<typeof requestById>>('LegalRequest').implement({
    fields: (t) => ({
      id: t.exposeID('id'),
      number: t.exposeString('number', { description: 'The request ID to quote on the phone.' }),
      status: t.field({ type: Status, resolve: ({ state }) => statusOfWork[state] }),
      contractNumber: t.exposeString('contractNumber'),
      topic: t.exposeString('topic'),
      description: t.exposeString('description'),
      callbackPhone: t.exposeString('callbackPhone'),
      callbackAt: t.expose('callbackAt', {
        type: 'DateTime',
        nullable: true,
        description: 'Null for "as soon as possible".',
      }),
      createdAt: t.expose('createdAt', { type: 'DateTime' }),
    }),
  });
}
