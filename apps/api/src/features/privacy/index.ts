export { eraseAccount, eraseExpired } from './erase.ts';
