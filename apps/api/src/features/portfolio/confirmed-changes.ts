import { fieldsOfPart } from '@insurance/domain/profile-rules';
import { sql } from 'kysely';

// A change that a clerk has confirmed takes a while to reach the policy system. Until then its
// files still bring the old values, or none, and these must not undo the change. Any other value
// means that the policy system has caught up or knows better, and it is the master again.

const parts = ['ADDRESS', 'PHONE', 'EMAIL'] as const;
type Part = (typeof parts)[number];

const columnsOf = (part: Part, table: string) =>
  sql.join(fieldsOfPart[part].map((column) => sql.id(table, column)));

const jsonOf = (part: Part, table: string) =>
  sql`jsonb_build_object(${sql.join(
    fieldsOfPart[part].flatMap((column) => [sql.lit(column), sql.id(table, column)]),
  )})`;

const outdated = sql.join(
  parts.map(
    (part) => sql`
      select change.customer_id, change.part
      from profile_changes change
      join incoming_customers given on given.id = change.customer_id
      join customers stored on stored.id = change.customer_id
      where change.ahead_of_import and change.part = ${sql.lit(part)}
        and ${jsonOf(part, 'given')} <> ${jsonOf(part, 'stored')}
        and (${jsonOf(part, 'given')} = change.old_values
          or ${sql.id('given', fieldsOfPart[part][0])} is null)`,
  ),
  sql` union `,
);

/** Runs on `incoming_customers`, and leaves `outdated_parts` behind. */
export const keepConfirmedChanges = [
  sql`create temporary table outdated_parts on commit drop as ${outdated}`,
  ...parts.map(
    (part) => sql`
      update incoming_customers given
      set (${sql.join(fieldsOfPart[part].map((column) => sql.id(column)))})
        = row(${columnsOf(part, 'stored')})
      from outdated_parts outdated join customers stored on stored.id = outdated.customer_id
      where given.id = stored.id and outdated.part = ${sql.lit(part)}`,
  ),
];

/** A file without contact columns says nothing about a phone number or an e-mail address. */
export const releaseConfirmedChanges = sql`
  update profile_changes change set ahead_of_import = false
  from incoming_customers given
  where change.ahead_of_import and given.id = change.customer_id
    and (given.has_contact or change.part = 'ADDRESS')
    and (change.customer_id, change.part) not in (select customer_id, part from outdated_parts)`;
