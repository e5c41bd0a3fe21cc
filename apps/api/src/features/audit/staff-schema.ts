import { auditActions } from '@insurance/domain/audit';
import { compact, visibleLine } from '@insurance/domain/text';
import type { QueryCreator } from 'kysely';
import { paged, type Keyset } from '../../db/keyset.ts';
import { defineRead, type RowOf, type Slots } from '../../db/reads.ts';
import type { Tables } from '../../db/tables.ts';
import { page, pageArgs } from '../../graphql/pages.ts';
import { builder, forRoles } from '../../graphql/staff-builder.ts';
import { connectionType } from '../../graphql/wrappers.ts';

const entries = (db: QueryCreator<Tables>, keyset: Slots<Keyset>) =>
  paged(
    db
      .selectFrom('audit_log')
      .leftJoin('staff', 'staff.id', 'staff_id')
      .leftJoin('customers', 'customers.id', 'customer_id')
      .leftJoin('staff as colleague', 'colleague.id', 'subject_id')
      .leftJoin('agencies', 'agencies.id', 'subject_id')
      .select(['audit_log.id', 'at', 'action', 'customers.number as customerNumber'])
      .select(['staff.name as staffName', 'staff.email as staffEmail'])
      .select((eb) => eb.fn.coalesce('colleague.name', 'agencies.name').as('subjectName')),
    { by: 'audit_log.at' },
    keyset,
  );

const all = defineRead(entries);

const byStaff = defineRead((db, slots: Slots<Keyset & { email: string }>) =>
  entries(db, slots).where(
    'staff_id',
    '=',
    db.selectFrom('staff').select('id').where('email', '=', slots.email),
  ),
);

const onCustomer = defineRead((db, slots: Slots<Keyset & { number: string }>) =>
  entries(db, slots).where(
    'customer_id',
    '=',
    db.selectFrom('customers').select('id').where('number', '=', slots.number),
  ),
);

const AuditAction = builder.enumType('AuditAction', { values: auditActions });

const AuditEntry = builder.objectRef<RowOf<typeof all>>('AuditEntry').implement({
  fields: (t) => ({
    id: t.exposeID('id'),
    at: t.expose('at', { type: 'DateTime' }),
    action: t.expose('action', { type: AuditAction }),
    staffName: t.exposeString('staffName', { nullable: true }),
    staffEmail: t.exposeString('staffEmail', { nullable: true }),
    customerNumber: t.exposeString('customerNumber', { nullable: true }),
    subjectName: t.exposeString('subjectName', {
      nullable: true,
      description: 'The member of staff or the agency that was acted on.',
    }),
  }),
});
const AuditEntryConnection = connectionType(builder, AuditEntry);

builder.queryField('auditLog', (t) =>
  t.field({
    type: AuditEntryConnection,
    description: 'Latest first. `search` is a customer number, or the e-mail address of who acted.',
    extensions: forRoles('ADMINISTRATOR'),
    args: { ...pageArgs(t.arg), search: t.arg.string() },
    resolve: (_root, args, { read }) =>
      page(args, (keyset) => {
        const search = visibleLine(args.search ?? '');
        if (!search) return read.all(all, keyset);
        return search.includes('@')
          ? read.all(byStaff, { ...keyset, email: search.toLowerCase() })
          : read.all(onCustomer, { ...keyset, number: compact(search) });
      }),
  }),
);
