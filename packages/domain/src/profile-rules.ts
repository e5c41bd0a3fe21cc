export const profileParts = ['ADDRESS', 'PHONE', 'EMAIL', 'BANK_ACCOUNT'] as const;
export type ProfilePart = (typeof profileParts)[number];

export const changeStates = [
  'AWAITING_CODE',
  'PENDING',
  'CONFIRMED',
  'REJECTED',
  'WITHDRAWN',
] as const;
export type ChangeState = (typeof changeStates)[number];

export const openChangeStates = ['AWAITING_CODE', 'PENDING'] as const satisfies ChangeState[];

export const fieldsOfPart = {
  ADDRESS: ['street', 'postcode', 'city', 'country'],
  PHONE: ['phone'],
  EMAIL: ['email'],
  BANK_ACCOUNT: ['holder', 'iban'],
} as const satisfies Record<ProfilePart, string[]>;

export type ProfileField = (typeof fieldsOfPart)[ProfilePart][number];

/** The fields of one part. */
export type ProfileValues = Partial<Record<ProfileField, string | null>>;

export const profileRules = { reasonMaxLength: 500, rejectionShownSeconds: 14 * 86_400 } as const;

export const statementKinds = ['IMPRINT', 'PRIVACY', 'ACCESSIBILITY'] as const;
export type StatementKind = (typeof statementKinds)[number];
