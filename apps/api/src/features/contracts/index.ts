export { contractById, contractsOfCustomer, type ContractRow } from './queries.ts';
export { Contract, CoverageLineType, CoverProduct } from './customer-schema.ts';
