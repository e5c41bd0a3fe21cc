export { contractById, contractsOfCustomer } from './queries.ts';
export { Contract, CoverageLineType, CoverProduct } from './customer-schema.ts';
