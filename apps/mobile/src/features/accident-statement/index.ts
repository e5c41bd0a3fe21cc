export { StatementLink } from './StatementLink';
