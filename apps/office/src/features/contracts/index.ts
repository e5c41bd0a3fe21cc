export { contractFields, Contracts } from './Contracts.tsx';
