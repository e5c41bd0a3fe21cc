export { contractById, contractsOfCustomer, type ContractRow } from './queries.ts';
export { Contract, CoverProduct } from './customer-schema.ts';
