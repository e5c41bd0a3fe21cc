import { compact } from '@insurance/domain/text';
import type { Services } from '../../services.ts';

/**
 * The question to the portal's user store, if there is one. It gives the customer whom the
 * credentials open: one with the entry's number who has not set a password here.
 */
export function portalCheck({ portalUsers, database }: Services, login: string, password: string) {
  if (!portalUsers) return undefined;
  return async () => {
    const number = await portalUsers.customerNumberOf(login, password);
    if (!number) return undefined;
    return database.transaction({ role: 'access' }, ({ db }) =>
      db
        .selectFrom('customers')
        .leftJoin('accounts', 'accounts.customer_id', 'customers.id')
        .select('id as customerId')
        .where('number', '=', compact(number))
        .where('password_hash', 'is', null)
        .executeTakeFirst(),
    );
  };
}
