export { kindGlyphs, useContractName } from './contract';
export { ContractRow } from './ContractRow';
