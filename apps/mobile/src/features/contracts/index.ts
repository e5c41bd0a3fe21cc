export { useContractName } from './contract';
export { ContractRow } from './ContractRow';
