export { StatementButtons } from './StatementLinks';
