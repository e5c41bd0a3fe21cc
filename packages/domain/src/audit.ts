/** All that the audit log records. The back office needs a text for each. */
export const auditActions = [
  'FILE_OPENED',
  'CHANGE_CONFIRMED',
  'CHANGE_REJECTED',
  'DOCUMENT_PUBLISHED',
  'DOCUMENT_RETRACTED',
  'LETTER_ORDERED',
  'LETTER_DOWNLOADED',
  'LETTER_PRINTED',
  'DEBIT_FILE_CREATED',
  'DEBIT_FILE_DOWNLOADED',
  'STAFF_SIGNED_IN',
  'STAFF_ADDED',
  'STAFF_CHANGED',
  'STAFF_DISABLED',
  'STAFF_ENABLED',
  'STAFF_PASSWORD_RESET',
  'STAFF_PASSWORD_SET',
  'SECOND_FACTOR_RESET',
  'SECOND_FACTOR_ENROLLED',
  'AGENCY_ADDED',
  'AGENCY_CHANGED',
  'KEYS_ROTATED',
] as const;

export type AuditAction = (typeof auditActions)[number];
