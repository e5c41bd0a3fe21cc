export { bankAccountOf } from './queries.ts';
