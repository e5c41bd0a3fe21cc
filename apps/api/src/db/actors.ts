/** On whose behalf a transaction runs. It decides the database role, and so which rows exist. */
export type Actor =
  | SignedInCustomer
  | Clerk
  /** Holds a signed link that was issued to this customer. */
  | { role: 'link'; customerId: string }
  /** Sign-in and registration, which have to find a person before one is known. */
  | { role: 'access' }
  | { role: 'jobs' }
  | { role: 'import' }
  /** The operator's commands, as the tables' owner. Never used for a request. */
  | { role: 'operator' };

export interface SignedInCustomer {
  role: 'customer';
  customerId: string;
  signInId: string;
}

export interface Clerk {
  role: 'clerk';
  staffId: string;
  name: string;
  agencyId: string;
}

/** The statement that turns a transaction into the actor's. `refused` says if they may not act. */
export function entryStatement(actor: Actor): { text: string; values: string[] } {
  switch (actor.role) {
    case 'customer':
      return {
        // The role is taken either way: statements already sent behind this one then see no rows.
        text: `select set_config('role', 'insurance_customer', true),
          set_config('app.customer_id', coalesce(
            (select customer_id::text from sign_ins where customer_id = $1 and id = $2), ''
          ), true) = '' as refused`,
        values: [actor.customerId, actor.signInId],
      };
    case 'link':
      return {
        text: `select set_config('role', 'insurance_customer', true),
          set_config('app.customer_id', $1, true)`,
        values: [actor.customerId],
      };
    case 'clerk':
      return {
        text: `select set_config('role', 'insurance_clerk', true),
          set_config('app.agency_id', $1, true)`,
        values: [actor.agencyId],
      };
    default:
      return {
        text: `select set_config('role', $1, true)`,
        values: [actor.role === 'operator' ? 'none' : `insurance_${actor.role}`],
      };
  }
}
