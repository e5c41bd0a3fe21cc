export { ContractDocuments } from './ContractDocuments';
