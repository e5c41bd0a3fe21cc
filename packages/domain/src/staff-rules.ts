/** Central teams with a queue of their own. */
export const desks = ['ASSISTANCE_DESK', 'LEGAL_DESK'] as const;
export type Desk = (typeof desks)[number];

/** Only a clerk belongs to an agency. */
export const staffRoles = ['CLERK', ...desks, 'ADMINISTRATOR'] as const;
export type StaffRole = (typeof staffRoles)[number];

/** Those who work a queue and so see customers. An administrator sees none. */
export const caseworkers = ['CLERK', ...desks] as const;

export const secondFactorRules = { digits: 6, tries: 5, lockSeconds: 15 * 60 } as const;

export const staffListed = 100;
export const lettersPerBatch = 50;
