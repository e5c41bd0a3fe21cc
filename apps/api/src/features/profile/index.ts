export { updateAccountAccess } from './decide-change.ts';
export { notifyOldContact } from './notices.ts';
export { bankAccountOf } from './queries.ts';
