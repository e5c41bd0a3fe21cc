import type { PortalUsers } from '../ports.ts';

interface PortalUser {
  customerNumber: string;
  logins: string[];
  password: string;
}

/** The demo's stand-in for the portal's directory. */
export const listedPortalUsers = (users: PortalUser[]): PortalUsers => ({
  customerNumberOf(login, password) {
    const user = users.find(({ customerNumber, logins }) =>
      [customerNumber, ...logins].includes(login.toLowerCase()),
    );
    return Promise.resolve(user?.password === password ? user.customerNumber : null);
  },
});
